import type { Point } from '../contracts/progress';
import { addDays, daysBetween } from './calendar';

export type Summary = Omit<Point, 'date' | 'days'>;

/** A stretch of a chart's time axis. With no summary, it is a gap. */
export interface Period {
  date: string;
  summary: Summary | null;
}

export function summaryOfValue(value: number): Summary {
  return { count: 1, low: value, high: value, mean: value, last: value };
}

/** Takes them oldest first. */
export function combine(summaries: Summary[]): Summary | null {
  const latest = summaries.at(-1);
  if (!latest) return null;
  const count = summaries.reduce((sum, summary) => sum + summary.count, 0);
  return {
    count,
    low: Math.min(...summaries.map(({ low }) => low)),
    high: Math.max(...summaries.map(({ high }) => high)),
    mean: summaries.reduce((sum, summary) => sum + summary.mean * summary.count, 0) / count,
    last: latest.last,
  };
}

export function pointCovering(points: Point[], date: string): Point | undefined {
  return points.find((point) => point.date <= date && daysBetween(point.date, date) < point.days);
}

/** The points, with more values on one date. */
export function withValuesAdded(points: Point[], date: string, values: number[]): Point[] {
  const covering = pointCovering(points, date);
  const summary = combine([...(covering ? [covering] : []), ...values.map(summaryOfValue)]);
  if (!summary) return points;
  return [
    ...points.filter((point) => point !== covering),
    { date, days: 1, ...covering, ...summary },
  ].sort((first, second) => daysBetween(second.date, first.date));
}

/** The points, with these as the only values of a date. A point of several days cannot be split. */
export function withValuesReplaced(points: Point[], date: string, values: number[]): Point[] {
  const others = points.filter((point) => point.date !== date || point.days > 1);
  return withValuesAdded(others, date, values);
}

/** How many days each period of a chart of these points covers. */
export function periodDays(points: Point[]): number {
  return Math.max(1, ...points.map(({ days }) => days));
}

/** Periods of one length from `first` to `last`, so that time is drawn to scale and gaps show. */
export function evenPeriods(points: Point[], first: string, last: string): Period[] {
  const days = periodDays(points);
  const indexOf = (date: string): number => Math.floor(daysBetween(first, date) / days);
  const groups = Array.from({ length: indexOf(last) + 1 }, (): Point[] => []);
  for (const point of points) groups[indexOf(point.date)]?.push(point);
  return groups.map((group, index) => ({
    date: addDays(first, index * days),
    summary: combine(group),
  }));
}
