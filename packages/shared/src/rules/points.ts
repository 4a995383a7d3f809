import type { MeasurementType } from '../contracts/measurements';
import type { Point, Progress } from '../contracts/progress';
import { isVitalSign } from '../readings/catalogue';
import { addDays, daysBetween } from './calendar';

/** A phone's chart has no room for more, and is slow to draw them. */
const MOST_PERIODS = 150;
/** A weekly measure stays one line, even when it is a day late. */
const LONGEST_JOINED_GAP_DAYS = 7;

export type Summary = Omit<Point, 'date' | 'days'>;

/** A stretch of a chart's time axis. With no summary, it is a gap. */
export interface Period {
  date: string;
  summary: Summary | null;
}

export function summaryOfValue(value: number): Summary {
  return { count: 1, low: value, high: value, mean: value, last: value };
}

/** `summaries` must be oldest first. */
export function combine(summaries: Summary[]): Summary | null {
  const latest = summaries.at(-1);
  if (!latest) return null;
  const sumOf = (part: (summary: Summary) => number): number =>
    summaries.reduce((sum, summary) => sum + part(summary), 0);
  const { low, lowWith } = summaries.reduce(lowerOf);
  const { high, highWith } = summaries.reduce(higherOf);
  const count = sumOf((summary) => summary.count);
  const samples = summaries.every(hasMean) ? sumOf(weightOf) : 0;
  return {
    count,
    samples: samples === count ? undefined : samples,
    low,
    lowWith,
    high,
    highWith,
    mean: sumOf((summary) => summary.mean * weightOf(summary)) / sumOf(weightOf),
    last: latest.last,
  };
}

/** False where only a sensor's extremes are known. Their mean would mislead, so it is never shown. */
export function hasMean({ samples }: Summary): boolean {
  return samples !== 0;
}

export function weightOf({ samples, count }: Summary): number {
  return Math.max(samples ?? 0, count);
}

function lowerOf(one: Summary, other: Summary): Summary {
  const lead = one.low - other.low || (one.lowWith ?? 0) - (other.lowWith ?? 0);
  return lead > 0 ? other : one;
}

function higherOf(one: Summary, other: Summary): Summary {
  const lead = one.high - other.high || (one.highWith ?? 0) - (other.highWith ?? 0);
  return lead < 0 ? other : one;
}

interface Extreme {
  name: 'low' | 'high' | 'highDiastolic';
  /** One reading as it was measured. Blood pressure has two numbers. */
  values: number[];
}

/** Pressures are ranked by their top number. Another reading may have the highest bottom number. */
export function extremesOf(main: Summary, diastolic?: Summary): Extreme[] {
  const extreme = (name: Extreme['name'], ...values: (number | undefined)[]): Extreme => ({
    name,
    values: values.filter((value) => value !== undefined),
  });
  const extremes = [
    extreme('low', main.low, main.lowWith),
    extreme('high', main.high, main.highWith),
  ];
  if (!diastolic || diastolic.high === main.highWith) return extremes;
  return [...extremes, extreme('highDiastolic', diastolic.highWith, diastolic.high)];
}

/** Like `combine`, but the last day is still being counted, so it is left out of the low and the mean. */
export function combineUnfinished(summaries: Summary[]): Summary | null {
  const all = combine(summaries);
  const finished = combine(summaries.slice(0, -1));
  return all && finished ? { ...all, low: finished.low, mean: finished.mean } : all;
}

/** A day's total grows until midnight, but a night's sleep is over when it is logged. */
export function isStillGrowing(
  type: MeasurementType,
  readings: Progress['readings'],
  today: string
): boolean {
  if (isVitalSign(type) || type === 'sleep') return false;
  return reachesToday(readings[type] ?? [], today);
}

export function reachesToday(points: Point[], today: string): boolean {
  return points.some(({ date }) => date >= today);
}

/** Here and in the functions below, `points` must be oldest first. */
export function pointCovering(points: Point[], date: string): Point | undefined {
  const latest = points.filter((point) => point.date <= date).at(-1);
  return latest && daysBetween(latest.date, date) < latest.days ? latest : undefined;
}

/** The points, with more values on one date. */
export function withValuesAdded(points: Point[], date: string, values: number[]): Point[] {
  const covering = pointCovering(points, date);
  return withSummary(
    points,
    date,
    combine([...(covering ? [covering] : []), ...values.map(summaryOfValue)])
  );
}

/** The points, with the one that covers a date replaced, added or removed. */
export function withSummary(points: Point[], date: string, summary: Summary | null): Point[] {
  const { date: first, days } = pointCovering(points, date) ?? { date, days: 1 };
  return [
    ...points.filter((point) => point.date < first),
    ...(summary ? [{ date: first, days, ...summary }] : []),
    ...points.filter((point) => point.date > first),
  ];
}

/** The points, with these as the only values of a date. A point of several days cannot be split. */
export function withValuesReplaced(points: Point[], date: string, values: number[]): Point[] {
  const others = points.filter((point) => point.date !== date || point.days > 1);
  return withValuesAdded(others, date, values);
}

/** How many days each period of a chart of these points covers. */
export function periodDays(points: Point[]): number {
  // The server groups a long history, but an import that is still on the phone has a point a day.
  const dateCount = new Set(points.map(({ date }) => date)).size;
  return Math.max(1, Math.ceil(dateCount / MOST_PERIODS), ...points.map(({ days }) => days));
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

/**
 * Splits a line where more than a week has no value, so that a long gap is not drawn as if it had
 * been measured. Each item covers `days` days.
 */
export function unbrokenRuns<Item extends { date: string }>(items: Item[], days: number): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1) ?? [];
    const previous = run.at(-1);
    const emptyDays = previous ? daysBetween(previous.date, item.date) - days : Infinity;
    if (emptyDays > LONGEST_JOINED_GAP_DAYS) runs.push([item]);
    else run.push(item);
  }
  return runs;
}
