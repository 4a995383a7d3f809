import { hasAdvice } from '@mendalong/shared/rules/advice';
import { useShallow } from 'zustand/react/shallow';
import { todayQuery } from '#services/api/today.ts';
import type { Stores } from '#store/createStores.ts';
import { useOutbox, useSpace } from '#store/hooks.ts';
import { useKeptData } from '#store/useServerData.ts';
import { adviceOnEntries, type ShownAdvice } from './shownAdvice';
import { isToBeRepeated } from './useReadingsToRepeat';

/** For a screen that shows the result of entries that were just made. */
export function useAdviceOn(clientIds: string[]): ShownAdvice[] {
  const served = useKeptData(todayQuery(useSpace().enrolmentId)).data?.advice ?? [];
  const isStalled = useOutbox((outbox) => outbox.isStalled);
  const entries = useOutbox(
    useShallow((outbox) => [...outbox.departed, ...outbox.entries].filter(({ warning }) => warning))
  );
  return adviceOnEntries(served, clientIds, { entries, isStalled });
}

/**
 * Whether a new entry has advice to show, or is to be measured again. Advice with no text is shown
 * only when offline.
 */
export function hasAdviceAtOnce(stores: Stores, clientId: string): boolean {
  if (isToBeRepeated(stores, clientId)) return true;
  const { connection, outbox } = stores;
  const entry = outbox.getState().entries.find(({ record }) => record.clientId === clientId);
  if (!entry?.warning) return false;
  return entry.warning.advice.some(hasAdvice) || connection.getState().isOffline;
}
