import type { ReadingField } from '../contracts/alertRules';
import { isWithinLimits } from '../rules/measurementLimits';
import { fieldOf } from './catalogue';
import { readAmount, type Unit } from './units';

/** The unit that was probably meant, where what was typed is within the limits only in that one. */
export function otherUnitThatFits(typed: string, field: ReadingField, chosen: Unit): Unit | null {
  function fits(unit: Unit): boolean {
    const read = readAmount(typed, unit);
    return 'value' in read && isWithinLimits(field, read.value);
  }
  return fits(chosen) ? null : (fieldOf(field).units.find(fits) ?? null);
}
