import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { Progress } from '@mendalong/shared/contracts/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { Stack } from '#components/ui/layout.ts';
import { hasValues, useCharts } from '../useCharts';
import { ChartsInRange } from './ChartsInRange';
import { EmptyChartCard } from './EmptyChartCard';

interface Props {
  progress: Progress;
  onOpenEntries: (type: MeasurementType) => void;
}

/** The same charts for the patient, their carers and staff. */
export function ProgressCharts({ progress, onOpenEntries }: Props): ReactElement {
  const { t } = useTranslation();
  const charts = useCharts(progress);

  if (!charts.some(hasValues)) {
    return (
      <Stack>
        {charts.map((chart) => (
          <EmptyChartCard key={chart.key} chart={chart} onOpenEntries={onOpenEntries} />
        ))}
        <EmptyState
          icon="trending-up-outline"
          title={t('progress.emptyTitle')}
          body={t('progress.emptyBody')}
        />
      </Stack>
    );
  }
  return <ChartsInRange charts={charts} today={progress.today} onOpenEntries={onOpenEntries} />;
}
