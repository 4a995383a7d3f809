import type { ReadingField, Watch } from '../contracts/alertRules';
import type { Units } from '../contracts/profile';
import {
  readDecimal,
  readFineDecimal,
  readWholeNumber,
  roundTo,
  type TypedNumber,
} from '../rules/numbers';

/** `size` is one of the unit, in the stored unit. `decimals` is how finely it is shown. */
const UNITS = {
  steps: { size: 1, decimals: 0 },
  hours: { size: 1, decimals: 2 },
  bpm: { size: 1, decimals: 0 },
  mmHg: { size: 1, decimals: 0 },
  kg: { size: 1, decimals: 2 },
  lb: { size: 0.45359237, decimals: 1 },
  'mg/dL': { size: 1, decimals: 0 },
  'mmol/L': { size: 18.016, decimals: 1 },
};
export type Unit = keyof typeof UNITS;

const COUNTED_UNITS: Unit[] = ['steps', 'bpm', 'mmHg'];

/** Holds a hundredth of a pound exactly, so that a gain of just 5 lb is never "above 5 lb". */
export const STORED_DECIMALS = 10;

export function unitOf(field: ReadingField, units: Units): Unit {
  switch (field) {
    case 'steps':
      return 'steps';
    case 'sleep':
      return 'hours';
    case 'heart_rate':
      return 'bpm';
    case 'systolic':
    case 'diastolic':
      return 'mmHg';
    case 'weight':
      return units.weightUnit;
    case 'glucose':
      return units.glucoseUnit;
  }
}

/** Null where the threshold is points, days or a percentage, which are the same for everyone. */
export function thresholdUnit(watch: Watch, units: Units): Unit | null {
  return watch.kind === 'reading' || watch.kind === 'rise' ? unitOf(watch.field, units) : null;
}

export function toStored(shown: number, unit: Unit): number {
  return roundTo(shown * UNITS[unit].size, STORED_DECIMALS);
}

export function toShown(stored: number, unit: Unit): number {
  return roundTo(stored / UNITS[unit].size, UNITS[unit].decimals);
}

/** Reads what was typed in a unit, and gives it in the stored one. */
export function readAmount(typed: string, unit: Unit): TypedNumber {
  const read = COUNTED_UNITS.includes(unit) ? readWholeNumber(typed) : readDecimal(typed);
  return 'problem' in read ? read : { value: toStored(read.value, unit) };
}

/** Reads a threshold that was typed in its `thresholdUnit`. */
export function readThreshold(typed: string, kind: Watch['kind'], unit: Unit | null): TypedNumber {
  if (unit) return readAmount(typed, unit);
  return kind === 'score' ? readFineDecimal(typed) : readDecimal(typed);
}
