import type { PathwaySummary } from '@mendalong/shared/contracts/pathways';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Chips } from '#components/ui/Chips.tsx';
import { Field } from '#components/ui/Field.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useAnswerChoices } from '#features/episodes/useAnswerChoices.ts';
import { useAmounts } from '#hooks/useAmounts.ts';
import type { TypedEnrolment } from '../typedEnrolment';
import { ProcedureTimeField } from './ProcedureTimeField';

/** What the chosen pathway asks about each patient. All of it can be left for later. */
export function PathwayFields({ pathways }: { pathways: PathwaySummary[] }): ReactElement | null {
  const { t } = useTranslation();
  const choices = useAnswerChoices();
  const amounts = useAmounts();
  const { control } = useFormContext<TypedEnrolment>();
  const pathwayId = useWatch({ control, name: 'pathwayId' });
  const time = useController({ control, name: 'typedTime' }).field;
  const answers = useController({ control, name: 'options' }).field;
  const pathway = pathways.find(({ id }) => id === pathwayId);
  if (!pathway) return null;

  const { options = [], targets = [] } = pathway;
  return (
    <>
      {pathway.countsFromProcedure && (
        <ProcedureTimeField
          value={time.value || undefined}
          onChange={(picked) => time.onChange(picked ?? '')}
        />
      )}
      {options.length + targets.length > 0 && (
        <Card>
          <Text variant="subheading">{t('ownPlan.forThisPatient')}</Text>
          {options.length > 0 && (
            <Text variant="small" ink="secondary">
              {t('ownPlan.optionsHint')}
            </Text>
          )}
          {options.map(({ id, label }) => (
            <Field key={id} label={label}>
              <Chips
                label={label}
                options={choices}
                value={answers.value?.[id] ?? null}
                onChange={(answer) => answers.onChange({ ...answers.value, [id]: answer })}
              />
            </Field>
          ))}
          {targets.map(({ id, label, field, defaultValue }) => (
            <FormText
              key={id}
              control={control}
              name={`typedTargets.${field}`}
              label={t('ownPlan.targetLabel', { label, unit: amounts.unit(field) })}
              hint={
                defaultValue === null
                  ? t('ownPlan.targetLater')
                  : t('ownPlan.targetDefault', { amount: amounts.withUnit(field, defaultValue) })
              }
              keyboardType="decimal-pad"
            />
          ))}
        </Card>
      )}
    </>
  );
}
