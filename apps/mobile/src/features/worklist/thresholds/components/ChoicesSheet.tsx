import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Question } from '@mendalong/shared/contracts/questions';
import { alertingIds, breakingOptions } from '@mendalong/shared/rules/alertingChoices';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { AlertingChoices } from '#features/worklist/alerts/components/AlertingChoices.tsx';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { useSubmit } from '#store/useSubmit.ts';
import type { RuleSheetProps } from './ThresholdSheet';

interface Props extends RuleSheetProps {
  question: Question;
  /** The rest of this patient's rules. */
  otherRules: AlertRule[];
}

export function ChoicesSheet({
  enrolmentId,
  rule,
  ownRule,
  question,
  otherRules,
  onSave,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { optionIds: breakingOptions(ownRule, question).map(({ id }) => id) },
  });
  useKeptTyping(form, `choices of ${rule.id} for ${enrolmentId}`);
  const { isDirty } = form.formState;
  const { watch } = rule;
  const coveredIds =
    watch.kind === 'answer' ? alertingIds(otherRules, watch.assessmentId, question) : [];
  const submit = useSubmit(form, onSave);

  return (
    <Sheet title={t('thresholds.choicesTitle')} holdsInput={isDirty} onClose={onClose}>
      <Text variant="strong">{question.text}</Text>
      <FormProvider {...form}>
        <AlertingChoices
          question={question}
          opened={ownRule}
          usual={rule}
          coveredIds={coveredIds}
        />
      </FormProvider>
      <ActionButton label={t('thresholds.saveChoices')} disabled={!isDirty} action={submit} />
      {children}
    </Sheet>
  );
}
