import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DatePicker, DatePickerProps } from './datePicker';

// Wheels rather than a calendar: paging back to a birth in 1952 takes hundreds of taps.

function InlineWheels({ mode, label, locale, value, onChange }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      display="spinner"
      mode={mode}
      accessibilityLabel={label}
      locale={locale}
      value={value}
      onValueChange={(_event, picked) => onChange(picked)}
    />
  );
}

function DialogWheels({ mode, value, onChange, onClose }: DatePickerProps): null {
  const open = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      display: 'spinner',
      mode,
      value,
      onValueChange: (_event, picked) => {
        onChange(picked);
        onClose();
      },
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const NativeDatePicker: DatePicker = Platform.OS === 'android' ? DialogWheels : InlineWheels;
