import { isSameTask, keyOfTask } from '@mendalong/shared/contracts/taskKey';
import type { Task, TaskChange, TaskOutcome } from '@mendalong/shared/contracts/tasks';
import { readingAskedBy } from '@mendalong/shared/rules/readingTasks';
import { useTranslation } from 'react-i18next';
import { tasksAfter } from '#store/day/dayProgress.ts';
import { useRecordsOn } from '#store/day/useRecordsOn.ts';
import { useProfile, useSpace, useStores } from '#store/hooks.ts';
import { useTaskName, wordsFor } from './taskWords';

/** Each change resolves once it is on disk, with a sentence that says what was saved. */
interface TaskChanges {
  settle: (task: Task, outcome: TaskOutcome) => Promise<string>;
  addNote: (task: Task, note: string) => Promise<string>;
}

/**
 * The tasks with this phone's changes laid over them. `ofDay` is all of their day's tasks, since
 * another of them may be the one that a reading completes.
 */
export function useLiveTasks(fromServer: Task[], askedAt: number, ofDay: Task[] = []): Task[] {
  const { user } = useProfile();
  const rivals = ofDay.filter(
    (other) => readingAskedBy(other) && !fromServer.some((task) => isSameTask(task, other))
  );
  const tasks = [...fromServer, ...rivals];
  return tasksAfter(tasks, useRecordsOn(tasks, askedAt), user).slice(0, fromServer.length);
}

export function useLiveTask(fromServer: Task, askedAt: number, ofDay: Task[]): Task {
  const [task = fromServer] = useLiveTasks([fromServer], askedAt, ofDay);
  return task;
}

/** Every tick, skip, undo and note is made here. */
export function useTaskChanges(): TaskChanges {
  const { t } = useTranslation();
  const { device, outbox } = useStores();
  const { enrolmentId } = useSpace();
  const nameOf = useTaskName();

  function targetOf(task: Task): Omit<TaskChange, 'clientId' | 'changedAt'> {
    return { enrolmentId, ...keyOfTask(task), versionId: task.versionId, revision: task.revision };
  }

  return {
    async settle(task, outcome) {
      const title = t(`${wordsFor(task)}.saved.${outcome.state}`, { title: nameOf(task) });
      const draft = { kind: 'task', ...targetOf(task), ...outcome } as const;
      await outbox.getState().add({ title, draft });
      if (outcome.state === 'done') device.haptics.tap();
      return title;
    },

    async addNote(task, note) {
      const title = t('task.saved.note', { title: nameOf(task) });
      await outbox.getState().add({ title, draft: { kind: 'task_note', ...targetOf(task), note } });
      return title;
    },
  };
}
