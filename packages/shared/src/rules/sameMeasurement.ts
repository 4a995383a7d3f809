import type { Imported, SavedMeasurement, VitalSign } from '../contracts/measurements';
import { isVitalSign, vitalSignOf } from '../readings/catalogue';
import { STORED_DECIMALS } from '../readings/units';
import { MINUTE_MS } from './calendar';
import { sumsUpSamples } from './measurementChanges';
import { timeMeasured } from './measurementLimits';
import { roundTo } from './numbers';

/** How far a device's clock may be from that of the app which writes to the health store. */
export const CLOCK_GAP_MS = 5 * MINUTE_MS;

/** What the device or the health store said. Null for an entry that a person made. */
export function importOf(entry: SavedMeasurement): Imported | null {
  const { source, value, value2, start, end } = entry;
  return source === 'manual' ? (entry.asImported ?? null) : { source, value, value2, start, end };
}

export function idsOf({ id, otherIds }: SavedMeasurement): string[] {
  return [id, ...(otherIds ?? [])];
}

/** Whether an import with a new id is a measurement that has already arrived. */
export function isSameMeasurement(arrival: SavedMeasurement, known: SavedMeasurement): boolean {
  const [first, second] = [importOf(known), importOf(arrival)];
  const { type } = arrival;
  if (!first || !second || type !== known.type) return false;
  // A night gets longer as more sources report it, and may come back under a new id.
  if (type === 'sleep') return overlap(first, second);
  if (!isVitalSign(type) || [arrival, known].some(sumsUpSamples)) return false;
  // A device and a health store each bring a reading once, so a third is another reading.
  return !known.otherIds && first.source !== second.source && areAlike(type, first, second);
}

function overlap(first: Imported, second: Imported): boolean {
  return (
    Date.parse(first.start) < timeMeasured(second) && Date.parse(second.start) < timeMeasured(first)
  );
}

function areAlike(type: VitalSign, first: Imported, second: Imported): boolean {
  const { displayStep } = vitalSignOf(type);
  const differences = [first.value - second.value, (first.value2 ?? 0) - (second.value2 ?? 0)];
  return (
    Math.abs(timeMeasured(first) - timeMeasured(second)) <= CLOCK_GAP_MS &&
    differences.every((difference) => roundTo(Math.abs(difference), STORED_DECIMALS) < displayStep)
  );
}
