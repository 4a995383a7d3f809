import type { ReadingField } from '../contracts/alertRules';
import type { Measurement, MeasurementType } from '../contracts/measurements';
import type { Point } from '../contracts/progress';
import { sumsUpSamples } from './measurementChanges';
import { combine, hasMean, pointCovering, weightOf, withSummary, type Summary } from './points';
import type { Reading } from './readings';

/** What a worn sensor measures all day. */
export const SENSOR_TYPES: MeasurementType[] = ['heart_rate', 'glucose', 'temperature', 'oxygen'];

/** A day's latest readings, oldest first, as its point counted them and as they are now. */
interface RevisedDay {
  date: string;
  before: Reading[];
  after: Reading[];
}

/** Works out on a phone what the server's `ProgressRepository` will, once it has the changes. */
export function withDayRevised(
  field: ReadingField,
  points: Point[],
  { date, before, after }: RevisedDay
): Point[] {
  const summaryOf = (reading: Reading): Summary => summaryOfReading(field, reading);
  const stored = pointCovering(points, date);
  const earlier = stored && without(stored, combine(before.map(summaryOf)));
  const revised = combine([...(earlier ? [earlier] : []), ...after.map(summaryOf)]);
  const lacksMean = !earlier && mayBeOnlyExtremes(after.map(({ entry }) => entry));
  return withSummary(points, date, revised && lacksMean ? { ...revised, samples: 0 } : revised);
}

function summaryOfReading(field: ReadingField, { value, entry }: Reading): Summary {
  const isDiastolic = field === 'diastolic';
  const otherNumber = isDiastolic ? entry.value : (entry.value2 ?? undefined);
  return {
    count: 1,
    samples: entry.standsFor?.count,
    low: value,
    lowWith: otherNumber,
    high: value,
    highWith: otherNumber,
    mean: (isDiastolic ? entry.standsFor?.mean2 : entry.standsFor?.mean) ?? value,
    last: value,
  };
}

/** Takes `part` out of the count and the mean. The low and high stay, since the others are unknown. */
function without(whole: Summary, part: Summary | null): Summary | null {
  if (!part) return whole;
  const count = whole.count - part.count;
  if (count <= 0) return null;
  if (!hasMean(whole)) return { ...whole, count };
  const samples = weightOf(whole) - weightOf(part);
  const mean = (whole.mean * weightOf(whole) - part.mean * weightOf(part)) / samples;
  return { ...whole, count, samples, mean };
}

function mayBeOnlyExtremes(entries: Measurement[]): boolean {
  const uncounted = entries.filter(
    ({ type, source, standsFor }) =>
      source === 'health_store' && SENSOR_TYPES.includes(type) && !standsFor
  );
  return uncounted.length > 1 && !entries.some(sumsUpSamples);
}
