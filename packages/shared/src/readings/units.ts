import type { ReadingField, Watch } from '../contracts/alertRules';
import type { Units } from '../contracts/profile';
import {
  readDecimal,
  readFineDecimal,
  readWholeNumber,
  roundTo,
  type TypedNumber,
} from '../rules/numbers';
import { fieldOf, READING_FIELDS } from './catalogue';

/** A shown value is `stored / size + offset`, rounded to `decimals`. */
const UNITS = {
  steps: { size: 1, offset: 0, decimals: 0 },
  hours: { size: 1, offset: 0, decimals: 2 },
  bpm: { size: 1, offset: 0, decimals: 0 },
  mmHg: { size: 1, offset: 0, decimals: 0 },
  kg: { size: 1, offset: 0, decimals: 2 },
  lb: { size: 0.45359237, offset: 0, decimals: 1 },
  'mg/dL': { size: 1, offset: 0, decimals: 0 },
  'mmol/L': { size: 18.016, offset: 0, decimals: 1 },
  '°C': { size: 1, offset: 0, decimals: 2 },
  '°F': { size: 5 / 9, offset: 32, decimals: 1 },
  '%': { size: 1, offset: 0, decimals: 0 },
  degrees: { size: 1, offset: 0, decimals: 1 },
  mL: { size: 1, offset: 0, decimals: 0 },
};
export type Unit = keyof typeof UNITS;

/** Enough to store a hundredth of a pound exactly, so that a gain of 5 lb is never "above 5 lb". */
export const STORED_DECIMALS = 10;

/** The fields whose unit each user chooses, with the name of that setting. */
export const UNIT_CHOICES = READING_FIELDS.filter(({ units }) => units.length > 1).map(
  ({ field }) => ({ ...fieldOf(field), field, setting: `${field}Unit` as const })
);

export function unitOf(field: ReadingField, units: Units): Unit {
  return units[`${field}Unit`] ?? fieldOf(field).units[0];
}

/** Whether only whole numbers can be typed. mg/dL is shown whole, but may be typed with decimals. */
export function isWholeUnit(unit: Unit): boolean {
  return UNITS[unit].decimals === 0 && unit !== 'mg/dL';
}

/** Null where the threshold is points, days or a percentage, which are the same for everyone. */
export function thresholdUnit(watch: Watch, units: Units): Unit | null {
  return 'field' in watch ? unitOf(watch.field, units) : null;
}

export function toStored(shown: number, unit: Unit): number {
  const { size, offset } = UNITS[unit];
  return roundTo((shown - offset) * size, STORED_DECIMALS);
}

export function toShown(stored: number, unit: Unit, decimals = UNITS[unit].decimals): number {
  const { size, offset } = UNITS[unit];
  return roundTo(stored / size + offset, decimals);
}

/** Converts a threshold, or a value that broke it. A difference takes no offset. */
export function showThreshold(stored: number, kind: Watch['kind'], unit: Unit | null): number {
  if (!unit) return stored;
  const { size, decimals } = UNITS[unit];
  return isDifference(kind) ? roundTo(stored / size, decimals) : toShown(stored, unit);
}

/** Reads what was typed in a unit, and gives it in the stored one. */
export function readAmount(typed: string, unit: Unit): TypedNumber {
  const read = readNumber(typed, unit);
  return 'problem' in read ? read : { value: toStored(read.value, unit) };
}

/** Reads a threshold that was typed in its `thresholdUnit`. */
export function readThreshold(typed: string, kind: Watch['kind'], unit: Unit | null): TypedNumber {
  if (!unit) return kind === 'score' ? readFineDecimal(typed) : readDecimal(typed);
  if (!isDifference(kind)) return readAmount(typed, unit);
  const read = readNumber(typed, unit);
  return 'problem' in read
    ? read
    : { value: roundTo(read.value * UNITS[unit].size, STORED_DECIMALS) };
}

function isDifference(kind: Watch['kind']): boolean {
  return kind === 'rise' || kind === 'target';
}

function readNumber(typed: string, unit: Unit): TypedNumber {
  return isWholeUnit(unit) ? readWholeNumber(typed) : readDecimal(typed);
}
