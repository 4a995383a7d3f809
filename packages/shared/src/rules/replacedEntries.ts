import type { SavedMeasurement } from '../contracts/measurements';
import { isOnePerDay } from '../readings/catalogue';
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
