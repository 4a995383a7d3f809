import type { Update } from '@mendalong/shared/contracts/updates';
import { pageAt } from '../../services/api/query';
import { memberUpdatesQuery } from '../../services/api/updates';
import { useSpace } from '../../store/hooks';
import { useKeptData } from '../../store/useServerData';

/** The first page of the feed, which is kept fresh as one of the phone's offline copies. */
export function useRecentUpdates(): Update[] {
  const { enrolmentId } = useSpace();
  return useKeptData(pageAt(memberUpdatesQuery(enrolmentId), 0)).data?.items ?? [];
}
