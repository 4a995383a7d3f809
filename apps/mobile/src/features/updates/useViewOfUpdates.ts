import { useCallback } from 'react';
import { memberUpdatesQuery } from '../../services/api/updates';
import type { Asker } from '../../store/cache';
import { useSpace, useStores } from '../../store/hooks';
import { useRefreshInView } from '../../store/useServerData';

/** For a screen that shows updates from the offline copy. The fetch logs a carer's view of them. */
export function useViewOfUpdates(): void {
  const { cache } = useStores();
  const { enrolmentId, role } = useSpace();
  useRefreshInView(
    useCallback(
      async (asker: Asker) => {
        if (role !== 'carer') return;
        await cache.getState().refreshPages(memberUpdatesQuery(enrolmentId), asker);
      },
      [cache, enrolmentId, role]
    )
  );
}
