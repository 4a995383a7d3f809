import type { ReactElement } from 'react';
import { calendarDateOf, dateAtNoon } from '#localization/localDates.ts';
import type { FieldProps } from './Field';
import { MomentField } from './MomentField';

/** Where the wheels open for a date of birth. */
export const TYPICAL_BIRTH_DATE = '1960-01-01';

export interface DateFieldProps extends FieldProps {
  /** A calendar date, or empty. */
  value: string;
  onChange: (calendarDate: string) => void;
  /** Where the picker opens while the field is empty. */
  opensAt: string;
}

export function DateField({ value, onChange, opensAt, ...field }: DateFieldProps): ReactElement {
  return (
    <MomentField
      {...field}
      mode="date"
      value={dateAtNoon(value || opensAt)}
      emptyHalf={value === '' ? 'date' : undefined}
      onChange={(moment) => onChange(calendarDateOf(moment))}
    />
  );
}
