import type { Update } from '@mendalong/shared/contracts/updates';
import { pageAt } from '#services/api/query.ts';
import { memberUpdatesQuery } from '#services/api/updates.ts';
import { useSpace } from '#store/hooks.ts';
import { useKeptData } from '#store/useServerData.ts';

/** The first page of the feed, which is kept fresh as one of the phone's offline copies. */
export function useRecentUpdates(): Update[] {
  const { enrolmentId } = useSpace();
  return useKeptData(pageAt(memberUpdatesQuery(enrolmentId), 0)).data?.items ?? [];
}
