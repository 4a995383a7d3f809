import { addDays } from '@mendalong/shared/rules/calendar';
import { isAtTimePoints, type Measure } from './measure';

export type Days = number | 'all';

/** A measure, and the period that it is looked at over. */
export interface MeasureView {
  measure: Measure;
  days: Days;
  today: string;
}

export interface DateRange {
  first: string;
  last: string;
}

/**
 * At least a week. "7 days" reaches back to a week ago, the day that its sentence compares with. A
 * range runs past the clinic's today for a patient who is further east.
 */
export function rangeOf({ lines }: Measure, days: Days, today: string): DateRange {
  const dates = [addDays(today, -7), today, ...lines.flat().map(({ date }) => date)].sort();
  const first = days === 'all' ? (dates[0] ?? today) : addDays(today, -days);
  return { first, last: dates.at(-1) ?? today };
}

/** The measure with only its points in the range. Time points are far apart, so they all stay. */
export function within(measure: Measure, { first }: DateRange): Measure {
  if (isAtTimePoints(measure)) return measure;
  const lines = measure.lines.map((points) => points.filter(({ date }) => date >= first));
  return { ...measure, lines };
}
