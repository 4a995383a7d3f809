import type { OptionAnswers } from '@mendalong/shared/contracts/patientOptions';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips } from '#components/ui/formFields.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useAnswerChoices } from '#features/episodes/useAnswerChoices.ts';
import type { PlanProps } from '../planProps';
import { DecisionForm } from './DecisionForm';

export function OptionsForm({ enrolmentId, plan }: PlanProps): ReactElement {
  const { t } = useTranslation();
  const choices = useAnswerChoices();
  const opened: OptionAnswers = Object.fromEntries(
    plan.options.map(({ id, answer }) => [id, answer])
  );
  const form = useForm({ defaultValues: opened });
  // Only these are sent, so that a colleague's answer to another option stands.
  const changedIn = (answers: OptionAnswers): OptionAnswers =>
    Object.fromEntries(Object.entries(answers).filter(([id, answer]) => answer !== opened[id]));

  return (
    <DecisionForm
      enrolmentId={enrolmentId}
      name="options"
      form={form}
      needsEdit
      toDecision={(answers) => ({ action: 'answer_options', answers: changedIn(answers) })}
    >
      <Text ink="secondary">{t('patientPlan.optionsHelp')}</Text>
      {plan.options.map(({ id, label }) => (
        <FormChips key={id} control={form.control} name={id} label={label} options={choices} />
      ))}
    </DecisionForm>
  );
}
