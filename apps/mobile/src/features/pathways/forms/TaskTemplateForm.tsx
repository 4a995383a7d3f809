import { zodResolver } from '@hookform/resolvers/zod';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import { problem } from '@mendalong/shared/contracts/fields';
import {
  taskKindSchema,
  taskTemplateSchema,
  type TaskTemplate,
} from '@mendalong/shared/contracts/pathways';
import { taskKindOf } from '@mendalong/shared/rules/taskNotes';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Chips } from '#components/ui/Chips.tsx';
import { Field } from '#components/ui/Field.tsx';
import { FormChips, FormSelect, FormSwitch, FormText } from '#components/ui/formFields.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { isListed, removeItem, saveItem } from '../edits';
import { FormDay } from './DayField';
import { DraftForm } from './DraftForm';
import { StageField } from './StageField';
import { suggestedLastDay, toTypedDay, typedDaySchema } from './typedValues';

const NO_CONTENT = 'none';

const typedTaskSchema = taskTemplateSchema
  .extend({
    contentItemId: z.string().transform((id) => (id === NO_CONTENT ? null : id)),
    dayFrom: typedDaySchema,
    dayTo: typedDaySchema,
  })
  .refine(({ dayFrom, dayTo }) => dayTo >= dayFrom, {
    path: ['dayTo'],
    ...problem('lastDayBeforeFirst'),
  });

type Props = StaticScreenProps<{ draft: Draft; task: TaskTemplate }>;

export function TaskTemplateForm({ route }: Props): ReactElement {
  const { draft, task } = route.params;
  const { contentItems, taskTemplates } = draft.definition;
  const { t } = useTranslation();
  const isSaved = isListed(taskTemplates, task);
  const form = useForm({
    resolver: zodResolver(typedTaskSchema),
    defaultValues: {
      ...task,
      contentItemId: contentItems.find(({ id }) => id === task.contentItemId)?.id ?? NO_CONTENT,
      dayFrom: toTypedDay(task.dayFrom),
      dayTo: isSaved ? toTypedDay(task.dayTo) : suggestedLastDay(task.dayFrom, task.dayTo),
    },
  });
  const { control } = form;
  const [frequency, kind, keepsDates] = useWatch({
    control,
    name: ['frequency', 'kind', 'keepsDates'],
  });

  return (
    <DraftForm
      draft={draft}
      itemId={task.id}
      form={form}
      edit={(checked) => saveItem('taskTemplates', checked)}
      removal={isSaved && { kind: 'task', edit: removeItem('taskTemplates', task.id) }}
    >
      <FormText control={control} name="title" label={t('pathwayForms.title')} />
      {/* Until a kind is picked, the chips show the one that follows from "Keeps its dates". */}
      <Field label={t('pathwayForms.taskKind')} hint={t('pathwayForms.taskKindHint')}>
        <Chips
          label={t('pathwayForms.taskKind')}
          options={taskKindSchema.options.map((value) => ({
            value,
            label: t(`pathwayForms.taskKinds.${value}`),
          }))}
          value={taskKindOf({ kind, keepsDates })}
          onChange={(picked) => form.setValue('kind', picked, { shouldDirty: true })}
        />
      </Field>
      <FormText
        control={control}
        name="instructions"
        label={t('pathwayForms.instructions')}
        multiline
      />
      <FormSelect
        control={control}
        name="contentItemId"
        label={t('pathwayForms.linkedContent')}
        options={[
          { value: NO_CONTENT, label: t('pathwayForms.noLinkedContent') },
          ...contentItems.map(({ id, title }) => ({ value: id, label: title })),
        ]}
      />
      <FormChips
        control={control}
        name="frequency"
        label={t('pathwayForms.howOften')}
        options={taskTemplateSchema.shape.frequency.options.map((value) => ({
          value,
          label: t(`pathwayForms.frequencies.${value}`),
        }))}
      />
      {frequency === 'once' && <Notice tone="neutral" message={t('pathwayForms.onceExplained')} />}
      <FormDay name="dayFrom" label={t('pathwayForms.firstDay')} />
      <FormDay name="dayTo" label={t('pathwayForms.lastDay')} />
      <FormSwitch
        control={control}
        name="keepsDates"
        title={t('pathwayForms.keepsDates')}
        caption={t('pathwayForms.keepsDatesHint')}
      />
      <StageField draft={draft} />
    </DraftForm>
  );
}
