import { createContext, useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { calendarDateOf } from '#localization/localDates.ts';
import { useFormat } from '#localization/useFormat.ts';
import type { DatePicker } from '#services/datePicker/datePicker.ts';
import { Button } from './Button';
import { useIsLocked } from './Cover';
import { Field, FieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Wrap } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const DatePickerContext = createContext<{ DatePicker: DatePicker }>({
  DatePicker: () => null,
});

type Half = 'date' | 'time';

export interface MomentFieldProps extends FieldProps {
  mode: Half | 'dateAndTime';
  value: Date;
  /** This half has not been picked yet, and `value` only says where its wheels open. */
  emptyHalf?: Half;
  onChange: (moment: Date, picked: Half) => void;
}

/** Picks the date or the time of a moment, and keeps the other half. Android has no picker for both. */
export function MomentField({
  mode,
  value,
  emptyHalf,
  onChange,
  ...field
}: MomentFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { DatePicker } = useContext(DatePickerContext);
  const { space } = useTheme();
  const [openHalf, setOpenHalf] = useState<Half | null>(null);
  // Android's picker is a dialog, which would stay over the lock.
  const isLocked = useIsLocked();
  const halves: Half[] = mode === 'dateAndTime' ? ['date', 'time'] : [mode];

  const shown = (half: Half): string => {
    if (half === emptyHalf) return t('common.choose');
    return half === 'date' ? format.date(calendarDateOf(value)) : format.time(value);
  };
  const toggle = (half: Half): void => {
    Keyboard.dismiss();
    setOpenHalf(openHalf === half ? null : half);
  };
  // Wheels report only when they are turned, so this is how to accept the value that they open at.
  const accept = (half: Half): void => {
    onChange(value, half);
    setOpenHalf(null);
  };

  return (
    <Field {...field}>
      <Wrap $gap="xs">
        {halves.map((half) => (
          <Touchable
            key={half}
            aria-label={`${field.label}, ${shown(half)}`}
            aria-expanded={openHalf === half}
            style={{ flexGrow: 1, maxWidth: '100%' }}
            onPress={() => toggle(half)}
          >
            <FieldBox
              $isActive={openHalf === half}
              $hasError={field.error !== undefined}
              style={{ justifyContent: 'space-between', gap: space.xs }}
            >
              <Text ink={half === emptyHalf ? 'secondary' : 'text'}>{shown(half)}</Text>
              <Icon name={half === 'date' ? 'calendar-outline' : 'time-outline'} />
            </FieldBox>
          </Touchable>
        ))}
      </Wrap>
      {openHalf && !isLocked && (
        <DatePicker
          // Open wheels keep the zone that they opened in.
          key={`${openHalf} ${format.timeZone}`}
          mode={openHalf}
          label={field.label}
          locale={format.locale}
          value={value}
          onChange={(picked) => onChange(picked, openHalf)}
          onClose={() => setOpenHalf(null)}
        />
      )}
      {openHalf && Platform.OS !== 'android' && (
        <Button small variant="tinted" label={t('common.done')} onPress={() => accept(openHalf)} />
      )}
    </Field>
  );
}
