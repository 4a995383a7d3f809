import type { Point } from '../contracts/progress';
import { roundTo } from './numbers';
import { combine, summaryOfValue } from './points';

/** How many tasks one day has, and how many of them are done and still due. */
interface DayCounts {
  total: number;
  done: number;
  due: number;
}

export interface CountedPeriod extends Pick<Point, 'date' | 'days'> {
  /** Oldest first. */
  counts: DayCounts[];
}

/** A day has no figure, rather than 0%, until one of its tasks is settled. */
export function completionPercent({ total, done, due }: DayCounts): number | null {
  return due === total ? null : (100 * done) / total;
}

export function completionPoints(periods: CountedPeriod[]): Point[] {
  return periods.flatMap(({ date, days, counts }) => {
    const percents = counts.map(completionPercent).filter((percent) => percent !== null);
    const summary = combine(percents.map(summaryOfValue));
    return summary ? { date, days, ...summary, mean: roundTo(summary.mean, 3) } : [];
  });
}
