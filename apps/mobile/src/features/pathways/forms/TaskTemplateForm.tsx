import { zodResolver } from '@hookform/resolvers/zod';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { TaskTemplate } from '@mendalong/shared/contracts/pathways';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Fold } from '#components/ui/Fold.tsx';
import { FormSelect, FormSwitch, FormText } from '#components/ui/formFields.tsx';
import { KindFields } from '#features/tasks/timing/KindFields.tsx';
import { isListed, removeItem, saveItem } from '../edits';
import { OnlyForField } from '../options/OnlyForField';
import { DraftForm } from './DraftForm';
import { ScheduleFields } from './ScheduleFields';
import { StageField } from './StageField';
import { NO_CONTENT, toTypedTask, typedTaskSchema } from './typedTask';

type Props = StaticScreenProps<{ draft: Draft; task: TaskTemplate }>;

export function TaskTemplateForm({ route }: Props): ReactElement {
  const { draft, task } = route.params;
  const { definition } = draft;
  const { t } = useTranslation();
  const isSaved = isListed(definition.taskTemplates, task);
  const form = useForm({
    resolver: zodResolver(typedTaskSchema),
    defaultValues: toTypedTask(task, definition),
  });
  const { control } = form;
  const keepsDates = useWatch({ control, name: 'keepsDates' });
  const hasProblem = draft.problems.some(({ id }) => id === task.id);

  return (
    <DraftForm
      draft={draft}
      itemId={task.id}
      form={form}
      edit={(checked) => saveItem('taskTemplates', checked)}
      removal={isSaved && { kind: 'task', edit: removeItem('taskTemplates', task.id) }}
    >
      <FormText control={control} name="title" label={t('pathwayForms.title')} />
      <KindFields keepsDates={keepsDates} />
      <FormText
        control={control}
        name="instructions"
        label={t('pathwayForms.instructions')}
        multiline
      />
      <ScheduleFields opened={task} />
      <OnlyForField definition={definition} />
      <Fold
        title={t('taskTiming.more')}
        caption={t('taskTiming.moreCaption')}
        startsOpen={hasProblem || task.keepsDates || task.contentItemId !== null}
      >
        <FormSelect
          control={control}
          name="contentItemId"
          label={t('pathwayForms.linkedContent')}
          options={[
            { value: NO_CONTENT, label: t('pathwayForms.noLinkedContent') },
            ...definition.contentItems.map(({ id, title }) => ({ value: id, label: title })),
          ]}
        />
        <FormSwitch
          control={control}
          name="keepsDates"
          title={t('pathwayForms.keepsDates')}
          caption={t('pathwayForms.keepsDatesHint')}
        />
        <StageField draft={draft} />
      </Fold>
    </DraftForm>
  );
}
