import type { Task } from '@mendalong/shared/contracts/tasks';
import { readingAskedBy } from '@mendalong/shared/rules/readingTasks';
import { groupByTemplate, nearestTime } from '@mendalong/shared/rules/taskTimes';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { useTaskName } from '#features/tasks/taskWords.ts';
import { useOfferOf } from '#features/tasks/useOfferOf.ts';
import { useLiveTasks, useTaskChanges } from '#features/tasks/useTask.ts';
import { useTaskStatus } from '#features/tasks/useTaskStatus.ts';
import { useCurrentDay } from '#store/day/useCurrentDay.ts';
import { useLastNight } from '#store/day/useLastNight.ts';
import { useCanMakeEntries, useConnection } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';

/** Today's tasks that use this video. One with several times shows the nearest that is unsettled. */
export function ExerciseTasks({ itemId }: { itemId: string }): ReactNode {
  const { day, askedAt } = useCurrentDay();
  const lastNight = useLastNight(day);
  const now = useConnection(({ lastTick }) => lastTick);
  // A reading task is completed by its number, so it is not offered for a tick here.
  const usesVideo = (task: Task): boolean => task.content?.id === itemId && !readingAskedBy(task);
  const leftOver = useLiveTasks(lastNight.tasks.filter(usesVideo), lastNight.askedAt).filter(isDue);
  const todays = useLiveTasks(day?.tasks.filter(usesVideo) ?? [], askedAt);

  return groupByTemplate([...leftOver, ...todays]).map((times) => {
    const task = nearestTime(times.filter(isDue), now) ?? nearestTime(times, now) ?? times[0];
    return <ExerciseTask key={task.templateId} task={task} isLastNight={leftOver.includes(task)} />;
  });
}

function isDue({ state }: Task): boolean {
  return state === 'due';
}

function ExerciseTask({ task, isLastNight }: { task: Task; isLastNight: boolean }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const canComplete = useCanMakeEntries();
  const name = useTaskName()(task);
  const { settle } = useTaskChanges();
  const offer = useOfferOf([task])(task);
  const { icon, tone, label } = useTaskStatus(task, offer);
  const markDone = useAction(async () =>
    showToast(await settle(task, { state: 'done', note: '' }))
  );

  return (
    <Card>
      <Row
        icon={icon}
        tone={tone}
        title={
          isLastNight ? t('taskTimes.ofLastNight', { name }) : t('video.today', { title: name })
        }
        caption={label}
      />
      {canComplete && task.state !== 'done' && offer === 'open' && (
        <ActionButton icon="checkmark" label={t('video.markDone')} action={markDone} />
      )}
    </Card>
  );
}
