import type {
  Measurement,
  MeasurementType,
  OutOfRangeReport,
} from '@mendalong/shared/contracts/measurements';
import type { Units } from '@mendalong/shared/contracts/profile';
import { isOnePerDay, isReportable, mainFieldOf } from '@mendalong/shared/readings/catalogue';
import { otherUnitThatFits } from '@mendalong/shared/readings/otherUnit';
import { readAmount, toShown, toStored, unitOf, type Unit } from '@mendalong/shared/readings/units';
import { HOUR_MS, MINUTE_MS } from '@mendalong/shared/rules/calendar';
import {
  isOutOfRange,
  measurementFault,
  timeMeasured,
} from '@mendalong/shared/rules/measurementLimits';
import type { TypedNumber } from '@mendalong/shared/rules/numbers';
import type { Problem } from '@mendalong/shared/text/problems';
import { calendarDateOf } from '#localization/localDates.ts';
import type { EntryField, EntryValues } from './entryValues';

interface Context {
  id: string;
  units: Units;
  nowMs: number;
  /** The entry that is being edited, if one is. */
  original?: Measurement;
}

interface Refused {
  field: EntryField;
  problem: Problem;
  /** What the care team can be told instead, for a vital sign outside the limits. */
  report?: Omit<OutOfRangeReport, 'id'>;
}

/** A number that is impossible in the user's unit, and possible in the other. */
export interface UnitDoubt {
  typed: string;
  chosen: Unit;
  meant: Unit;
}

type ReadEntry = { measurement: Measurement } | Refused;

const BY_HAND = {
  source: 'manual',
  deviceId: null,
  value2: null,
  end: null,
  quality: null,
} as const;

/** Turns the form into a measurement in the stored units, or says which field is at fault. */
export function readEntry(type: MeasurementType, values: EntryValues, context: Context): ReadEntry {
  const read = type === 'sleep' ? readSleep(values, context) : readAmounts(type, values, context);
  if ('problem' in read || timeMeasured(read.measurement) <= context.nowMs + MINUTE_MS) return read;
  return {
    field: type === 'sleep' ? 'wakeTime' : `measuredAt.${type}`,
    problem: 'measuredInFuture',
  };
}

export function unitDoubtOf(
  type: MeasurementType,
  values: EntryValues,
  units: Units
): UnitDoubt | null {
  const field = mainFieldOf(type);
  const typed = values[field]?.trim() ?? '';
  const chosen = unitOf(field, units);
  const meant = otherUnitThatFits(typed, field, chosen);
  return meant && { typed, chosen, meant };
}

function readSleep(
  { bedtime, wakeTime, quality }: EntryValues,
  { id, original }: Context
): ReadEntry {
  if (!bedtime) return { field: 'bedtime', problem: 'timeRequired' };
  if (!wakeTime) return { field: 'wakeTime', problem: 'timeRequired' };
  const inBedMs = wakeTime.getTime() - bedtime.getTime();
  const value = hoursAsleep(inBedMs, original);
  if (inBedMs > 0 && value <= 0) return { field: 'wakeTime', problem: 'shorterThanTimeAwake' };

  const measurement: Measurement = {
    ...BY_HAND,
    id,
    type: 'sleep',
    value,
    start: bedtime.toISOString(),
    end: wakeTime.toISOString(),
    date: dateOf(wakeTime, original),
    quality,
  };
  const fault = measurementFault(measurement);
  return fault ? { field: 'wakeTime', problem: fault.problem } : { measurement };
}

/** An imported night knows how much of it was spent awake, and an edit keeps that. */
function hoursAsleep(inBedMs: number, original?: Measurement): number {
  if (!original) return inBedMs / HOUR_MS;
  const addedMs = inBedMs - (timeMeasured(original) - Date.parse(original.start));
  if (addedMs === 0) return original.value;
  return (Math.round(original.value * HOUR_MS) + addedMs) / HOUR_MS;
}

function readAmounts(
  type: MeasurementType,
  values: EntryValues,
  { id, units, nowMs, original }: Context
): ReadEntry {
  const field = mainFieldOf(type);
  const main = readTyped(values[field], unitOf(field, units), original?.value);
  if ('problem' in main) return { field, ...main };
  const diastolic =
    type === 'blood_pressure' ? readTyped(values.diastolic, 'mmHg') : { value: null };
  if ('problem' in diastolic) return { field: 'diastolic', ...diastolic };

  const moment = new Date(values.measuredAt[type] ?? nowMs);
  if (isOnePerDay(type)) moment.setHours(0, 0, 0, 0);
  const start = moment.toISOString();
  const amounts = { value: main.value, value2: diastolic.value };
  const measurement = { ...BY_HAND, ...amounts, id, type, start, date: dateOf(moment, original) };

  const fault = measurementFault(measurement);
  if (!fault) return { measurement };
  const refused: Refused = {
    field: fault.part === 'value2' ? 'diastolic' : field,
    problem: fault.problem,
  };
  if (!isReportable(type) || !isOutOfRange(measurement)) return refused;
  return { ...refused, report: { ...amounts, type, meterSays: null, measuredAt: start } };
}

/** An entry from another time zone keeps its date, unless its time is changed. */
function dateOf(measured: Date, original?: Measurement): string {
  const isUnchanged = original && timeMeasured(original) === measured.getTime();
  return isUnchanged ? original.date : calendarDateOf(measured);
}

/** A number that was only rounded for the form keeps its stored value. */
function readTyped(typed: string | undefined, unit: Unit, stored?: number): TypedNumber {
  if (!typed?.trim()) return { problem: 'required' };
  const read = readAmount(typed, unit);
  if ('problem' in read || stored === undefined) return read;
  return read.value === toStored(toShown(stored, unit), unit) ? { value: stored } : read;
}
