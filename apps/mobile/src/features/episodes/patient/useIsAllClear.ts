import { useCallback, useState } from 'react';
import type { Asker } from '#store/cache.ts';
import { useConnection } from '#store/hooks.ts';
import { useRefreshInView } from '#store/useServerData.ts';
import { isAllClear } from './allClear';
import type { PatientParts } from './usePatientParts';

/** What is kept from an earlier visit may be hours old, so green waits for this visit's replies. */
export function useIsAllClear(parts: PatientParts): boolean {
  const isOffline = useConnection((connection) => connection.isOffline);
  const [hasReplies, setHasReplies] = useState(false);
  const { refresh: refreshDetail } = parts.detail;
  const { refresh: refreshAlerts } = parts.alerts;
  const { refresh: refreshContacts } = parts.contacts;

  const awaitReplies = useCallback(
    async (asker: Asker): Promise<void> => {
      if (asker === 'app') return;
      setHasReplies(false);
      // Each joins the request that its part has just made, so nothing is fetched twice.
      await Promise.all([refreshDetail('app'), refreshAlerts('app'), refreshContacts('app')]);
      setHasReplies(true);
    },
    [refreshAlerts, refreshContacts, refreshDetail]
  );
  useRefreshInView(awaitReplies);

  return hasReplies && isAllClear(parts, isOffline);
}
