import type { ReadingField } from '@mendalong/shared/contracts/alertRules';
import type { Measurement, MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { FieldPath } from 'react-hook-form';
import { dateAtNoon } from '#localization/localDates.ts';

/** Everything but sleep is typed as a number. */
export type TypedType = Exclude<MeasurementType, 'sleep'>;
export type TypedField = Exclude<ReadingField, 'sleep'>;

/** The form has fields for every type, so that a stray tap on another type loses nothing. */
export interface EntryValues extends Record<TypedField, string> {
  /** Null means the moment of saving. */
  measuredAt: Record<TypedType, Date | null>;
  bedtime: Date | null;
  wakeTime: Date | null;
  quality: number | null;
}

export type EntryField = FieldPath<EntryValues>;

export function typedFieldsOf(type: TypedType): TypedField[] {
  return type === 'blood_pressure' ? ['systolic', 'diastolic'] : [type];
}

export function fieldsOf(type: MeasurementType): EntryField[] {
  return type === 'sleep'
    ? ['bedtime', 'wakeTime', 'quality']
    : [...typedFieldsOf(type), `measuredAt.${type}`];
}

export function blankValues(): EntryValues {
  return {
    steps: '',
    heart_rate: '',
    systolic: '',
    diastolic: '',
    weight: '',
    glucose: '',
    measuredAt: {
      steps: null,
      heart_rate: null,
      blood_pressure: null,
      weight: null,
      glucose: null,
    },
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
  // After a journey, the midnight that began a day's steps may fall on another date.
  values.measuredAt[type] = type === 'steps' ? dateAtNoon(date) : new Date(start);
  if (type === 'blood_pressure') {
    const diastolic = value2 === null ? '' : show('diastolic', value2);
    return { ...values, systolic: show('systolic', value), diastolic };
  }
  return { ...values, [type]: show(type, value) };
}
