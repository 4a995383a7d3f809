import type { OutOfRangeReport, VitalSign } from '../contracts/measurements';
import { dangerousReadingAdvice } from '../text/dangerousReadingAdvice';
import type { Breach } from './breaches';

/** A rule for each vital sign, so that a report of glucose never hides under one of weight. */
const BUILT_IN_RULE_IDS: Record<VitalSign, string> = {
  heart_rate: '00000000-0000-4000-8000-000000000101',
  blood_pressure: '00000000-0000-4000-8000-000000000102',
  weight: '00000000-0000-4000-8000-000000000103',
  glucose: '00000000-0000-4000-8000-000000000104',
};

export function outOfRangeBreach({ type, value, value2, meterSays }: OutOfRangeReport): Breach {
  const isPressure = type === 'blood_pressure' && value !== null && value2 !== null;
  return {
    // The report itself is the breach, so the comparison is never made.
    rule: {
      id: BUILT_IN_RULE_IDS[type],
      watch: { kind: 'out_of_range', type },
      operator: 'gt',
      threshold: 0,
      severity: 'high',
      advice: dangerousReadingAdvice.en,
      action: 'call_now',
    },
    value,
    valueLabel: isPressure ? `${Math.round(value)}/${Math.round(value2)} mmHg` : meterSays,
    subject: null,
  };
}
