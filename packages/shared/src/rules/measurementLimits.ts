import type { ReadingField } from '../contracts/alertRules';
import type { Measurement } from '../contracts/measurements';
import { fieldOf, isReportable, mainFieldOf } from '../readings/catalogue';
import type { Problem } from '../text/problems';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './calendar';

/** No clock on Earth is further than this from Greenwich. */
const WIDEST_ZONE_MS = 14 * HOUR_MS;

interface MeasurementFault {
  part: keyof Measurement;
  problem: Problem;
}

type Amounts = Pick<Measurement, 'type' | 'value' | 'value2'>;

/** In milliseconds. Sleep is measured on waking. */
export function timeMeasured({ start, end }: Pick<Measurement, 'start' | 'end'>): number {
  return Date.parse(end ?? start);
}

export function isWithinLimits(field: ReadingField, value: number): boolean {
  const { min, max } = fieldOf(field);
  return value >= min && value <= max;
}

/** Whether this is a vital sign to report to the care team, rather than to store. */
export function isOutOfRange(amounts: Amounts): boolean {
  return isReportable(amounts.type) && limitFault(amounts) !== null;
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
  if (!isWithinLimits('sleep', source === 'manual' ? inBedMs / HOUR_MS : value)) {
    return { part: 'end', problem: 'sleepTooLong' };
  }
  // The minute allows for hours that were rounded.
  return value * HOUR_MS > inBedMs + MINUTE_MS ? { part: 'value', problem: 'invalid' } : null;
}

function limitFault({ type, value, value2 }: Amounts): MeasurementFault | null {
  const field = mainFieldOf(type);
  if (!isWithinLimits(field, value)) return { part: 'value', problem: `${field}OutOfRange` };
  if (value2 !== null && !isWithinLimits('diastolic', value2)) {
    return { part: 'value2', problem: 'diastolicOutOfRange' };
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
