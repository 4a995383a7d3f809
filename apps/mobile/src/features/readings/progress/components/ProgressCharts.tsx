import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { Progress } from '@mendalong/shared/contracts/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { useCharts } from '../useCharts';
import { ChartsInRange } from './ChartsInRange';

interface Props {
  progress: Progress;
  onOpenEntries: (type: MeasurementType) => void;
}

/** The same charts for the patient, their carers and staff. */
export function ProgressCharts({ progress, onOpenEntries }: Props): ReactElement {
  const { t } = useTranslation();
  const charts = useCharts(progress);

  if (charts.length === 0) {
    return (
      <EmptyState
        icon="trending-up-outline"
        title={t('progress.emptyTitle')}
        body={t('progress.emptyBody')}
      />
    );
  }
  return <ChartsInRange charts={charts} today={progress.today} onOpenEntries={onOpenEntries} />;
}
