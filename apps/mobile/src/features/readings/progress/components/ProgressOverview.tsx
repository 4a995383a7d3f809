import type { Progress } from '@mendalong/shared/contracts/progress';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { Stack } from '#components/ui/layout.ts';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { hasValues, type Measure } from '../measure';
import { leadingOf } from '../measureKeys';
import type { Days, MeasureView } from '../period';
import { useMeasures } from '../useMeasures';
import { MeasureCard } from './MeasureCard';
import { MeasureRow } from './MeasureRow';
import { PeriodChips } from './PeriodChips';

export type MeasureParams = { measureKey: string; days: Days };

interface Props {
  progress: Progress;
  onOpen: (params: MeasureParams) => void;
}

/** The same for the patient, their carers and staff. */
export function ProgressOverview({ progress, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const [days, setDays] = useState<Days>(7);
  const measures = useMeasures(progress);
  // Redrawing every chart at once would hold up a tap, so React does it between frames.
  const list = useDeferredValue(<MeasureList {...{ measures, progress, days, onOpen }} />);

  return (
    <Stack>
      {measures.some(hasValues) ? (
        <PeriodChips days={days} onChange={setDays} />
      ) : (
        <EmptyState
          icon="trending-up-outline"
          title={t('progress.emptyTitle')}
          body={t('progress.emptyBody')}
        />
      )}
      {list}
    </Stack>
  );
}

interface ListProps extends Props {
  measures: Measure[];
  days: Days;
}

function MeasureList({ measures, progress, days, onOpen }: ListProps): ReactElement {
  const { t } = useTranslation();
  const leading = leadingOf(measures, progress);
  const others = measures.filter((measure) => !leading.includes(measure));
  const listed = [...others.filter(hasValues), ...others.filter((other) => !hasValues(other))];
  const propsOf = (measure: Measure): MeasureView & { onPress: () => void } => ({
    measure,
    days,
    today: progress.today,
    onPress: () => onOpen({ measureKey: measure.key, days }),
  });

  return (
    <Stack $gap="lg">
      {leading.length > 0 && (
        <Stack>
          {leading.map((measure, position) => (
            <MeasureCard key={measure.key} isFirst={position === 0} {...propsOf(measure)} />
          ))}
        </Stack>
      )}
      {listed.length > 0 && (
        <RowGroup label={t(leading.length > 0 ? 'progress.others' : 'progress.awaited')}>
          {listed.map((measure) => (
            <MeasureRow key={measure.key} {...propsOf(measure)} />
          ))}
        </RowGroup>
      )}
    </Stack>
  );
}
