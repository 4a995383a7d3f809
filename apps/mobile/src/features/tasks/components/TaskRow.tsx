import { keyOfTask } from '@mendalong/shared/contracts/taskKey';
import type { Task } from '@mendalong/shared/contracts/tasks';
import { readingAskedBy } from '@mendalong/shared/rules/readingTasks';
import { nearestTime } from '@mendalong/shared/rules/taskTimes';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { useCanMakeEntries, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useOfferOf } from '../useOfferOf';
import { useLiveTasks, useTaskChanges } from '../useTask';
import { ReadingSheet } from './ReadingSheet';
import { TaskRowView } from './TaskRowView';

interface Props {
  /** One day's tasks of one template. */
  tasks: Task[];
  /** All of that day's tasks. */
  ofDay?: Task[];
  askedAt: number;
  isLastNight?: boolean;
  leadSlot?: number;
  /** Called before a tick, or its undoing, is saved. */
  onTick?: () => void;
}

/** Each row watches the outbox for itself, so a tick redraws no other row. */
export const TaskRow = memo(function TaskRow(props: Props): ReactElement {
  const { tasks: fromServer, ofDay, askedAt, isLastNight, leadSlot, onTick } = props;
  const navigation = useNavigation();
  const { connection } = useStores();
  const openSheet = useOpenSheet();
  const canComplete = useCanMakeEntries();
  const tasks = useLiveTasks(fromServer, askedAt, ofDay);
  const offerOf = useOfferOf(tasks);
  const { settle } = useTaskChanges();
  const toggle = useAction((task: Task) => {
    onTick?.();
    return settle(task, { state: task.state === 'done' ? 'due' : 'done', note: '' });
  });

  function open(chosen?: Task): void {
    const unsettled = tasks.filter(({ state }) => state === 'due');
    const now = connection.getState().now();
    const task = chosen ?? nearestTime(unsettled, now) ?? nearestTime(tasks, now);
    if (!task) return;
    const showDetail = (): void => navigation.navigate('TaskDetail', keyOfTask(task));
    const type = readingAskedBy(task);
    if (type && canComplete && task.state === 'due' && offerOf(task) === 'open') {
      openSheet((close) => (
        <ReadingSheet task={task} type={type} onMore={showDetail} onClose={close} />
      ));
    } else {
      showDetail();
    }
  }

  return (
    <>
      <TaskRowView
        tasks={tasks}
        offerOf={offerOf}
        isLastNight={isLastNight}
        leadSlot={leadSlot}
        onOpen={open}
        onToggle={canComplete ? toggle.run : undefined}
      />
      <FailureNotice failure={toggle.failure} />
    </>
  );
});
