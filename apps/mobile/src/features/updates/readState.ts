import type { Update, UpdateReadRecord } from '@mendalong/shared/contracts/updates';
import { answerCount, hasUnreadUrgent, isUnread } from '@mendalong/shared/rules/threads';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { pageAt } from '#services/api/query.ts';
import { memberUpdatesQuery } from '#services/api/updates.ts';
import { useAppLock, useSpace, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useOwnRecords } from '#store/useOwnRecords.ts';
import { useKeptData } from '#store/useServerData.ts';

/** Every read mark in the outbox. Applying one that the server already has does no harm. */
function useOwnReads(): UpdateReadRecord[] {
  return useOwnRecords('update_read', 0);
}

export function useIsUnread(update: Update): boolean {
  return isUnread(update, useOwnReads());
}

/** The first page of the feed, which is kept fresh as one of the phone's offline copies. */
export function useRecentUpdates(): Update[] {
  const { enrolmentId } = useSpace();
  return useKeptData(pageAt(memberUpdatesQuery(enrolmentId), 0)).data?.items ?? [];
}

export function useUnreadUpdates(): Update[] {
  const reads = useOwnReads();
  return useRecentUpdates().filter((update) => isUnread(update, reads));
}

export function useUrgentUpdates(): Update[] {
  const reads = useOwnReads();
  return useRecentUpdates().filter((update) => hasUnreadUrgent(update, reads));
}

/** The newest unread update that is not among the urgent ones. */
export function useNextUnreadUpdate(): Update | undefined {
  const urgent = useUrgentUpdates();
  return useUnreadUpdates().find((update) => !urgent.some(({ id }) => id === update.id));
}

/**
 * Marks the update as read on opening, and again when an answer arrives, but only while it is in view.
 * A mark calls off the text and staff's call, so a thread left open in a pocket must make none.
 */
export function useMarkRead(update: Update): void {
  const { t } = useTranslation();
  const { appLock, device, outbox } = useStores();
  const isLocked = useAppLock((lock) => lock.isLocked);
  const isFocused = useIsFocused();
  const { enrolmentId } = useSpace();
  const needsMark = useIsUnread(update);
  const seenAnswers = answerCount(update);

  const mark = useAction(() =>
    outbox.getState().add({
      title: t('updates.readEntry'),
      draft: { kind: 'update_read', enrolmentId, updateId: update.id, seenAnswers },
    })
  );
  const markIfInView = useEffectEvent(() => {
    const canBeSeen = device.system.isOnScreen() && !appLock.getState().isLocked;
    if (needsMark && isFocused && canBeSeen) mark.run();
  });
  useEffect(() => {
    markIfInView();
    return device.system.onReturnToApp(() => markIfInView());
  }, [device, isFocused, isLocked, update.id, seenAnswers]);
}
