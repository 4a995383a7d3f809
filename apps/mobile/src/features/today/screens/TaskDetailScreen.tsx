import { isSameTask, type TaskKey } from '@mendalong/shared/contracts/taskKey';
import type { Task } from '@mendalong/shared/contracts/tasks';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoneScreen } from '#components/ui/GoneScreen.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { TaskContent } from '#features/library/components/TaskContent.tsx';
import { ExerciseSteps } from '#features/tasks/components/ExerciseSteps.tsx';
import { TaskForm } from '#features/tasks/components/TaskForm.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useCurrentDay } from '#store/day/useCurrentDay.ts';
import { useCanMakeEntries } from '#store/hooks.ts';

type Props = StaticScreenProps<TaskKey>;

/** Left open past midnight, it moves on to the same task of the new day. */
export function TaskDetailScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const canComplete = useCanMakeEntries();
  const { day, askedAt } = useCurrentDay();
  const planned = day?.tasks.find((task) =>
    isSameTask(task, { ...route.params, dueDate: day.date })
  );
  // A note that is being typed still needs a task if this one leaves the plan.
  const [opened] = useState(planned);
  if (!opened) return <GoneScreen />;

  const task = planned ?? opened;
  return (
    <TaskForm task={task} askedAt={askedAt} isPlanned={planned !== undefined}>
      <Instructions task={task} isPlanned={planned !== undefined} />
      {!planned && (
        <Notice tone="warning" message={t(day ? 'task.notPlanned' : 'today.notDownloaded')} />
      )}
      {task.dueDate !== opened.dueDate && <Notice tone="info" message={t('task.newDay')} />}
      {planned?.state === 'due' && !canComplete && (
        <Notice tone="info" message={t('task.readOnly')} />
      )}
    </TaskForm>
  );
}

/** A task that has left the plan, such as a medicine that was stopped, must not say what to do. */
function Instructions({ task, isPlanned }: { task: Task; isPlanned: boolean }): ReactElement {
  const format = useFormat();
  const { dueDate, title, instructions } = task;
  const content = isPlanned ? task.content : null;
  return (
    <>
      <Stack $gap="xxs">
        <Text variant="small" ink="secondary">
          {format.weekday(dueDate)}
        </Text>
        <Text variant="title">{title}</Text>
        {isPlanned && instructions !== '' && <Text>{instructions}</Text>}
      </Stack>
      {content && <TaskContent itemId={content.id} />}
      {content && <ExerciseSteps steps={content.steps} repetitions={content.repetitions} />}
    </>
  );
}
