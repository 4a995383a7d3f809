import { zodResolver } from '@hookform/resolvers/zod';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import type { Question } from '@mendalong/shared/contracts/questions';
import { hasChoices } from '@mendalong/shared/rules/choices';
import { questionsBefore } from '@mendalong/shared/rules/conditionProblem';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormSwitch, FormText } from '#components/ui/formFields.tsx';
import { SIGNED_KEYBOARD } from '#components/ui/signedKeyboard.ts';
import { SwitchRow } from '#components/ui/SwitchRow.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useStores } from '#store/hooks.ts';
import { editAssessment, including, isListed, without } from '../edits';
import { useDependents } from '../useDependents';
import { ConditionFields } from './ConditionFields';
import { DraftForm } from './DraftForm';
import { FieldPair } from '#components/ui/FieldPair.tsx';
import { OptionFields } from './OptionFields';
import { toTypedQuestion, typedQuestionSchema, type TypedQuestion } from './typedQuestion';

const TYPES = ['single', 'multi', 'scale', 'number', 'text'] as const;

type Props = StaticScreenProps<{ draft: Draft; assessment: Assessment; question: Question }>;

export function QuestionForm({ route }: Props): ReactElement {
  const { draft, assessment, question } = route.params;
  const { t } = useTranslation();
  const { device } = useStores();
  const [defaultValues] = useState(() =>
    toTypedQuestion(assessment.questions, question, () => device.crypto.newId())
  );
  const form = useForm<TypedQuestion, unknown, Question>({
    resolver: zodResolver(typedQuestionSchema(assessment.questions, question.id)),
    defaultValues,
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  const isScored = useWatch({ control, name: 'isScored' });
  function changeScoring(counts: boolean): void {
    form.setValue('isScored', counts, { shouldDirty: true });
    // Reset the weight, or an invalid one in the hidden field would block saving.
    form.setValue('weight', '1', { shouldDirty: true, shouldValidate: true });
  }

  const previous = questionsBefore(assessment.questions, question.id).at(-1);
  const dependents = useDependents(draft.definition, assessment, question.id);
  const removal = editAssessment(assessment, ({ questions }) => ({
    questions: without(questions, question.id),
  }));
  return (
    <DraftForm
      draft={draft}
      form={form}
      edit={(checked) =>
        editAssessment(assessment, ({ questions }) => ({
          questions: including(questions, checked),
        }))
      }
      removal={
        isListed(assessment.questions, question) && { kind: 'question', edit: removal, dependents }
      }
    >
      <FormText control={control} name="text" label={t('pathwayForms.questionText')} multiline />
      <FormText
        control={control}
        name="introduction"
        label={t('pathwayForms.introduction')}
        hint={t('pathwayForms.questionIntroductionHint')}
        multiline
      />
      <FormChips
        control={control}
        name="type"
        label={t('pathwayForms.questionType')}
        options={TYPES.map((value) => ({ value, label: t(`pathwayForms.questionTypes.${value}`) }))}
      />
      {(type === 'single' || type === 'multi') && (
        <OptionFields previous={hasChoices(previous) ? previous.options : []} />
      )}
      {type === 'multi' && <Text ink="secondary">{t('pathwayForms.noneIsOffered')}</Text>}
      {type === 'scale' && (
        <FieldPair>
          <FormText control={control} name="lowLabel" label={t('pathwayForms.lowLabel')} />
          <FormText control={control} name="highLabel" label={t('pathwayForms.highLabel')} />
        </FieldPair>
      )}
      {type === 'number' && (
        <>
          <FormText
            control={control}
            name="unit"
            label={t('pathwayForms.unit')}
            autoCapitalize="none"
          />
          <FieldPair>
            <FormText
              control={control}
              name="min"
              label={t('pathwayForms.min')}
              keyboardType={SIGNED_KEYBOARD}
            />
            <FormText
              control={control}
              name="max"
              label={t('pathwayForms.max')}
              keyboardType={SIGNED_KEYBOARD}
            />
          </FieldPair>
          <FormSwitch control={control} name="isWhole" title={t('pathwayForms.isWhole')} />
        </>
      )}
      {type === 'text' ? (
        <Text ink="secondary">{t('assessmentForms.freeTextHint')}</Text>
      ) : (
        <SwitchRow
          title={t('pathwayForms.scored')}
          caption={t('pathwayForms.scoredHint')}
          value={isScored}
          onChange={changeScoring}
        />
      )}
      {isScored && type !== 'text' ? (
        <FormText
          control={control}
          name="weight"
          label={t('pathwayForms.weight')}
          hint={t('pathwayForms.weightHint')}
          keyboardType={SIGNED_KEYBOARD}
        />
      ) : (
        <FormSwitch control={control} name="required" title={t('pathwayForms.required')} />
      )}
      <ConditionFields questions={assessment.questions} question={question} />
    </DraftForm>
  );
}
