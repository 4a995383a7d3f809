import { alertRuleSchema } from '@mendalong/shared/contracts/alertRules';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormText } from '#components/ui/formFields.tsx';
import { SIGNED_KEYBOARD } from '#components/ui/signedKeyboard.ts';
import { thresholdLabel } from '#features/worklist/thresholds/components/ThresholdSheet.tsx';
import { useProfile } from '#store/hooks.ts';
import { countsLapse, typedThresholdUnit, type TypedRule } from './typedRule';

/** The number that a rule compares with, and which way. */
export function ThresholdFields(): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { control } = useFormContext<TypedRule>();
  const [watch, operator] = useWatch({ control, name: ['watch', 'operator'] });

  // A count, or a distance in a chosen direction, reads as "more than" and not as "above".
  const isExtent = countsLapse(watch) || watch.kind === 'target';
  const operators = alertRuleSchema.shape.operator.options.filter(
    (value) => !isExtent || value === 'gt' || value === 'gte' || value === operator
  );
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
          options={operators.map((value) => ({
            value,
            label: t(isExtent ? `ruleForm.extents.${value}` : `pathwayForms.operators.${value}`),
          }))}
        />
      )}
      <FormText control={control} name="threshold" label={label} keyboardType={SIGNED_KEYBOARD} />
    </>
  );
}
