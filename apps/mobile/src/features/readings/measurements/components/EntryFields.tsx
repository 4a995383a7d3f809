import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormText } from '#components/ui/formFields.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import { typedFieldsOf, type EntryValues, type TypedField } from '../entryValues';
import { FormMoment } from './FormMoment';
import { SleepTimes } from './SleepTimes';

const QUALITIES = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

interface Props {
  type: MeasurementType;
  control: Control<EntryValues>;
}

export function EntryFields({ type, control }: Props): ReactElement {
  const { t } = useTranslation();
  const amounts = useAmounts();

  if (type === 'sleep') {
    return (
      <>
        <SleepTimes control={control} />
        <FormChips
          control={control}
          name="quality"
          label={t('entry.quality')}
          options={QUALITIES}
        />
      </>
    );
  }

  const mode = type === 'steps' ? 'date' : 'dateAndTime';
  const hints: Partial<Record<TypedField, string>> = {
    steps: t('entry.stepsHint'),
    weight: t('entry.unitHint'),
    glucose: t('entry.unitHint'),
  };
  return (
    <>
      {typedFieldsOf(type).map((field) => (
        <FormText
          key={field}
          control={control}
          name={field}
          label={t(`entry.label.${field}`, { unit: amounts.unit(field) })}
          hint={hints[field]}
          inputMode={field === 'weight' || field === 'glucose' ? 'decimal' : 'numeric'}
          maxLength={12}
        />
      ))}
      <FormMoment
        control={control}
        name={`measuredAt.${type}`}
        mode={mode}
        label={t(`entry.${mode}`)}
      />
    </>
  );
}
