import { zodResolver } from '@hookform/resolvers/zod';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import { subscaleSchema, type Subscale } from '@mendalong/shared/contracts/questions';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormSwitch, FormText } from '#components/ui/formFields.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { ProblemNotes } from '../components/ProblemNotes';
import { editAssessment, isListed, without } from '../edits';
import { DraftForm } from '../forms/DraftForm';
import { useDependents } from '../useDependents';
import { DirectionField } from './DirectionField';
import { MemberFields } from './MemberFields';
import { ScalingFields } from './ScalingFields';
import { haveDifferentRanges } from './scoreEdits';
import { SkippingFields } from './SkippingFields';
import {
  memberQuestions,
  toTypedScale,
  typedScaleSchema,
  withScale,
  type CheckedScale,
  type TypedScale,
} from './typedScale';
import { useScoreWording } from './useScoreWording';

type Props = StaticScreenProps<{ draft: Draft; assessment: Assessment; scale: Subscale }>;

export function ScaleForm({ route }: Props): ReactElement {
  const { draft, assessment, scale } = route.params;
  const { t } = useTranslation();
  const schema = useMemo(() => typedScaleSchema(assessment, scale.id), [assessment, scale.id]);
  const [defaultValues] = useState(() => toTypedScale(assessment, scale));
  const form = useForm<TypedScale, unknown, CheckedScale>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { control } = form;
  const dependents = useDependents(draft.definition, assessment, scale.id);

  const typed = useWatch({ control });
  // Any name will do, so that the range is read back before one is typed.
  const typedSoFar = schema.safeParse({ ...typed, name: scale.id }).data;
  const wording = useScoreWording(typedSoFar ? withScale(assessment, typedSoFar) : assessment);
  const questions = memberQuestions(assessment, typed.memberIds ?? []);
  const canEvenPoints =
    haveDifferentRanges(questions) && questions.every(({ type }) => type === 'single');

  const removal = editAssessment(assessment, ({ scales = [] }) => {
    const left = without(scales, scale.id);
    return { scales: left.length > 0 ? left : undefined };
  });
  return (
    <DraftForm
      draft={draft}
      form={form}
      edit={(checked) => editAssessment(assessment, (current) => withScale(current, checked))}
      removal={
        isListed(assessment.scales ?? [], scale) && { kind: 'scale', edit: removal, dependents }
      }
    >
      <ProblemNotes
        problems={draft.problems.filter(
          ({ id, scaleId }) => id === assessment.id && scaleId === scale.id
        )}
      />
      <FormText
        control={control}
        name="name"
        label={t('scoreForms.name')}
        hint={t('scoreForms.nameHint')}
      />
      <MemberFields questionnaire={assessment} scaleId={scale.id} />
      {canEvenPoints && (
        <FormSwitch
          control={control}
          name="evensPoints"
          title={t('scoreForms.evensPoints')}
          caption={t('scoreForms.evensPointsHint')}
        />
      )}
      <FormChips
        control={control}
        name="method"
        label={t('scoreForms.method')}
        options={subscaleSchema.shape.method.options.map((value) => ({
          value,
          label: t(`scoreForms.methods.${value}`),
        }))}
      />
      <SkippingFields questionnaire={assessment} />
      <ScalingFields questionnaire={assessment} scaleId={scale.id} />
      <DirectionField />
      {typedSoFar && <Notice tone="info" message={wording.range(scale.id)} />}
    </DraftForm>
  );
}
