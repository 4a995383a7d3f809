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

/**
 * `size` is one of the unit, in the stored unit. `offset` is what it shows for a stored zero.
 * `decimals` is how finely it is shown.
 */
const UNITS = {
  steps: { size: 1, offset: 0, decimals: 0 },
  hours: { size: 1, offset: 0, decimals: 2 },
  bpm: { size: 1, offset: 0, decimals: 0 },
  mmHg: { size: 1, offset: 0, decimals: 0 },
  kg: { size: 1, offset: 0, decimals: 2 },
  lb: { size: 0.45359237, offset: 0, decimals: 1 },
  'mg/dL': { size: 1, offset: 0, decimals: 0 },
  'mmol/L': { size: 18.016, offset: 0, decimals: 1 },
  '°F': { size: 5 / 9, offset: 32, decimals: 1 },
};
export type Unit = keyof typeof UNITS;

/** Holds a hundredth of a pound exactly, so that a gain of just 5 lb is never "above 5 lb". */
export const STORED_DECIMALS = 10;

/** The fields whose unit each user chooses, with the name of that setting. */
export const UNIT_CHOICES = READING_FIELDS.filter(({ units }) => units.length > 1).map(
  ({ field }) => ({ ...fieldOf(field), field, setting: `${field}Unit` as const })
);

export function unitOf(field: ReadingField, units: Units): Unit {
  return units[`${field}Unit`] ?? fieldOf(field).units[0];
}

/** Whether it is typed with no decimals. Glucose may have them in either unit. */
export function isWholeUnit(unit: Unit): boolean {
  return UNITS[unit].decimals === 0 && unit !== 'mg/dL';
}

/** Null where the threshold is points, days or a percentage, which are the same for everyone. */
export function thresholdUnit(watch: Watch, units: Units): Unit | null {
  return watch.kind === 'reading' || watch.kind === 'rise' ? unitOf(watch.field, units) : null;
}

export function toStored(shown: number, unit: Unit): number {
  const { size, offset } = UNITS[unit];
  return roundTo((shown - offset) * size, STORED_DECIMALS);
}

export function toShown(stored: number, unit: Unit, decimals = UNITS[unit].decimals): number {
  const { size, offset } = UNITS[unit];
  return roundTo(stored / size + offset, decimals);
}

/** A rule's threshold, or a value that broke it. A rise is a difference, and so has no offset. */
export function showThreshold(stored: number, kind: Watch['kind'], unit: Unit | null): number {
  if (!unit) return stored;
  const { size, decimals } = UNITS[unit];
  return kind === 'rise' ? roundTo(stored / size, decimals) : toShown(stored, unit);
}

/** Reads what was typed in a unit, and gives it in the stored one. */
export function readAmount(typed: string, unit: Unit): TypedNumber {
  const read = readNumber(typed, unit);
  return 'problem' in read ? read : { value: toStored(read.value, unit) };
}

/** Reads a threshold that was typed in its `thresholdUnit`. */
export function readThreshold(typed: string, kind: Watch['kind'], unit: Unit | null): TypedNumber {
  if (!unit) return kind === 'score' ? readFineDecimal(typed) : readDecimal(typed);
  if (kind !== 'rise') return readAmount(typed, unit);
  const read = readNumber(typed, unit);
  return 'problem' in read
    ? read
    : { value: roundTo(read.value * UNITS[unit].size, STORED_DECIMALS) };
}

function readNumber(typed: string, unit: Unit): TypedNumber {
  return isWholeUnit(unit) ? readWholeNumber(typed) : readDecimal(typed);
}
