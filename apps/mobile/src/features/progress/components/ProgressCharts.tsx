import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { Progress } from '@mendalong/shared/contracts/progress';
import { addDays } from '@mendalong/shared/rules/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../../components/ui/Chips';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Stack } from '../../../components/ui/layout';
import { useCharts, type Chart } from '../useCharts';
import { ChartCard } from './ChartCard';
import type { DateRange } from './TimeChart';

type Days = 7 | 30 | 'all';

interface Props {
  progress: Progress;
  onOpenEntries: (type: MeasurementType) => void;
}

/** The same charts for the patient, their carers and staff. */
export function ProgressCharts({ progress, onOpenEntries }: Props): ReactElement {
  const { t } = useTranslation();
  const charts = useCharts(progress);
  const [days, setDays] = useState<Days>(7);

  if (charts.length === 0) {
    return (
      <EmptyState
        icon="trending-up-outline"
        title={t('progress.emptyTitle')}
        body={t('progress.emptyBody')}
      />
    );
  }

  const cards = charts.map((chart) => ({ chart, range: rangeOf(days, chart, progress.today) }));
  const emptyLast = [...cards.filter(hasPoints), ...cards.filter((card) => !hasPoints(card))];
  return (
    <Stack>
      <Chips<Days>
        label={t('progress.range')}
        options={[
          { value: 7, label: t('progress.lastDays', { days: 7 }) },
          { value: 30, label: t('progress.lastDays', { days: 30 }) },
          { value: 'all', label: t('progress.allDays') },
        ]}
        value={days}
        onChange={setDays}
      />
      {emptyLast.map(({ chart, range }) => (
        <ChartCard key={chart.key} chart={chart} range={range} onOpenEntries={onOpenEntries} />
      ))}
    </Stack>
  );
}

function hasPoints({ chart, range }: { chart: Chart; range: DateRange }): boolean {
  return chart.lines.flat().some(({ date }) => date >= range.first);
}

/** At least a week. It runs past the clinic's today for a patient who is further east. */
function rangeOf(days: Days, { lines }: Chart, today: string): DateRange {
  const dates = [addDays(today, -6), today, ...lines.flat().map(({ date }) => date)].sort();
  const first = days === 'all' ? (dates[0] ?? today) : addDays(today, 1 - days);
  return { first, last: dates.at(-1) ?? today };
}
