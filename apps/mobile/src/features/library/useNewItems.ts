import type { LibraryItem } from '@mendalong/shared/contracts/library';
import { unreadNewestFirst } from '@mendalong/shared/rules/library';
import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';

/** Further unread items wait in their stages, so that someone who joins late still sees those. */
const MOST_UNREAD = 4;

interface NewItems {
  newItems: LibraryItem[];
  /** Keeps an item in its place among the new ones, until the reader goes to another tab. */
  keepInPlace: (item: LibraryItem) => void;
}

export function useNewItems(items: LibraryItem[]): NewItems {
  const isOnTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Library');
  const [kept, setKept] = useState<LibraryItem[]>([]);
  if (!isOnTab && kept.length > 0) setKept([]);

  const beforeOpening = (item: LibraryItem): LibraryItem =>
    (item.isRead && kept.find(({ id }) => id === item.id)) || item;
  const newItems = unreadNewestFirst(items.map(beforeOpening))
    .slice(0, MOST_UNREAD + kept.length)
    .flatMap((ranked) => items.filter(({ id }) => id === ranked.id));

  function keepInPlace(item: LibraryItem): void {
    if (!item.isRead) setKept([...kept.filter(({ id }) => id !== item.id), item]);
  }

  return { newItems, keepInPlace };
}
