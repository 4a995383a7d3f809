import { adviceActionSchema } from '@mendalong/shared/contracts/alertRules';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormText } from '#components/ui/formFields.tsx';
import { countsLapse, needsAction, type TypedRule } from './typedRule';

/** What a rule tells the patient, and asks them to do. */
export function AdviceFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<TypedRule>();
  const [watch, advice] = useWatch({ control, name: ['watch', 'advice'] });

  return (
    <>
      <FormText
        control={control}
        name="advice"
        label={t('pathwayForms.advice')}
        hint={t(countsLapse(watch) ? 'ruleForm.lapseAdviceHint' : 'pathwayForms.adviceHint')}
        multiline
      />
      {needsAction({ watch, advice }) && (
        <FormChips
          control={control}
          name="action"
          label={t('pathwayForms.action')}
          hint={t('pathwayForms.actionHint')}
          options={adviceActionSchema.options.map((value) => ({
            value,
            label: t(`pathwayForms.actions.${value}`),
          }))}
        />
      )}
    </>
  );
}
