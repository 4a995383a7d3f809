import { createContext, useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { calendarDateOf, dateAtNoon } from '../../localization/localDates';
import { useFormat } from '../../localization/useFormat';
import type { DatePicker } from '../../services/datePicker/datePicker';
import { Button } from './Button';
import { Field, FieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Fill } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const DatePickerContext = createContext<{ DatePicker: DatePicker }>({
  DatePicker: () => null,
});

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
      isEmpty={value === ''}
      onChange={(moment) => onChange(calendarDateOf(moment))}
    />
  );
}

interface MomentFieldProps extends FieldProps {
  mode: 'date' | 'time';
  value: Date;
  isEmpty?: boolean;
  onChange: (moment: Date) => void;
}

/** Picks the date or the time of a moment, and keeps the other half. */
export function MomentField({
  mode,
  value,
  isEmpty = false,
  onChange,
  ...field
}: MomentFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { DatePicker } = useContext(DatePickerContext);
  const [isOpen, setOpen] = useState(false);

  const formatted = mode === 'date' ? format.date(calendarDateOf(value)) : format.time(value);
  const shown = isEmpty ? t('common.choose') : formatted;
  const toggle = (): void => {
    Keyboard.dismiss();
    setOpen(!isOpen);
  };
  // Wheels report only when they are turned, so this is how to accept the value that they open at.
  const accept = (): void => {
    onChange(value);
    setOpen(false);
  };

  return (
    <Field {...field}>
      <Touchable aria-label={`${field.label}, ${shown}`} aria-expanded={isOpen} onPress={toggle}>
        <FieldBox $isActive={isOpen} $hasError={field.error !== undefined}>
          <Fill>
            <Text ink={isEmpty ? 'secondary' : 'text'}>{shown}</Text>
          </Fill>
          <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />
        </FieldBox>
      </Touchable>
      {isOpen && (
        <DatePicker
          mode={mode}
          label={field.label}
          locale={format.locale}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
      {isOpen && Platform.OS !== 'android' && (
        <Button small variant="tinted" label={t('common.done')} onPress={accept} />
      )}
    </Field>
  );
}
