import { operatorSchema, type Question } from '@mendalong/shared/contracts/questions';
import { hasChoices, offeredOptions } from '@mendalong/shared/rules/choices';
import { conditionProblem, questionsBefore } from '@mendalong/shared/rules/conditionProblem';
import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Choice } from '#components/ui/Choice.tsx';
import { Field } from '#components/ui/Field.tsx';
import { Fold } from '#components/ui/Fold.tsx';
import { FormChips, FormSelect, FormText, useBoundField } from '#components/ui/formFields.tsx';
import { Stack } from '#components/ui/layout.ts';
import { SIGNED_KEYBOARD } from '#components/ui/signedKeyboard.ts';
import { useFormat } from '#localization/useFormat.ts';
import { toggled } from '../edits';
import { usePathwayWording } from '../usePathwayWording';
import { ALWAYS, typedConditionSchema, type TypedCondition } from './typedCondition';

interface Fields {
  showIf: TypedCondition;
}

interface Props {
  questions: Question[];
  /** As it stood when the form was opened. */
  question: Question;
}

/** Asks a question only after some answers. It is not shown until there is a question to depend on. */
export function ConditionFields({ questions, question }: Props): ReactElement | null {
  const { t } = useTranslation();
  const wording = usePathwayWording();
  const { control } = useFormContext<Fields>();
  const { errors, submitCount } = useFormState({ control });
  const typed = useWatch({ control, name: 'showIf' });

  const earlier = questionsBefore(questions, question.id).filter(({ type }) => type !== 'text');
  if (earlier.length === 0 && !question.showIf) return null;
  const named = earlier.find(({ id }) => id === typed.questionId);
  const showIf = typedConditionSchema(questions, question.id).safeParse(typed).data;
  const otherwise = typed.questionId === ALWAYS ? t('assessmentForms.alwaysAsked') : undefined;

  return (
    <Fold
      // A save that is refused unfolds it again, so that the reason is in sight.
      key={submitCount}
      startsOpen={errors.showIf !== undefined || conditionProblem(questions, question) !== null}
      title={t('assessmentForms.askOnlyIf')}
      caption={showIf ? wording.condition(questions, showIf) : otherwise}
    >
      <FormSelect
        control={control}
        name="showIf.questionId"
        label={t('assessmentForms.earlierQuestion')}
        options={[
          { value: ALWAYS, label: t('assessmentForms.noCondition') },
          ...earlier.map(({ id, text }) => ({ value: id, label: text })),
        ]}
      />
      {hasChoices(named) && <LeadingChoices question={named} />}
      {named && !hasChoices(named) && (
        <>
          <FormChips
            control={control}
            name="showIf.operator"
            label={t('assessmentForms.whenAnswerIs')}
            options={operatorSchema.options.map((value) => ({
              value,
              label: t(`pathwayForms.operators.${value}`),
            }))}
          />
          <FormText
            control={control}
            name="showIf.threshold"
            label={t('assessmentForms.threshold')}
            keyboardType={SIGNED_KEYBOARD}
          />
        </>
      )}
    </Fold>
  );
}

function LeadingChoices({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { control } = useFormContext<Fields>();
  const optionIds = useWatch({ control, name: 'showIf.optionIds' });
  const { onChange, error } = useBoundField({ control, name: 'showIf.optionIds' });
  const toggle = (id: string): void => onChange(toggled(optionIds, id));

  return (
    <Field label={t('assessmentForms.whenAnswerIs')} error={error}>
      <Stack $gap="xs">
        {offeredOptions(question, language).map(({ id, label }) => (
          <Choice
            key={id}
            role="checkbox"
            label={label}
            isChosen={optionIds.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </Stack>
    </Field>
  );
}
