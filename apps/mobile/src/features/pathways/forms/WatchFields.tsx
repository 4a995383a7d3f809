import { readingFieldSchema } from '@mendalong/shared/contracts/alertRules';
import type { PathwayDefinition, TaskTemplate } from '@mendalong/shared/contracts/pathways';
import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormSelect, FormText } from '#components/ui/formFields.tsx';
import { useTypeOptions } from '#features/readings/measurements/useTypeOptions.ts';
import { WatchedScoreField } from '../scores/WatchedScoreField';
import { usePathwayWording } from '../usePathwayWording';
import { WATCH_KINDS, watchesAssessment, type TypedRule } from './typedRule';

/** What a rule watches. */
export function WatchFields({ definition }: { definition: PathwayDefinition }): ReactElement {
  const { assessments, taskTemplates, targets = [] } = definition;
  const { t } = useTranslation();
  const typeOptions = useTypeOptions();
  const { control, setValue } = useFormContext<TypedRule>();
  const watch = useWatch({ control, name: 'watch' });
  const { kind, assessmentId, questionId } = watch;
  const dueTasks = taskTemplates.filter(({ frequency }) => frequency !== 'as_needed');
  const { days } = usePathwayWording();
  // The steps of a taper share a title.
  const nameOf = ({ title, dayFrom, dayTo }: TaskTemplate): string =>
    `${title} · ${days(dayFrom, dayTo)}`;
  const watchable = assessments.filter(({ isAnyTime }) => kind !== 'unanswered' || !isAnyTime);
  const assessment = watchable.find(({ id }) => id === assessmentId);
  const questions = assessment?.questions.filter(({ type }) => type !== 'text') ?? [];
  const question = questions.find(({ id }) => id === questionId);

  const isOfAnotherAssessment = questionId !== '' && !question;
  useEffect(() => {
    if (isOfAnotherAssessment) setValue('watch.questionId', '');
  }, [isOfAnotherAssessment, setValue]);

  return (
    <>
      <FormSelect
        control={control}
        name="watch.kind"
        label={t('pathwayForms.watch')}
        options={WATCH_KINDS.map((value) => ({
          value,
          label: t(`pathwayForms.watchKinds.${value}`),
        }))}
      />
      {kind === 'task' && (
        <FormSelect
          control={control}
          name="watch.templateId"
          label={t('pathways.kind.task')}
          hint={dueTasks.length === 0 ? t('ruleForm.needsTask') : undefined}
          options={dueTasks.map((task) => ({
            value: task.id,
            label: nameOf(task),
          }))}
        />
      )}
      {watchesAssessment(watch) && (
        <FormSelect
          control={control}
          name="watch.assessmentId"
          label={t('pathways.kind.assessment')}
          hint={watchable.length === 0 ? t('pathwayForms.needsAssessment') : undefined}
          options={watchable.map(({ id, title }) => ({ value: id, label: title }))}
        />
      )}
      {kind === 'score' && assessment && <WatchedScoreField assessment={assessment} />}
      {kind === 'answer' && assessmentId !== '' && (
        <FormSelect
          control={control}
          name="watch.questionId"
          label={t('pathways.kind.question')}
          options={questions.map(({ id, text }) => ({ value: id, label: text }))}
        />
      )}
      {(kind === 'reading' || kind === 'rise') && (
        <FormSelect
          control={control}
          name="watch.field"
          label={t('pathwayForms.reading')}
          options={readingFieldSchema.options.map((value) => ({
            value,
            label: t(`readings.field.${value}`),
          }))}
        />
      )}
      {kind === 'target' && (
        <FormSelect
          control={control}
          name="watch.field"
          label={t('ruleForm.target')}
          hint={targets.length === 0 ? t('ruleForm.needsTarget') : undefined}
          options={targets.map(({ field, label }) => ({ value: field, label }))}
        />
      )}
      {(kind === 'rise' || kind === 'target') && (
        <FormChips
          control={control}
          name="watch.direction"
          label={t('ruleForm.direction')}
          options={[
            { value: 'up', label: t(`ruleForm.directions.${kind}.up`) },
            { value: 'down', label: t(`ruleForm.directions.${kind}.down`) },
          ]}
        />
      )}
      {kind === 'rise' && (
        <FormText
          control={control}
          name="watch.days"
          label={t('pathwayForms.withinDays')}
          inputMode="numeric"
        />
      )}
      {kind === 'no_reading' && (
        <FormSelect
          control={control}
          name="watch.type"
          label={t('pathwayForms.reading')}
          options={typeOptions}
        />
      )}
    </>
  );
}
