import type { AsNeededTask, TaskUse } from '@mendalong/shared/contracts/asNeeded';
import { correctedTime } from '@mendalong/shared/rules/clockSkew';
import { redatedUse, withUseRecords } from '@mendalong/shared/rules/taskUses';
import { useTranslation } from 'react-i18next';
import { todayQuery } from '#services/api/today.ts';
import { useConnection, useProfile, useSpace, useStores } from '#store/hooks.ts';
import { useOwnRecords } from '#store/useOwnRecords.ts';
import { useKeptData } from '#store/useServerData.ts';
import { wordsFor } from '../taskWords';

/** Each change resolves once it is on disk. */
export interface TaskUses {
  /** Latest first, with this phone's changes laid over them. */
  uses: TaskUse[];
  /** With no time, it was used just now. */
  record: (usedAtMs?: number) => Promise<void>;
  undo: (use: TaskUse) => Promise<void>;
}

export function useTaskUses(task: AsNeededTask): TaskUses {
  const { t } = useTranslation();
  const { device, outbox } = useStores();
  const { user } = useProfile();
  const { enrolmentId } = useSpace();
  const skewMs = useConnection((connection) => connection.skewMs);
  // With no signal this may be an earlier day's Today, whose uses still count against the limits.
  const today = useKeptData(todayQuery(enrolmentId));
  const records = useOwnRecords('task_use', today.askedAt).map((record) =>
    redatedUse(record, correctedTime(record, skewMs))
  );
  const { templateId, versionId, revision } = task;
  const target = { kind: 'task_use', enrolmentId, templateId, versionId, revision } as const;

  return {
    uses: withUseRecords(today.data?.uses ?? [], records, user).filter(
      (use) => use.templateId === templateId
    ),
    async record(usedAtMs) {
      // A record's times are by the phone's own clock, which the server corrects.
      const usedAt = usedAtMs === undefined ? undefined : new Date(usedAtMs - skewMs).toISOString();
      await outbox.getState().add({
        title: t(`asNeeded.${wordsFor(task)}.entry`, { title: task.title }),
        draft: { ...target, id: device.crypto.newId(), usedAt, isUndone: false },
      });
      device.haptics.tap();
    },
    async undo({ id }) {
      await outbox.getState().add({
        title: t('asNeeded.undone', { title: task.title }),
        draft: { ...target, id, isUndone: true },
      });
    },
  };
}
