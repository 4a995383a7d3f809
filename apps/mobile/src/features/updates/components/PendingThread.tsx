import type { Update } from '@mendalong/shared/contracts/updates';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { PendingScreen } from '#components/ui/Screen.tsx';
import type { PagedData } from '#store/usePagedData.ts';

/** Waits for an update that the loaded pages lack. An old notification may name one far down. */
export function PendingThread({ feed }: { feed: PagedData<Update> }): ReactElement {
  const loadMore = useEffectEvent(() => void feed.loadMore?.());
  useEffect(() => loadMore(), [feed.data]);
  return <PendingScreen source={feed} />;
}
