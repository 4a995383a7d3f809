import type { Task, TaskOutcome } from '@mendalong/shared/contracts/tasks';
import { useTranslation } from 'react-i18next';
import { useOutbox, useProfile, useSpace, useStores } from '../../store/hooks';
import { ownRecords } from '../../store/useOwnRecords';
import { latestRecordFor } from './latestRecordFor';

interface LiveTask {
  /** With this phone's latest change laid over it. */
  task: Task;
  /** Resolves, with a sentence that says what was saved, once the change is on disk. */
  settle: (outcome: TaskOutcome) => Promise<string>;
}

export function useTask(fromServer: Task, askedAt: number): LiveTask {
  const { t } = useTranslation();
  const { device, outbox } = useStores();
  const { user } = useProfile();
  const { enrolmentId } = useSpace();
  const record = useOutbox(({ entries }) =>
    latestRecordFor(fromServer, ownRecords(entries, 'task', enrolmentId, askedAt))
  );

  async function settle(outcome: TaskOutcome): Promise<string> {
    const { templateId, versionId, dueDate } = fromServer;
    const title = t(`task.saved.${outcome.state}`, { title: fromServer.title });
    await outbox.getState().add({
      title,
      draft: { kind: 'task', enrolmentId, templateId, versionId, dueDate, ...outcome },
    });
    if (outcome.state === 'done') device.haptics.tap();
    return title;
  }

  if (!record) return { task: fromServer, settle };
  const isSettled = record.state !== 'due';
  return {
    task: {
      ...fromServer,
      state: record.state,
      note: record.note,
      completedBy: isSettled ? user : null,
      completedAt: isSettled ? record.changedAt : null,
    },
    settle,
  };
}
