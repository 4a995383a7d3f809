import { zodResolver } from '@hookform/resolvers/zod';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import { measurementTypeSchema } from '@mendalong/shared/contracts/measurements';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormSelect } from '#components/ui/formFields.tsx';
import { removeItem, saveItem } from '../edits';
import { DraftForm } from '../forms/DraftForm';
import { questionCandidates, scoreCandidates } from './candidates';
import { KeyQuestionFields } from './KeyQuestionFields';
import { MEASURE_KINDS, toTypedKeyMeasure, typedKeyMeasureSchema } from './typedKeyMeasure';

type Props = StaticScreenProps<{ draft: Draft; measureId: string }>;

export function KeyMeasureForm({ route }: Props): ReactElement {
  const { draft, measureId } = route.params;
  const { definition } = draft;
  const { t } = useTranslation();
  const saved = definition.keyMeasures?.find(({ id }) => id === measureId);
  const form = useForm({
    resolver: zodResolver(typedKeyMeasureSchema(measureId, definition)),
    defaultValues: toTypedKeyMeasure(saved, definition),
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const questions = questionCandidates(definition.assessments);
  const scores = scoreCandidates(definition.assessments);
  const isOffered = { question: questions.length > 0, reading: true, score: scores.length > 0 };

  return (
    <DraftForm
      draft={draft}
      itemId={measureId}
      form={form}
      edit={(checked) => saveItem('keyMeasures', checked)}
      removal={saved && { kind: 'keyMeasure', edit: removeItem('keyMeasures', measureId) }}
    >
      <FormChips
        control={control}
        name="kind"
        label={t('keyMeasures.kind')}
        options={MEASURE_KINDS.filter((value) => isOffered[value] || value === saved?.kind).map(
          (value) => ({
            value,
            label: t(`keyMeasures.kinds.${value}`),
          })
        )}
      />
      {kind === 'question' && <KeyQuestionFields candidates={questions} />}
      {kind === 'reading' && (
        <FormSelect
          control={control}
          name="type"
          label={t('pathwayForms.reading')}
          hint={t('keyMeasures.readingHint')}
          options={measurementTypeSchema.options.map((value) => ({
            value,
            label: t(`readings.type.${value}`),
          }))}
        />
      )}
      {kind === 'score' && (
        <FormSelect
          control={control}
          name="scoreKey"
          label={t('keyMeasures.score')}
          options={scores.map(({ key, title }) => ({ value: key, label: title }))}
        />
      )}
    </DraftForm>
  );
}
