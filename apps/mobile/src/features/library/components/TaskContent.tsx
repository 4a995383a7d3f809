import type { ReactElement } from 'react';
import { useLibrary } from '../useLibrary';
import { LibraryRow } from './LibraryRow';
import { VideoCard } from './VideoCard';

/** A task's video, or the way to its article. Nothing while the item is not on this phone. */
export function TaskContent({ itemId }: { itemId: string }): ReactElement | null {
  const item = useLibrary().data?.find(({ id }) => id === itemId);
  if (!item) return null;
  return item.video ? <VideoCard item={item} video={item.video} /> : <LibraryRow item={item} />;
}
