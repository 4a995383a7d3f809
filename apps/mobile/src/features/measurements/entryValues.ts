import type { ReadingField } from '@mendalong/shared/contracts/alertRules';
import type { Measurement, MeasurementType } from '@mendalong/shared/contracts/measurements';
import { dateAtNoon } from '../../localization/localDates';

export type TypedField = Exclude<ReadingField, 'sleep'>;

/** The form has fields for every type, so that a stray tap on another type loses nothing. */
export interface EntryValues extends Record<TypedField, string> {
  /** Null means the moment of saving. */
  measuredAt: Date | null;
  bedtime: Date;
  wakeTime: Date;
  quality: number | null;
}

const USUAL_BEDTIME_HOUR = 22;
const USUAL_WAKE_HOUR = 7;

export function typedFieldsOf(type: Exclude<MeasurementType, 'sleep'>): TypedField[] {
  return type === 'blood_pressure' ? ['systolic', 'diastolic'] : [type];
}

export function fieldsOf(type: MeasurementType): (keyof EntryValues)[] {
  return type === 'sleep'
    ? ['bedtime', 'wakeTime', 'quality']
    : [...typedFieldsOf(type), 'measuredAt'];
}

export function blankValues(nowMs: number): EntryValues {
  const now = new Date(nowMs);
  const [year, month, day] = [now.getFullYear(), now.getMonth(), now.getDate()];
  return {
    steps: '',
    heart_rate: '',
    systolic: '',
    diastolic: '',
    weight: '',
    glucose: '',
    measuredAt: null,
    bedtime: new Date(year, month, day - 1, USUAL_BEDTIME_HOUR),
    wakeTime: new Date(year, month, day, Math.min(now.getHours(), USUAL_WAKE_HOUR)),
    quality: null,
  };
}

export function valuesOf(
  { type, value, value2, start, end, date, quality }: Measurement,
  show: (field: ReadingField, stored: number) => string
): EntryValues {
  const values = { ...blankValues(Date.parse(start)), measuredAt: new Date(start) };
  if (end !== null) {
    return { ...values, bedtime: new Date(start), wakeTime: new Date(end), quality };
  }
  if (type === 'blood_pressure') {
    const diastolic = value2 === null ? '' : show('diastolic', value2);
    return { ...values, systolic: show('systolic', value), diastolic };
  }
  // After a journey, the midnight that began a day's steps may fall on another date.
  if (type === 'steps') {
    return { ...values, steps: show(type, value), measuredAt: dateAtNoon(date) };
  }
  return { ...values, [type]: show(type, value) };
}
