import type { ReadingField } from '@mendalong/shared/contracts/alertRules';
import type { Measurement, MeasurementType } from '@mendalong/shared/contracts/measurements';
import {
  fieldsOfType,
  isOnePerDay,
  READING_FIELDS,
  READING_KINDS,
} from '@mendalong/shared/readings/catalogue';
import type { FieldPath } from 'react-hook-form';
import { dateAtNoon } from '#localization/localDates.ts';

/** The form has fields for every type, so that a stray tap on another type loses nothing. */
export interface EntryValues extends Partial<Record<ReadingField, string>> {
  /** Null means the moment of saving. */
  measuredAt: Partial<Record<MeasurementType, Date | null>>;
  bedtime: Date | null;
  wakeTime: Date | null;
  quality: number | null;
}

export type EntryField = FieldPath<EntryValues>;

export function formFieldsOf(type: MeasurementType): EntryField[] {
  return type === 'sleep'
    ? ['bedtime', 'wakeTime', 'quality']
    : [...fieldsOfType(type), `measuredAt.${type}`];
}

export function blankValues(): EntryValues {
  return {
    ...Object.fromEntries(READING_FIELDS.map(({ field }) => [field, ''])),
    measuredAt: Object.fromEntries(READING_KINDS.map(({ type }) => [type, null])),
    bedtime: null,
    wakeTime: null,
    quality: null,
  };
}

export function valuesOf(
  { type, value, value2, start, end, date, quality }: Measurement,
  show: (field: ReadingField, stored: number) => string
): EntryValues {
  const values = blankValues();
  if (type === 'sleep') {
    return { ...values, bedtime: new Date(start), wakeTime: new Date(end ?? start), quality };
  }
  // In another time zone, the midnight at which a day's total began may fall on another date.
  values.measuredAt[type] = isOnePerDay(type) ? dateAtNoon(date) : new Date(start);
  if (type === 'blood_pressure') {
    const diastolic = value2 === null ? '' : show('diastolic', value2);
    return { ...values, systolic: show('systolic', value), diastolic };
  }
  return { ...values, [type]: show(type, value) };
}
