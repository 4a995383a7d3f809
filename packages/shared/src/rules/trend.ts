import type { Point } from '../contracts/progress';

/** The last value of a day, or of a group of old days. Blood pressure has two numbers. */
export interface DatedValue extends Pick<Point, 'date' | 'days'> {
  values: number[];
}

export interface Series {
  /** Oldest first. Blood pressure has two. */
  lines: Point[][];
  /** The last point is today's count so far. */
  isUnfinished: boolean;
}

export interface Trend {
  /** The latest value that is complete. */
  latest?: DatedValue;
  /** What `latest` is compared with. */
  earlier?: DatedValue;
  /** Today's count. It is never compared, since the day is not over. */
  soFar?: DatedValue;
}

/**
 * Compares the latest value with the first from `since` on, or with the one before it if there is
 * none. With no `since`, it compares with the first of all.
 */
export function trendOf({ lines, isUnfinished }: Series, since?: string): Trend {
  const values = datedValuesOf(lines);
  const soFar = isUnfinished ? values.pop() : undefined;
  const latest = values.pop();
  const earlier = values.find(({ date }) => since === undefined || date >= since) ?? values.at(-1);
  return { latest, earlier, soFar };
}

/** Oldest first. */
export function datedValuesOf([main = [], second = []]: Point[][]): DatedValue[] {
  const seconds = new Map(second.map(({ date, last }) => [date, last]));
  return main.map(({ date, days, last }) => {
    const other = seconds.get(date);
    return { date, days, values: other === undefined ? [last] : [last, other] };
  });
}
