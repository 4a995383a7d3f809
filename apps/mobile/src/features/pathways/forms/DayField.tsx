import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips } from '#components/ui/Chips.tsx';
import type { FieldProps } from '#components/ui/Field.tsx';
import { useBoundField } from '#components/ui/formFields.tsx';
import { Stack } from '#components/ui/layout.ts';
import { TextField, type TextFieldProps } from '#components/ui/TextField.tsx';
import type { TypedDay } from './typedValues';

interface Props extends FieldProps, Pick<TextFieldProps, 'ref'> {
  value: TypedDay;
  onChange: (day: TypedDay) => void;
}

export function DayField({ value, onChange, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack $gap="xs">
      <TextField
        {...field}
        selectTextOnFocus
        inputMode="numeric"
        value={value.count}
        onChange={(count) => onChange({ ...value, count })}
      />
      <Chips
        label={t('pathwayForms.countedAs', { label: field.label })}
        options={[
          { value: false, label: t('pathwayForms.dayNumber') },
          { value: true, label: t('pathwayForms.daysToGo') },
        ]}
        value={value.isBeforeStart}
        onChange={(isBeforeStart) => onChange({ ...value, isBeforeStart })}
      />
    </Stack>
  );
}

type DayName =
  'startDayOffset' | 'releaseDayOffset' | 'dueDayOffset' | 'dayFrom' | 'dayTo' | 'lastDay';

type WindowEnd = 'opensDay' | 'closesDay';

interface DayFields extends Record<DayName, TypedDay> {
  timePoints: Record<WindowEnd, TypedDay>[];
}

interface FormDayProps {
  name: DayName | `timePoints.${number}.${WindowEnd}`;
  label: string;
}

export function FormDay({ name, label }: FormDayProps): ReactElement {
  const { control } = useFormContext<DayFields>();
  const value = useWatch({ control, name });
  const { onChange, error, ref } = useBoundField({ control, name });
  return <DayField ref={ref} label={label} value={value} onChange={onChange} error={error} />;
}
