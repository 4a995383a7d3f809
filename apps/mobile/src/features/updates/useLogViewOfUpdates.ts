import { useCallback } from 'react';
import { pageAt } from '#services/api/query.ts';
import { memberUpdatesQuery } from '#services/api/updates.ts';
import { keptData, type Asker, type CacheStore } from '#store/cache.ts';
import { useSpace, useStores } from '#store/hooks.ts';
import { useRefreshInView } from '#store/useServerData.ts';

/** Showing the offline copy makes no request, so this makes one to audit a carer's view. */
export function useLogViewOfUpdates(): void {
  const { cache } = useStores();
  const { enrolmentId, role } = useSpace();
  useRefreshInView(
    useCallback(
      async (asker: Asker) => {
        if (role === 'carer' && asker === 'person') await logViewIfAny(cache, enrolmentId);
      },
      [cache, enrolmentId, role]
    )
  );
}

async function logViewIfAny(cache: CacheStore, enrolmentId: string): Promise<void> {
  const updates = memberUpdatesQuery(enrolmentId);
  const hasAny = (): boolean => Boolean(keptData(cache, pageAt(updates, 0))?.items.length);
  if (!hasAny()) await cache.getState().refreshPages(updates, 'app');
  if (hasAny()) await cache.getState().refreshPages(updates, 'person');
}
