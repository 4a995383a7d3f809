import type { Page } from '@mendalong/shared/contracts/paging';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { pageAt, type Query } from '../services/api/query';
import type { Cache } from './cache';
import { describeFailure } from './describeFailure';
import { useCache, useStores } from './hooks';
import { useRefreshInView } from './useServerData';

export interface PagedData<Item> {
  /** Every page loaded so far. */
  data: Item[] | undefined;
  failure: string | undefined;
  refresh: () => Promise<void>;
  /** Undefined once the last page is in. */
  loadMore: (() => Promise<void>) | undefined;
}

export function usePagedData<Item>({ url, keepOffline, read }: Query<Page<Item>>): PagedData<Item> {
  const { t } = useTranslation();
  const { cache } = useStores();
  const query = useMemo(() => ({ url, keepOffline, read }), [url, keepOffline, read]);
  const pages = useCache(useShallow((state) => keptPages(state, query)));
  const nextOffset = pages.at(-1)?.nextOffset ?? null;
  const failure = useCache(
    ({ failures }) => failures[pageAt(query, 0).url] ?? failures[pageAt(query, nextOffset ?? 0).url]
  );

  const refresh = useCallback(() => cache.getState().refreshPages(query), [cache, query]);
  useRefreshInView(refresh);

  return {
    data: useMemo(
      () => (pages.length === 0 ? undefined : pages.flatMap((page) => page.items)),
      [pages]
    ),
    failure: failure === undefined ? undefined : describeFailure(failure, t),
    refresh,
    loadMore:
      nextOffset === null ? undefined : () => cache.getState().refresh(pageAt(query, nextOffset)),
  };
}

function keptPages<Item>({ copies }: Cache, query: Query<Page<Item>>): Page<Item>[] {
  const pages: Page<Item>[] = [];
  let offset: number | null = 0;
  while (offset !== null) {
    const reply: object | undefined = copies[pageAt(query, offset).url]?.reply;
    const page: Page<Item> | undefined = reply && query.read(reply);
    if (!page) break;
    pages.push(page);
    offset = page.nextOffset;
  }
  return pages;
}
