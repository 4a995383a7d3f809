import type { ReadingField, Watch } from '../contracts/alertRules';
import type { SavedMeasurement } from '../contracts/measurements';
import { isOnePerDay, isVitalSign, typeOfField } from '../readings/catalogue';
import { STORED_DECIMALS } from '../readings/units';
import { timeMeasured } from './measurementLimits';
import { roundTo } from './numbers';
import { replacedIds } from './replacedEntries';

/** A number that rules judge and charts draw. Unless it is a vital sign, it is the day's total. */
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

/** A day's total has a date, and no time of day. */
export function watchesDayTotal(watch: Watch): boolean {
  return 'field' in watch && !isVitalSign(typeOfField(watch.field));
}

/** Whether the total that this entry belongs to goes on growing until its day ends. */
export function isPartOfRunningTotal({ type, source }: SavedMeasurement): boolean {
  // A typed count of steps is meant as the day's last word, and a night's sleep is over on waking.
  if (isOnePerDay(type)) return source !== 'manual';
  return !isVitalSign(type) && type !== 'sleep';
}

function unsortedReadings(field: ReadingField, entries: SavedMeasurement[]): Reading[] {
  if (field === 'diastolic') {
    return entries.flatMap((entry) =>
      entry.value2 === null ? [] : { value: entry.value2, entry }
    );
  }
  const type = typeOfField(field);
  const ofType = entries.filter((entry) => entry.type === type);
  if (!isVitalSign(type)) return dayTotals(ofType);
  return ofType.map((entry) => ({ value: entry.value, entry }));
}

function dayTotals(entries: SavedMeasurement[]): Reading[] {
  const replaced = replacedIds(entries);
  const counted = entries.filter(({ id }) => !replaced.has(id));
  const totals = new Map<string, number>();
  for (const { date, value } of counted) totals.set(date, (totals.get(date) ?? 0) + value);
  return counted.map((entry) => ({
    value: roundTo(totals.get(entry.date) ?? 0, STORED_DECIMALS),
    entry,
  }));
}
