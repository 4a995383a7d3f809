import { zodResolver } from '@hookform/resolvers/zod';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import { problem } from '@mendalong/shared/contracts/fields';
import { assessmentSchema, type Assessment } from '@mendalong/shared/contracts/pathways';
import { StackActions, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormChips, FormText } from '#components/ui/formFields.tsx';
import { editAssessment, isListed } from '../edits';
import { OnlyForField } from '../options/OnlyForField';
import { lastDayOf } from '../stageEdits';
import { FormDay } from './DayField';
import { DraftForm } from './DraftForm';
import { StageField } from './StageField';
import { suggestedLastDay, toTypedDay, typedDaySchema } from './typedValues';

const REPEATS = ['never', 'day', 'week'] as const;

const commonSchema = assessmentSchema
  .pick({ title: true, stageId: true, onlyFor: true })
  .extend({ dueDayOffset: typedDaySchema });

const typedAssessmentSchema = z
  .discriminatedUnion('every', [
    commonSchema.extend({ every: z.literal('never') }),
    commonSchema
      .extend({ every: z.enum(['day', 'week']), lastDay: typedDaySchema })
      .refine(({ dueDayOffset, lastDay }) => lastDay >= dueDayOffset, {
        path: ['lastDay'],
        ...problem('lastDayBeforeFirst'),
      }),
  ])
  .transform(({ title, onlyFor, stageId, dueDayOffset, ...repeat }) => ({
    title,
    onlyFor,
    stageId,
    dueDayOffset,
    repeat: repeat.every === 'never' ? null : repeat,
  }));

type Props = StaticScreenProps<{ draft: Draft; assessment: Assessment }>;

/** The title and the timing. For an assessment that is not in the draft yet, saving adds it whole. */
export function AssessmentForm({ route }: Props): ReactElement {
  const { draft, assessment } = route.params;
  const { id: assessmentId, title, stageId, dueDayOffset, repeat } = assessment;
  const { t } = useTranslation();
  const stage = draft.definition.stages.find(({ id }) => id === stageId);
  const lastDayOfStage = stage ? lastDayOf(draft.definition, stage) : dueDayOffset;
  const form = useForm({
    resolver: zodResolver(typedAssessmentSchema),
    defaultValues: {
      title,
      onlyFor: assessment.onlyFor,
      stageId,
      dueDayOffset: toTypedDay(dueDayOffset),
      every: repeat?.every ?? 'never',
      lastDay: repeat ? toTypedDay(repeat.lastDay) : suggestedLastDay(dueDayOffset, lastDayOfStage),
    },
  });
  const { control } = form;
  const isRepeated = useWatch({ control, name: 'every' }) !== 'never';
  const openQuestions = StackActions.replace('PathwayAssessment', {
    pathwayId: draft.id,
    assessmentId,
  });

  return (
    <DraftForm
      draft={draft}
      form={form}
      edit={(checked) => editAssessment(assessment, () => checked)}
      next={isListed(draft.definition.assessments, assessment) ? undefined : openQuestions}
    >
      <FormText control={control} name="title" label={t('pathwayForms.title')} />
      <FormChips
        control={control}
        name="every"
        label={t('pathwayForms.howOften')}
        options={REPEATS.map((value) => ({ value, label: t(`pathwayForms.repeats.${value}`) }))}
      />
      <FormDay
        name="dueDayOffset"
        label={t(isRepeated ? 'pathwayForms.firstDay' : 'pathwayForms.dueDay')}
      />
      {isRepeated && <FormDay name="lastDay" label={t('pathwayForms.lastDay')} />}
      <StageField draft={draft} />
      <OnlyForField definition={draft.definition} />
    </DraftForm>
  );
}
