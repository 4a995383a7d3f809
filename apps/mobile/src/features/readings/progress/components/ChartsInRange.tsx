import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import { addDays } from '@mendalong/shared/rules/calendar';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '#components/ui/Chips.tsx';
import { Stack } from '#components/ui/layout.ts';
import type { Chart } from '../useCharts';
import { ChartCard } from './ChartCard';
import type { DateRange } from './TimeChart';
import { TimePointsCard } from './TimePointsCard';

type Days = 7 | 30 | 'all';

interface Props {
  charts: Chart[];
  today: string;
  onOpenEntries: (type: MeasurementType) => void;
}

export function ChartsInRange({ charts, today, onOpenEntries }: Props): ReactElement {
  const { t } = useTranslation();
  const [days, setDays] = useState<Days>(7);

  const cards = useMemo(() => {
    const ranged = charts.map((chart) => ({ chart, range: rangeOf(days, chart, today) }));
    const inUse = ranged.filter(({ chart }) => chart.isInUse);
    const emptyLast = new Set([...inUse, ...ranged.filter(hasPoints), ...ranged]);
    return [...emptyLast].map(({ chart, range }) =>
      chart.timePoints?.length ? (
        <TimePointsCard key={chart.key} chart={chart} timePoints={chart.timePoints} />
      ) : (
        <ChartCard key={chart.key} chart={chart} range={range} onOpenEntries={onOpenEntries} />
      )
    );
  }, [charts, days, today, onOpenEntries]);
  // Drawing them all at once would freeze the screen, so React does it between frames.
  const drawnCards = useDeferredValue(cards, []);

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
      {drawnCards}
    </Stack>
  );
}

function hasPoints({ chart, range }: { chart: Chart; range: DateRange }): boolean {
  if (chart.timePoints?.length) return true;
  return chart.lines.flat().some(({ date }) => date >= range.first);
}

/** At least a week. It runs past the clinic's today for a patient who is further east. */
function rangeOf(days: Days, { lines }: Chart, today: string): DateRange {
  const dates = [addDays(today, -6), today, ...lines.flat().map(({ date }) => date)].sort();
  const first = days === 'all' ? (dates[0] ?? today) : addDays(today, 1 - days);
  return { first, last: dates.at(-1) ?? today };
}
