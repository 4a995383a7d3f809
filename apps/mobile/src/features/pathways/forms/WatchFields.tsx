import { readingFieldSchema } from '@mendalong/shared/contracts/alertRules';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelect, FormText } from '#components/ui/formFields.tsx';
import { useTypeOptions } from '#features/readings/measurements/useTypeOptions.ts';
import { WATCH_KINDS, type TypedRule } from './typedRule';

/** What a rule watches. */
export function WatchFields({ assessments }: { assessments: Assessment[] }): ReactElement {
  const { t } = useTranslation();
  const typeOptions = useTypeOptions();
  const { control, setValue } = useFormContext<TypedRule>();
  const { kind, assessmentId, questionId } = useWatch({ control, name: 'watch' });
  const questions = assessments.find(({ id }) => id === assessmentId)?.questions ?? [];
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
      {(kind === 'answer' || kind === 'score') && (
        <FormSelect
          control={control}
          name="watch.assessmentId"
          label={t('pathways.kind.assessment')}
          hint={assessments.length === 0 ? t('pathwayForms.needsAssessment') : undefined}
          options={assessments.map(({ id, title }) => ({ value: id, label: title }))}
        />
      )}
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
