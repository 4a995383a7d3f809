import type { ReactElement } from 'react';
import { clockMoment, clockTimeOf } from '#localization/localDates.ts';
import type { FieldProps } from './Field';
import { MomentField } from './MomentField';

interface TimeFieldProps extends FieldProps {
  /** A time of day such as `08:00`, or empty. */
  value: string;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactElement {
  return (
    <MomentField
      {...field}
      mode="time"
      value={clockMoment(value || '08:00')}
      emptyHalf={value === '' ? 'time' : undefined}
      onChange={(moment) => onChange(clockTimeOf(moment))}
    />
  );
}
