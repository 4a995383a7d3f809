import { useState, type ReactElement } from 'react';
import { TextField } from '../../src/components/ui/TextField';
import { calendarDateOf } from '../../src/localization/localDates';
import type { DatePickerProps } from '../../src/services/datePicker/datePicker';

export const PICKER_LABELS = { date: 'YYYY-MM-DD', time: 'HH:MM' };

/** Stands in for the phone's wheels. It closes as soon as a whole date or time has been typed. */
export function TypedDatePicker({ mode, value, onChange, onClose }: DatePickerProps): ReactElement {
  const [typed, setTyped] = useState('');

  const read = (text: string): void => {
    setTyped(text);
    const date = mode === 'date' ? text : calendarDateOf(value);
    const time = mode === 'time' ? text : value.toTimeString().slice(0, 5);
    const picked = new Date(`${date}T${time}`);
    if (text.length !== PICKER_LABELS[mode].length || Number.isNaN(picked.getTime())) return;
    onChange(picked);
    onClose();
  };

  return <TextField label={PICKER_LABELS[mode]} autoFocus value={typed} onChange={read} />;
}
