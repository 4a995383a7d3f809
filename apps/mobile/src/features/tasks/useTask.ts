import { isSameTask, keyOfTask } from '@mendalong/shared/contracts/taskKey';
import type { Task, TaskOutcome } from '@mendalong/shared/contracts/tasks';
import { withRecord } from '@mendalong/shared/rules/taskNotes';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useOutbox, useProfile, useSpace, useStores } from '#store/hooks.ts';
import { recordsMissingFromCopy } from '#store/useOwnRecords.ts';

/** Each change resolves once it is on disk, with a sentence that says what was saved. */
interface LiveTask {
  /** With this phone's changes laid over it. */
  task: Task;
  settle: (outcome: TaskOutcome) => Promise<string>;
  addNote: (note: string) => Promise<string>;
}

export function useTask(fromServer: Task, askedAt: number): LiveTask {
  const { t } = useTranslation();
  const { device, outbox } = useStores();
  const { user } = useProfile();
  const { enrolmentId } = useSpace();
  const records = useOutbox(
    useShallow(({ entries }) =>
      recordsMissingFromCopy(entries, enrolmentId, askedAt)
        .filter((record) => record.kind === 'task' || record.kind === 'task_note')
        .filter((record) => isSameTask(fromServer, record))
    )
  );
  const { versionId, revision } = fromServer;
  const target = { enrolmentId, ...keyOfTask(fromServer), versionId, revision };

  return {
    task: records.reduce((task, record) => withRecord(task, record, user), fromServer),

    async settle(outcome) {
      const title = t(`task.saved.${outcome.state}`, { title: fromServer.title });
      await outbox.getState().add({ title, draft: { kind: 'task', ...target, ...outcome } });
      if (outcome.state === 'done') device.haptics.tap();
      return title;
    },

    async addNote(note) {
      const title = t('task.saved.note', { title: fromServer.title });
      await outbox.getState().add({ title, draft: { kind: 'task_note', ...target, note } });
      return title;
    },
  };
}
