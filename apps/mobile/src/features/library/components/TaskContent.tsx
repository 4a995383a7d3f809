import type { ReactElement } from 'react';
import { useLibrary } from '../useLibrary';
import { LibraryRow } from './LibraryRow';
import { VideoCard } from './VideoCard';

/** A task's video, or a link to its article. Empty until the item is in the phone's library. */
export function TaskContent({ itemId }: { itemId: string }): ReactElement | null {
  const item = useLibrary().data?.find(({ id }) => id === itemId);
  if (!item) return null;
  return item.video ? <VideoCard item={item} video={item.video} /> : <LibraryRow item={item} />;
}
