import { taskKeyText } from '@mendalong/shared/contracts/taskKey';
import type { Task } from '@mendalong/shared/contracts/tasks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { useTask } from '#features/tasks/useTask.ts';
import { useTaskStatus } from '#features/tasks/useTaskStatus.ts';
import { useCurrentDay } from '#store/day/useCurrentDay.ts';
import { useCanMakeEntries } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';

/** Today's tasks that use this video. There may be none, or a morning and an evening one. */
export function ExerciseTasks({ itemId }: { itemId: string }): ReactNode {
  const { day, askedAt } = useCurrentDay();
  return day?.tasks
    .filter(({ content }) => content?.id === itemId)
    .map((task) => <ExerciseTask key={taskKeyText(task)} task={task} askedAt={askedAt} />);
}

function ExerciseTask(props: { task: Task; askedAt: number }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const canComplete = useCanMakeEntries();
  const { task, settle } = useTask(props.task, props.askedAt);
  const { icon, tone, label } = useTaskStatus(task);
  const markDone = useAction(async () => showToast(await settle({ state: 'done', note: '' })));

  return (
    <Card>
      <Row
        icon={icon}
        tone={tone}
        title={t('video.today', { title: task.title })}
        caption={label}
      />
      {canComplete && task.state !== 'done' && (
        <ActionButton icon="checkmark" label={t('video.markDone')} action={markDone} />
      )}
    </Card>
  );
}
