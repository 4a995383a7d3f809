import { taskTimingSchema, type Times } from '@mendalong/shared/contracts/taskTiming';
import type { ReactElement, ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MultiChips } from '#components/ui/Chips.tsx';
import { Field } from '#components/ui/Field.tsx';
import { FieldPair } from '#components/ui/FieldPair.tsx';
import { FormChips, FormText, useBoundField } from '#components/ui/formFields.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { TimesField } from './TimesField';
import type { TypedTiming } from './typedTiming';

const WEEK = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

interface Values {
  when: TypedTiming;
}

interface Props {
  /** The task's times when the form was opened. */
  savedTimes?: Times;
  /** False where something else gives the task its times. */
  asksTimes?: boolean;
  /** Shown under the frequency. */
  children?: ReactNode;
}

/** How often a task falls, and at which times. The form around it asks for the first and last day. */
export function TimingFields({ savedTimes, asksTimes = true, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Values>();
  const frequency = useWatch({ control, name: 'when.frequency' });

  return (
    <>
      <FormChips
        control={control}
        name="when.frequency"
        label={t('pathwayForms.howOften')}
        hint={frequency === 'as_needed' ? t('taskTiming.asNeededHint') : undefined}
        options={taskTimingSchema.shape.frequency.options.map((value) => ({
          value,
          label: t(`pathwayForms.frequencies.${value}`),
        }))}
      />
      {children}
      {frequency === 'chosen_days' && <ChosenDays />}
      {frequency === 'cycle' && <CycleDays />}
      {frequency === 'as_needed' && <UseLimits />}
      {frequency !== 'as_needed' && asksTimes && <TimesOfDay savedTimes={savedTimes} />}
    </>
  );
}

function ChosenDays(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Values>();
  const value = useWatch({ control, name: 'when.daysOfWeek' });
  const { onChange, error } = useBoundField({ control, name: 'when.daysOfWeek' });
  const label = t('taskTiming.daysOfWeek');
  const options = WEEK.map((day, index) => ({
    value: index + 1,
    label: t(`taskTiming.dayNames.${day}`),
  }));
  return (
    <Field label={label} error={error}>
      <MultiChips label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

function CycleDays(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Values>();
  return (
    <Stack $gap="xxs">
      <FieldPair>
        <FormText
          control={control}
          name="when.cycle.daysOn"
          label={t('taskTiming.daysOn')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <FormText
          control={control}
          name="when.cycle.daysOff"
          label={t('taskTiming.daysOff')}
          inputMode="numeric"
          selectTextOnFocus
        />
      </FieldPair>
      <Text variant="small" ink="secondary">
        {t('taskTiming.cycleHint')}
      </Text>
    </Stack>
  );
}

function UseLimits(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Values>();
  return (
    <>
      <FormText
        control={control}
        name="when.leastGapHours"
        label={t('taskTiming.leastGap')}
        inputMode="decimal"
      />
      <FormText
        control={control}
        name="when.mostUses"
        label={t('taskTiming.mostUses')}
        inputMode="numeric"
      />
    </>
  );
}

function TimesOfDay({ savedTimes }: Pick<Props, 'savedTimes'>): ReactElement {
  const { control } = useFormContext<Values>();
  const value = useWatch({ control, name: 'when.times' });
  const { onChange, error } = useBoundField({ control, name: 'when.times' });
  return <TimesField value={value} savedTimes={savedTimes} error={error} onChange={onChange} />;
}
