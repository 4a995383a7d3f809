import { isSameTask, keyOfTask } from '@mendalong/shared/contracts/taskKey';
import type { Task, TaskChange, TaskOutcome } from '@mendalong/shared/contracts/tasks';
import { withRecord } from '@mendalong/shared/rules/taskNotes';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useOutbox, useProfile, useSpace, useStores } from '#store/hooks.ts';
import { recordsMissingFromCopy } from '#store/useOwnRecords.ts';
import { useTaskName, wordsFor } from './taskWords';

/** Each change resolves once it is on disk, with a sentence that says what was saved. */
interface TaskChanges {
  settle: (task: Task, outcome: TaskOutcome) => Promise<string>;
  addNote: (task: Task, note: string) => Promise<string>;
}

/** The tasks with this phone's changes laid over them. */
export function useLiveTasks(fromServer: Task[], askedAt: number): Task[] {
  const { user } = useProfile();
  const { enrolmentId } = useSpace();
  const records = useOutbox(
    useShallow(({ entries }) =>
      recordsMissingFromCopy(entries, enrolmentId, askedAt)
        .filter((record) => record.kind === 'task' || record.kind === 'task_note')
        .filter((record) => fromServer.some((task) => isSameTask(task, record)))
    )
  );
  return fromServer.map((stored) =>
    records
      .filter((record) => isSameTask(stored, record))
      .reduce((task, record) => withRecord(task, record, user), stored)
  );
}

export function useLiveTask(fromServer: Task, askedAt: number): Task {
  const [task = fromServer] = useLiveTasks([fromServer], askedAt);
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
