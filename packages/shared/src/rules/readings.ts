import type { ReadingField } from '../contracts/alertRules';
import type { SavedMeasurement } from '../contracts/measurements';
import { isVitalSign, mainFieldOf, timeMeasured } from './measurementLimits';
import { roundTo } from './numbers';
import { STORED_DECIMALS } from './units';

/** A number that rules judge and charts draw. For steps and sleep, it is the day's total. */
export interface Reading {
  value: number;
  entry: SavedMeasurement;
}

/** In the order in which they were measured. */
export function readingsOf(field: ReadingField, entries: SavedMeasurement[]): Reading[] {
  return unsortedReadings(field, entries).sort(
    (first, second) => timeMeasured(first.entry) - timeMeasured(second.entry)
  );
}

/**
 * Two accounts of one day's steps, or of one sleep, are never added. A person's own counts before
 * an imported one, and then the latest. The `counted_measurements` view says the same in SQL.
 */
export function isReplaced(entry: SavedMeasurement, entries: SavedMeasurement[]): boolean {
  if (isVitalSign(entry.type)) return false;
  return entries.some((other) => areRivals(entry, other) && countsBefore(other, entry));
}

function unsortedReadings(field: ReadingField, entries: SavedMeasurement[]): Reading[] {
  if (field === 'diastolic') {
    return entries.flatMap((entry) =>
      entry.value2 === null ? [] : { value: entry.value2, entry }
    );
  }
  const ofField = entries.filter((entry) => mainFieldOf(entry.type) === field);
  if (field === 'steps' || field === 'sleep') return dayTotals(ofField);
  return ofField.map((entry) => ({ value: entry.value, entry }));
}

function dayTotals(entries: SavedMeasurement[]): Reading[] {
  const counted = entries.filter((entry) => !isReplaced(entry, entries));
  return counted.map((entry) => {
    const total = counted
      .filter(({ date }) => date === entry.date)
      .reduce((sum, { value }) => sum + value, 0);
    return { value: roundTo(total, STORED_DECIMALS), entry };
  });
}

function areRivals(first: SavedMeasurement, second: SavedMeasurement): boolean {
  if (first.date !== second.date || first.type !== second.type) return false;
  if (first.type === 'steps') return true;
  return (
    Date.parse(first.start) < timeMeasured(second) && Date.parse(second.start) < timeMeasured(first)
  );
}

function countsBefore(first: SavedMeasurement, second: SavedMeasurement): boolean {
  const isFirstManual = first.source === 'manual';
  if (isFirstManual !== (second.source === 'manual')) return isFirstManual;
  const laterByMs = Date.parse(first.changedAt) - Date.parse(second.changedAt);
  return laterByMs === 0 ? first.id > second.id : laterByMs > 0;
}
