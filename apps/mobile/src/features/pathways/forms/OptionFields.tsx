import { FEWEST_OPTIONS, MOST_OPTIONS, type Option } from '@mendalong/shared/contracts/questions';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { SIGNED_KEYBOARD } from '#components/ui/signedKeyboard.ts';
import { Text } from '#components/ui/Text.tsx';
import { useStores } from '#store/hooks.ts';
import { AddButton } from '../components/AddButton';
import { FieldPair } from '#components/ui/FieldPair.tsx';
import { RepeatedFields } from './RepeatedFields';
import { toTypedOption, type TypedQuestion } from './typedQuestion';

interface Props {
  /** The choices of the question before, which a long questionnaire often repeats. */
  previous: Option[];
}

export function OptionFields({ previous }: Props): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<TypedQuestion>();
  const { fields, append, remove, replace, swap } = useFieldArray({ control, name: 'options' });
  const isBlank = useWatch({ control, name: 'options' }).every(({ label }) => label === '');
  const { device } = useStores();
  const copyPrevious = (): void =>
    replace(previous.map((option) => toTypedOption({ ...option, id: device.crypto.newId() })));
  const nameAt = (position: number): string => t('pathwayForms.option', { number: position + 1 });

  return (
    <>
      {isBlank && previous.length > 0 && (
        <Button
          small
          variant="tinted"
          icon="copy-outline"
          label={t('assessmentForms.sameChoices')}
          onPress={copyPrevious}
        />
      )}
      <RepeatedFields
        label={t('pathwayForms.options')}
        fields={fields}
        nameAt={nameAt}
        inputsAt={(position) => (
          <FieldPair firstShare={2.5}>
            <FormText
              control={control}
              name={`options.${position}.label`}
              label={nameAt(position)}
            />
            <FormText
              control={control}
              name={`options.${position}.points`}
              label={t('pathwayForms.points')}
              aria-label={t('pathwayForms.pointsFor', { number: position + 1 })}
              placeholder={t('assessmentForms.noPoints')}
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
      <Text variant="small" ink="secondary">
        {t('assessmentForms.noPointsHint')}
      </Text>
    </>
  );
}
