import type { Update } from '@mendalong/shared/contracts/updates';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { PendingScreen } from '#components/ui/Screen.tsx';
import type { PagedData } from '#store/usePagedData.ts';

/** Loads more pages until the update is found, since an old notification may open an old one. */
export function PendingThread({ feed }: { feed: PagedData<Update> }): ReactElement {
  const loadMore = useEffectEvent(() => void feed.loadMore?.());
  useEffect(() => loadMore(), [feed.data]);
  return <PendingScreen source={feed} />;
}
