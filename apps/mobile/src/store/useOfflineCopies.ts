import { useCallback } from 'react';
import { devicesQuery } from '../services/api/devices';
import { libraryQuery } from '../services/api/library';
import { progressQuery } from '../services/api/progress';
import type { Query } from '../services/api/query';
import { planQuery, todayQuery } from '../services/api/today';
import { memberUpdatesQuery } from '../services/api/updates';
import { useStores } from './hooks';
import { isMissingFromCopy, isRefused } from './outboxEntry';
import { pageAt } from './usePagedData';
import { useRefreshInView } from './useServerData';

/** What a patient or carer needs on the phone before the signal goes. */
function offlineQueries(enrolmentId: string): Query<unknown>[] {
  return [
    todayQuery(enrolmentId),
    planQuery(enrolmentId),
    progressQuery(enrolmentId),
    libraryQuery(enrolmentId),
    devicesQuery(enrolmentId),
    pageAt(memberUpdatesQuery(enrolmentId), 0),
  ];
}

/** Keeps those copies fresh, and lets a saved entry leave the outbox once all of them include it. */
export function useOfflineCopies(enrolmentId: string): void {
  const { cache, outbox } = useStores();

  const download = useCallback(async () => {
    const queries = offlineQueries(enrolmentId);
    await Promise.all(queries.map(cache.getState().refresh));

    const oldestCopy = Math.min(
      ...queries.map(({ url }) => cache.getState().copies[url]?.askedAt ?? 0)
    );
    const finished = outbox
      .getState()
      .entries.filter(({ record }) => record.enrolmentId === enrolmentId)
      .filter((entry) => !isRefused(entry) && !isMissingFromCopy(entry, oldestCopy));
    if (finished.length > 0) await outbox.getState().remove(finished);
  }, [cache, outbox, enrolmentId]);

  useRefreshInView(download);
}
