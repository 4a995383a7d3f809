import type { SavedMeasurement } from '../contracts/measurements';
import { isOnePerDay } from '../readings/catalogue';
import { timeMeasured } from './measurementLimits';

/**
 * Two accounts of one day's steps are never added, nor are sleeps that overlap, whichever dates
 * they count on. A person's own counts before an imported one, and then the latest.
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

function replacedSleeps(inPrecedence: SavedMeasurement[]): { id: string }[] {
  const sleeps = inPrecedence.map((entry) => ({
    id: entry.id,
    start: Date.parse(entry.start),
    end: timeMeasured(entry),
  }));
  return sleeps.filter((sleep, place) =>
    sleeps.slice(0, place).some(({ start, end }) => start < sleep.end && sleep.start < end)
  );
}
