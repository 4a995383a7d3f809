import type { OutOfRangeReport } from '../contracts/measurements';
import { vitalSignOf } from '../readings/catalogue';
import type { Breach } from './breaches';
import { builtInRule } from './builtInLimits';

/** A rule for each vital sign, so that a report of glucose never hides under one of weight. */
export function outOfRangeBreach({ type, value, value2, meterSays }: OutOfRangeReport): Breach {
  const number = vitalSignOf(type).outOfRangeRule;
  const isPressure = type === 'blood_pressure' && value !== null && value2 !== null;
  return {
    // The report itself is the breach, so the comparison is never made.
    rule: builtInRule(number, { kind: 'out_of_range', type }, { operator: 'gt', threshold: 0 }),
    value,
    valueLabel: isPressure ? `${Math.round(value)}/${Math.round(value2)} mmHg` : meterSays,
    subject: null,
  };
}
