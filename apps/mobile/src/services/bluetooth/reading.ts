import type { ReportableSign } from '@mendalong/shared/contracts/measurements';

/** When and for whom the device says that it measured. */
export interface Stamp {
  /** A device with no clock has no memory either: it sends what it is measuring now. */
  hasClock: boolean;
  /** By the device's clock, with no zone. Null where it gave none, or an impossible one. */
  time: string | null;
  user: number | null;
  sequence: number | null;
}

export interface Reading extends Stamp {
  type: ReportableSign;
  /** Systolic mmHg, bpm, kg or mg/dL. */
  value: number;
  /** Diastolic mmHg. */
  value2: number | null;
  pulse: number | null;
}

/** Why a packet holds no usable reading. */
export type FailedMeasurement =
  | 'unknown-characteristic'
  | 'too-short'
  | 'special-value'
  | 'device-fault'
  | 'no-contact'
  | 'control-solution';

export type Decoded =
  | { reading: Reading }
  | { problem: 'outside-limits'; refused: Reading }
  | { problem: 'above-range' | 'below-range'; stamp: Stamp }
  | { problem: FailedMeasurement };

/** What the device measured, whether or not it is within the limits. */
export function measuredIn(decoded: Decoded): Reading | null {
  if ('reading' in decoded) return decoded.reading;
  return 'refused' in decoded ? decoded.refused : null;
}
