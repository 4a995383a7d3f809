import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  locale: string;
  value: Date;
  /** May be called many times. The half of `value` that the mode does not pick is kept. */
  onChange: (value: Date) => void;
  /** Called by a picker that closes itself. */
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
