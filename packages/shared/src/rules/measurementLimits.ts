import type { ReadingField } from '../contracts/alertRules';
import type { Measurement, MeasurementType, VitalSign } from '../contracts/measurements';
import type { Problem } from '../text/problems';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './calendar';

/** In the stored units. Both ends are allowed. */
export const LIMITS: Record<ReadingField, { min: number; max: number; problem: Problem }> = {
  steps: { min: 0, max: 100_000, problem: 'stepsOutOfRange' },
  sleep: { min: 0, max: 16, problem: 'sleepTooLong' },
  heart_rate: { min: 25, max: 250, problem: 'heartRateOutOfRange' },
  systolic: { min: 60, max: 260, problem: 'systolicOutOfRange' },
  diastolic: { min: 30, max: 160, problem: 'diastolicOutOfRange' },
  weight: { min: 2, max: 400, problem: 'weightOutOfRange' },
  glucose: { min: 10, max: 900, problem: 'glucoseOutOfRange' },
};

/** No clock on Earth is further than this from Greenwich. */
const WIDEST_ZONE_MS = 14 * HOUR_MS;

export interface MeasurementFault {
  part: keyof Measurement;
  problem: Problem;
}

type Amounts = Pick<Measurement, 'type' | 'value' | 'value2'>;

export function isVitalSign(type: MeasurementType): type is VitalSign {
  return type !== 'steps' && type !== 'sleep';
}

/** What a measurement's `value` holds. */
export function mainFieldOf(type: MeasurementType): ReadingField {
  return type === 'blood_pressure' ? 'systolic' : type;
}

export function typeOfField(field: ReadingField): MeasurementType {
  return field === 'systolic' || field === 'diastolic' ? 'blood_pressure' : field;
}

/** In milliseconds. Sleep is measured on waking. */
export function timeMeasured({ start, end }: Pick<Measurement, 'start' | 'end'>): number {
  return Date.parse(end ?? start);
}

export function isWithinLimits(field: ReadingField, value: number): boolean {
  return value >= LIMITS[field].min && value <= LIMITS[field].max;
}

/** Whether this is a vital sign to report to the care team, rather than to store. */
export function isOutOfRange(amounts: Amounts): boolean {
  return isVitalSign(amounts.type) && limitFault(amounts) !== null;
}

/** The one check that both the form and the server make. */
export function measurementFault(measurement: Measurement): MeasurementFault | null {
  return (
    shapeFault(measurement) ??
    sleepFault(measurement) ??
    limitFault(measurement) ??
    amountFault(measurement) ??
    dateFault(measurement)
  );
}

function shapeFault({ type, value2, end, quality }: Measurement): MeasurementFault | null {
  if ((type === 'blood_pressure') !== (value2 !== null)) {
    return { part: 'value2', problem: 'invalid' };
  }
  if ((type === 'sleep') !== (end !== null)) return { part: 'end', problem: 'invalid' };
  if (type !== 'sleep' && quality !== null) return { part: 'quality', problem: 'invalid' };
  return null;
}

function sleepFault({ value, start, end, source }: Measurement): MeasurementFault | null {
  if (end === null) return null;
  const inBedMs = Date.parse(end) - Date.parse(start);
  if (inBedMs <= 0) return { part: 'end', problem: 'wakeNotAfterBedtime' };
  if (source === 'manual' && !isWithinLimits('sleep', inBedMs / HOUR_MS)) {
    return { part: 'end', problem: 'sleepTooLong' };
  }
  // The minute allows for hours that were rounded.
  return value * HOUR_MS > inBedMs + MINUTE_MS ? { part: 'value', problem: 'invalid' } : null;
}

function limitFault({ type, value, value2 }: Amounts): MeasurementFault | null {
  const field = mainFieldOf(type);
  if (!isWithinLimits(field, value)) return { part: 'value', problem: LIMITS[field].problem };
  if (value2 !== null && !isWithinLimits('diastolic', value2)) {
    return { part: 'value2', problem: LIMITS.diastolic.problem };
  }
  return null;
}

function amountFault({ type, value, value2 }: Amounts): MeasurementFault | null {
  if (type === 'steps' && !Number.isInteger(value)) {
    return { part: 'value', problem: 'notAWholeNumber' };
  }
  if (value2 !== null && value <= value2) return { part: 'value', problem: 'systolicNotAbove' };
  return null;
}

function dateFault(measurement: Measurement): MeasurementFault | null {
  const intoDayMs = timeMeasured(measurement) - Date.parse(measurement.date);
  const isThatDaySomewhere = intoDayMs >= -WIDEST_ZONE_MS && intoDayMs <= DAY_MS + WIDEST_ZONE_MS;
  return isThatDaySomewhere ? null : { part: 'date', problem: 'dateDoesNotFitTime' };
}
