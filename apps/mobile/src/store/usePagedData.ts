import type { Page } from '@mendalong/shared/contracts/paging';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { withParams, type Query } from '../services/api/query';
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

  // Every loaded page is fetched again, so that the list does not jump back to its top. They go one
  // at a time, or a long list would hold up every other request and the screen with them.
  const refresh = useCallback(async () => {
    const earlierPages = keptPages(cache.getState(), query).slice(0, -1);
    const offsets = [0, ...earlierPages.flatMap((page) => page.nextOffset ?? [])];
    const { staleness } = cache.getState();
    for (const offset of offsets) {
      const page = pageAt(query, offset);
      await cache.getState().refresh(page);
      const isOvertaken = cache.getState().staleness !== staleness;
      if (isOvertaken || cache.getState().failures[page.url] !== undefined) return;
    }
  }, [cache, query]);
  useRefreshInView(refresh);

  // A list asks for its next page only once, and a live refresh drops any reply that is on its way.
  async function loadPage(offset: number): Promise<void> {
    const { staleness } = cache.getState();
    await cache.getState().refresh(pageAt(query, offset));
    if (cache.getState().staleness !== staleness) await loadPage(offset);
  }

  return {
    data: useMemo(
      () => (pages.length === 0 ? undefined : pages.flatMap((page) => page.items)),
      [pages]
    ),
    failure: failure === undefined ? undefined : describeFailure(failure, t),
    refresh,
    loadMore: nextOffset === null ? undefined : () => loadPage(nextOffset),
  };
}

export function pageAt<Item>(query: Query<Page<Item>>, offset: number): Query<Page<Item>> {
  return { ...query, url: withParams(query.url, { offset }) };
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
