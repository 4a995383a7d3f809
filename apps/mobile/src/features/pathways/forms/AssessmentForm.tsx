import { zodResolver } from '@hookform/resolvers/zod';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import type { Translation } from '@mendalong/shared/contracts/translations';
import { StackActions, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormText } from '#components/ui/formFields.tsx';
import { useStores } from '#store/hooks.ts';
import { editAssessment, isListed } from '../edits';
import { withTranslations } from '../importing/withTranslations';
import { OnlyForField } from '../options/OnlyForField';
import { FormDay } from './DayField';
import { DraftForm } from './DraftForm';
import { StageField } from './StageField';
import { TimePointFields } from './TimePointFields';
import {
  TIMINGS,
  toTypedAssessment,
  typedAssessmentSchema,
  type TypedAssessment,
} from './typedAssessment';

type Props = StaticScreenProps<{
  draft: Draft;
  assessment: Assessment;
  translations?: Translation[];
}>;

/** The title and the timing. For an assessment that is not in the draft yet, saving adds it whole. */
export function AssessmentForm({ route }: Props): ReactElement {
  const { draft, assessment, translations } = route.params;
  const { t } = useTranslation();
  const { device } = useStores();
  const [defaultValues] = useState(() =>
    toTypedAssessment(draft.definition, assessment, () => device.crypto.newId())
  );
  const form = useForm<TypedAssessment, unknown, Partial<Assessment>>({
    resolver: zodResolver(typedAssessmentSchema),
    defaultValues,
  });
  const { control } = form;
  const every = useWatch({ control, name: 'every' });
  const needsExplaining = every === 'timePoints' || every === 'anyTime';
  const openQuestions = StackActions.replace('PathwayAssessment', {
    pathwayId: draft.id,
    assessmentId: assessment.id,
  });

  return (
    <DraftForm
      draft={draft}
      form={form}
      edit={(checked) =>
        withTranslations(
          editAssessment(assessment, () => checked),
          translations
        )
      }
      next={isListed(draft.definition.assessments, assessment) ? undefined : openQuestions}
    >
      <FormText control={control} name="title" label={t('pathwayForms.title')} />
      <FormChips
        control={control}
        name="every"
        label={t('pathwayForms.howOften')}
        hint={needsExplaining ? t(`assessmentForms.explained.${every}`) : undefined}
        options={TIMINGS.map((value) => ({ value, label: t(`assessmentForms.timings.${value}`) }))}
      />
      {every === 'never' && <FormDay name="dueDayOffset" label={t('pathwayForms.dueDay')} />}
      {(every === 'day' || every === 'week') && (
        <>
          <FormDay name="dueDayOffset" label={t('pathwayForms.firstDay')} />
          <FormDay name="lastDay" label={t('pathwayForms.lastDay')} />
        </>
      )}
      {every === 'timePoints' && <TimePointFields />}
      {every !== 'anyTime' && (
        <FormText
          control={control}
          name="reassurance"
          label={t('assessmentForms.reassurance')}
          hint={t('assessmentForms.reassuranceHint')}
          multiline
        />
      )}
      <StageField draft={draft} />
      <OnlyForField definition={draft.definition} />
    </DraftForm>
  );
}
