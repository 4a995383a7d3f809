import { zodResolver } from '@hookform/resolvers/zod';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import { stageSchema, type Stage } from '@mendalong/shared/contracts/pathways';
import { StackActions, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSwitch, FormText } from '#components/ui/formFields.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { isListed, saveItem } from '../edits';
import { saveStageWithItems } from '../stageEdits';
import { FormDay } from './DayField';
import { DraftForm } from './DraftForm';
import { toTypedDay, typedDaySchema } from './typedValues';

const typedStageSchema = stageSchema.extend({
  startDayOffset: typedDaySchema,
  movesItems: z.boolean(),
});

type Props = StaticScreenProps<{ draft: Draft; stage: Stage }>;

export function StageForm({ route }: Props): ReactElement {
  const { draft, stage } = route.params;
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(typedStageSchema),
    defaultValues: { ...stage, startDayOffset: toTypedDay(stage.startDayOffset), movesItems: true },
  });
  const isSaved = isListed(draft.definition.stages, stage);
  const openStage = StackActions.replace('PathwayStage', {
    pathwayId: draft.id,
    stageId: stage.id,
  });

  return (
    <DraftForm
      draft={draft}
      itemId={stage.id}
      form={form}
      edit={({ movesItems, ...checked }) =>
        movesItems ? saveStageWithItems(checked) : saveItem('stages', checked)
      }
      next={isSaved ? undefined : openStage}
    >
      <FormText control={form.control} name="name" label={t('pathwayForms.stageName')} />
      <FormDay name="startDayOffset" label={t('pathwayForms.firstDay')} />
      {isSaved && (
        <FormSwitch
          control={form.control}
          name="movesItems"
          title={t('pathwayForms.movesItems')}
          caption={t('pathwayForms.movesItemsHint')}
        />
      )}
      <Notice tone="neutral" message={t('pathwayForms.daysExplained')} />
    </DraftForm>
  );
}
