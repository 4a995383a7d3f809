import { alertRuleSchema } from '@mendalong/shared/contracts/alertRules';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormText } from '#components/ui/formFields.tsx';
import { SIGNED_KEYBOARD } from '#components/ui/signedKeyboard.ts';
import { thresholdLabel } from '#features/worklist/thresholds/components/ThresholdSheet.tsx';
import { useProfile } from '#store/hooks.ts';
import { typedThresholdUnit, type TypedRule } from './typedRule';

/** The number that a rule compares with, and which way. */
export function ThresholdFields(): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { control } = useFormContext<TypedRule>();
  const watch = useWatch({ control, name: 'watch' });

  const label =
    watch.kind === 'no_reading'
      ? t('pathwayForms.daysWithout')
      : thresholdLabel(watch.kind, typedThresholdUnit(watch, user), t);

  return (
    <>
      {watch.kind !== 'no_reading' && (
        <FormChips
          control={control}
          name="operator"
          label={t('pathwayForms.operator')}
          options={alertRuleSchema.shape.operator.options.map((value) => ({
            value,
            label: t(`pathwayForms.operators.${value}`),
          }))}
        />
      )}
      <FormText control={control} name="threshold" label={label} keyboardType={SIGNED_KEYBOARD} />
    </>
  );
}
