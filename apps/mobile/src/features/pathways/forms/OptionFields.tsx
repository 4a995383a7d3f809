import { FEWEST_OPTIONS, MOST_OPTIONS } from '@mendalong/shared/contracts/questions';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '#components/ui/formFields.tsx';
import { SIGNED_KEYBOARD } from '#components/ui/signedKeyboard.ts';
import { AddButton } from '../components/AddButton';
import { FieldPair } from '#components/ui/FieldPair.tsx';
import { RepeatedFields } from './RepeatedFields';
import type { TypedQuestion } from './typedQuestion';

export function OptionFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<TypedQuestion>();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'options' });
  const nameAt = (position: number): string => t('pathwayForms.option', { number: position + 1 });

  return (
    <RepeatedFields
      label={t('pathwayForms.options')}
      fields={fields}
      nameAt={nameAt}
      inputsAt={(position) => (
        <FieldPair firstShare={2.5}>
          <FormText control={control} name={`options.${position}.label`} label={nameAt(position)} />
          <FormText
            control={control}
            name={`options.${position}.points`}
            label={t('pathwayForms.points')}
            aria-label={t('pathwayForms.pointsFor', { number: position + 1 })}
            keyboardType={SIGNED_KEYBOARD}
          />
        </FieldPair>
      )}
      onRemove={fields.length > FEWEST_OPTIONS ? remove : undefined}
      onSwap={swap}
    >
      {fields.length < MOST_OPTIONS && (
        <AddButton
          label={t('pathwayForms.addOption')}
          onPress={(id) => append({ id, label: '', points: String(fields.length) })}
        />
      )}
    </RepeatedFields>
  );
}
