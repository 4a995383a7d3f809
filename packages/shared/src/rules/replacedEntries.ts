import type { SavedMeasurement } from '../contracts/measurements';
import { timeMeasured } from './measurementLimits';

/** In milliseconds. */
interface Period {
  start: number;
  end: number;
}

/**
 * Two accounts of one day's steps are never added, nor are sleeps that overlap, whichever dates
 * they count on. A person's own counts before an imported one, and then the latest.
 */
export function replacedIds(entries: SavedMeasurement[]): Set<string> {
  const steps = entries.filter(({ type }) => type === 'steps').sort(byPrecedence);
  const sleeps = entries.filter(({ type }) => type === 'sleep').sort(byPrecedence);
  return new Set([...replacedSteps(steps), ...replacedSleeps(sleeps)].map(({ id }) => id));
}

function byPrecedence(first: SavedMeasurement, second: SavedMeasurement): number {
  return (
    Number(second.source === 'manual') - Number(first.source === 'manual') ||
    Date.parse(second.changedAt) - Date.parse(first.changedAt) ||
    (first.id > second.id ? -1 : 1)
  );
}

function replacedSteps(inPrecedence: SavedMeasurement[]): SavedMeasurement[] {
  const replaced: SavedMeasurement[] = [];
  const takenDates = new Set<string>();
  for (const entry of inPrecedence) {
    if (takenDates.has(entry.date)) replaced.push(entry);
    takenDates.add(entry.date);
  }
  return replaced;
}

function replacedSleeps(inPrecedence: SavedMeasurement[]): SavedMeasurement[] {
  const replaced: SavedMeasurement[] = [];
  // The time that the sleeps so far cover, in order and with no overlaps.
  const taken: Period[] = [];
  for (const entry of inPrecedence) {
    const [start, end] = [Date.parse(entry.start), timeMeasured(entry)];
    const first = countLeading(taken, (period) => period.end <= start);
    const overlapped = taken.slice(
      first,
      countLeading(taken, (period) => period.start < end)
    );
    if (overlapped.length > 0) replaced.push(entry);
    taken.splice(first, overlapped.length, {
      start: Math.min(start, overlapped[0]?.start ?? start),
      end: Math.max(end, overlapped.at(-1)?.end ?? end),
    });
  }
  return replaced;
}

/** How many pass a test that only the first few do, by binary search. */
function countLeading(periods: Period[], passes: (period: Period) => boolean): number {
  let [low, high] = [0, periods.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const period = periods[middle];
    if (period && passes(period)) low = middle + 1;
    else high = middle;
  }
  return low;
}
