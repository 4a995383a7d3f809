import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { pageAt, type ListQuery } from '#services/api/query.ts';
import type { Asker } from './cache';
import { describeFailure } from './describeFailure';
import { useCache, useStores } from './hooks';
import { keptPages, rowsOf } from './keptPages';
import { useRefreshInView } from './useServerData';

export interface PagedData<Item> {
  /** Every page loaded so far. */
  data: Item[] | undefined;
  failure: string | undefined;
  refresh: (asker?: Asker) => Promise<void>;
  /** Undefined once the last page is in. */
  loadMore: (() => Promise<void>) | undefined;
}

export function usePagedData<Item>(query: ListQuery<Item>): PagedData<Item> {
  const { url, keepOffline, read, keyOf } = query;
  const { t } = useTranslation();
  const { cache } = useStores();
  const list = useMemo(() => ({ url, keepOffline, read, keyOf }), [url, keepOffline, read, keyOf]);
  const pages = useCache(useShallow((state) => keptPages(state, list)));
  const lastPage = pages.at(-1);
  const nextOffset = lastPage && read(lastPage.reply)?.nextOffset;
  const nextPage = pageAt(list, pages.length, nextOffset ?? 0);
  const wanted = nextOffset === null ? pages : [...pages, nextPage];
  const failure = useCache(({ failures }) =>
    wanted.map((page) => failures[page.url]).find((found) => found !== undefined)
  );

  const refresh = useCallback(
    (asker?: Asker) => cache.getState().refreshPages(list, asker),
    [cache, list]
  );
  useRefreshInView(refresh);

  return {
    data: useMemo(() => (pages.length === 0 ? undefined : rowsOf(pages, list)), [pages, list]),
    failure: failure === undefined ? undefined : describeFailure(failure, t),
    refresh,
    loadMore: nextOffset ? () => cache.getState().refresh(nextPage) : undefined,
  };
}
