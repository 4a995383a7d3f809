import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { devicesQuery } from '#services/api/devices.ts';
import { libraryQuery } from '#services/api/library.ts';
import { progressQuery } from '#services/api/progress.ts';
import { pageAt, type Query } from '#services/api/query.ts';
import { planQuery, todayQuery } from '#services/api/today.ts';
import { memberUpdatesQuery } from '#services/api/updates.ts';
import type { CacheStore } from './cache';
import type { Stores } from './createStores';
import { useSession, useStores } from './hooks';
import { finishedEntries } from './outboxEntry';
import { useRefreshInView } from './useServerData';

/** What a patient or carer needs on the phone before the signal goes, besides the days. */
function otherQueries(enrolmentId: string): Query<unknown>[] {
  return [
    progressQuery(enrolmentId),
    libraryQuery(enrolmentId),
    devicesQuery(enrolmentId),
    pageAt(memberUpdatesQuery(enrolmentId), 0),
  ];
}

/** An entry that was saved after this time is missing from one of the space's offline copies. */
export function oldestCopyAskedAt(cache: CacheStore, enrolmentId: string): number {
  const { copies } = cache.getState();
  const queries = [todayQuery(enrolmentId), planQuery(enrolmentId), ...otherQueries(enrolmentId)];
  return Math.min(...queries.map(({ url }) => copies[url]?.askedAt ?? 0));
}

/** Downloads copies for every space, because a carer of two may switch between them with no signal. */
export function useOfflineCopies(): void {
  const stores = useStores();
  const enrolmentIds = useSession(
    useShallow(({ profile }) => profile?.spaces.map((space) => space.enrolmentId) ?? [])
  );
  useRefreshInView(
    useCallback(
      () => Promise.all(enrolmentIds.map((enrolmentId) => downloadCopies(stores, enrolmentId))),
      [stores, enrolmentIds]
    )
  );
}

/** Refreshes a space's offline copies, then removes the outbox entries that all of them include. */
export async function downloadCopies(
  { cache, outbox }: Stores,
  enrolmentId: string
): Promise<void> {
  const refresh = (query: Query<unknown>): Promise<void> => cache.getState().refresh(query, 'app');
  const today = todayQuery(enrolmentId);
  const plan = planQuery(enrolmentId);

  // The plan starts tomorrow, so a new plan with yesterday's Today would leave today out.
  async function refreshDays(): Promise<void> {
    await refresh(today);
    const { copies, failures } = cache.getState();
    if (copies[today.url] && failures[today.url] === undefined) await refresh(plan);
  }
  // A new update pushes another off the first page, and onto the next if that is kept.
  void cache.getState().refreshPages(memberUpdatesQuery(enrolmentId), 'app');
  await Promise.all([refreshDays(), ...otherQueries(enrolmentId).map(refresh)]);

  const entries = outbox
    .getState()
    .entries.filter(({ record }) => record.enrolmentId === enrolmentId);
  const finished = finishedEntries(entries, oldestCopyAskedAt(cache, enrolmentId));
  if (finished.length > 0) await outbox.getState().remove(finished);
}
