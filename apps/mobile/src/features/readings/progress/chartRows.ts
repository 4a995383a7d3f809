import { addDays } from '@mendalong/shared/rules/calendar';
import { evenPeriods, hasMean, periodDays, unbrokenRuns } from '@mendalong/shared/rules/points';
import { isAtTimePoints, type Measure } from './measure';
import type { DateRange } from './period';
import type { Guide } from './useGuides';

/**
 * A place on the time axis. Each line has a `mean`, a `low` and a `high` there, and each guide a
 * `guide`, with its index after the name. Null is a gap.
 */
export type ChartRow = { date: string } & Record<string, string | number | null>;

export function rowsOf(measure: Measure, range: DateRange, guides: Guide[]): ChartRow[] {
  const days = periodDays(measure.lines.flat());
  return valueRowsOf(measure, range).map((row) => {
    const levels = guides.map(({ level, since }, index): [string, number | null] => {
      const hasBegun = since === null || since < addDays(row.date, days);
      return [`guide${index}`, hasBegun ? level : null];
    });
    return { ...Object.fromEntries(levels), ...row };
  });
}

/** Time points are weeks or months apart, so they are evenly spaced. Other dates are to scale. */
function valueRowsOf(measure: Measure, { first, last }: DateRange): ChartRow[] {
  const { lines, timePoints, toAxis } = measure;
  if (isAtTimePoints(measure)) return timePoints.map(({ date, score }) => ({ date, mean0: score }));

  const rows = new Map<string, ChartRow>();
  for (const [index, points] of lines.entries()) {
    for (const { date, summary } of evenPeriods(points, first, last)) {
      const isOnLine = summary !== null && hasMean(summary);
      const hasSpread = summary !== null && (summary.low < summary.high || !isOnLine);
      rows.set(date, {
        ...rows.get(date),
        date,
        [`mean${index}`]: isOnLine ? toAxis(summary.mean) : null,
        [`low${index}`]: hasSpread ? toAxis(summary.low) : null,
        [`high${index}`]: hasSpread ? toAxis(summary.high) : null,
      });
    }
  }
  return [...rows.values()];
}

/** The rows that have a value on that line, in the stretches that are drawn joined. */
export function runsOf(measure: Measure, rows: ChartRow[], lineIndex: number): ChartRow[][] {
  const measured = rows.filter((row) => numberAt(row, `mean${lineIndex}`) !== null);
  if (isAtTimePoints(measure)) return [measured];
  return unbrokenRuns(measured, periodDays(measure.lines.flat()));
}

export function numberAt(row: ChartRow | undefined, key: string): number | null {
  const value = row?.[key];
  return typeof value === 'number' ? value : null;
}
