import type { SavedMeasurement } from '../contracts/measurements';
import { isOnePerDay } from '../readings/catalogue';
import { firstWhere } from './firstWhere';
import { timeMeasured } from './measurementLimits';

/**
 * The entries that do not count, because another has the same day's total or an overlapping sleep. A
 * manual entry wins over an imported one. Otherwise the latest change wins.
 */
export function replacedIds(entries: SavedMeasurement[]): Set<string> {
  const totals = entries.filter(({ type }) => isOnePerDay(type)).sort(byPrecedence);
  const sleeps = entries.filter(({ type }) => type === 'sleep').sort(byPrecedence);
  return new Set([...replacedTotals(totals), ...replacedSleeps(sleeps)].map(({ id }) => id));
}

function byPrecedence(first: SavedMeasurement, second: SavedMeasurement): number {
  return (
    Number(second.source === 'manual') - Number(first.source === 'manual') ||
    Date.parse(second.changedAt) - Date.parse(first.changedAt) ||
    (first.id > second.id ? -1 : 1)
  );
}

function replacedTotals(inPrecedence: SavedMeasurement[]): SavedMeasurement[] {
  const replaced: SavedMeasurement[] = [];
  const takenDays = new Set<string>();
  for (const entry of inPrecedence) {
    const day = `${entry.type} ${entry.date}`;
    if (takenDays.has(day)) replaced.push(entry);
    takenDays.add(day);
  }
  return replaced;
}

function replacedSleeps(inPrecedence: SavedMeasurement[]): SavedMeasurement[] {
  const replaced: SavedMeasurement[] = [];
  // The time that the sleeps so far cover, as spans that are in order and do not overlap.
  const covered: { start: number; end: number }[] = [];
  for (const entry of inPrecedence) {
    const [start, end] = [Date.parse(entry.start), timeMeasured(entry)];
    const first = firstWhere(covered, (span) => span.end > start);
    const next = firstWhere(covered, (span) => span.start >= end);
    const overlapped = covered.slice(first, next);
    if (overlapped.length > 0) replaced.push(entry);
    covered.splice(first, overlapped.length, {
      start: Math.min(start, overlapped[0]?.start ?? start),
      end: Math.max(end, overlapped.at(-1)?.end ?? end),
    });
  }
  return replaced;
}
