import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Query } from '#services/api/query.ts';
import type { Asker } from './cache';
import { describeFailure } from './describeFailure';
import { useAppLock, useCache, useStores } from './hooks';

export interface ServerData<Data> {
  data: Data | undefined;
  /** When `data` was asked for. Zero while there is none. */
  askedAt: number;
  /** Why the last refresh failed. */
  failure: string | undefined;
  refresh: (asker?: Asker) => Promise<void>;
}

/** Shows what is kept at once, and fetches afresh whenever the screen comes into view. */
export function useServerData<Data>(query: Query<Data>): ServerData<Data> {
  const kept = useKeptData(query);
  useRefreshInView(kept.refresh);
  return kept;
}

/** Reads what is kept, and leaves the fetching to another part of the app. */
export function useKeptData<Data>({ url, keepOffline, read }: Query<Data>): ServerData<Data> {
  const { t } = useTranslation();
  const copy = useCache((cache) => cache.copies[url]);
  const failure = useCache((cache) => cache.failures[url]);
  const refreshQuery = useCache((cache) => cache.refresh);
  const refresh = useCallback(
    (asker?: Asker) => refreshQuery({ url, keepOffline, read }, asker),
    [refreshQuery, url, keepOffline, read]
  );
  return {
    data: copy && read(copy.reply),
    askedAt: copy?.askedAt ?? 0,
    failure: failure === undefined ? undefined : describeFailure(failure, t),
    refresh,
  };
}

/**
 * Refreshes for the person when they open the screen or return to it, and for the app when the
 * cache is marked stale: on a live signal, on reconnecting, or after an action. Nobody sees a locked
 * screen, so it waits to be unlocked.
 */
export function useRefreshInView(refresh: (asker: Asker) => Promise<unknown>): void {
  const { appLock, cache, device } = useStores();
  const isLocked = useAppLock((lock) => lock.isLocked);
  useFocusEffect(
    useCallback(() => {
      if (isLocked) return undefined;
      void refresh('person');
      const undoings = [
        device.system.onReturnToApp(() => {
          // This very return may have locked the app.
          if (!appLock.getState().isLocked) void refresh('person');
        }),
        cache.subscribe((state, before) => {
          if (state.staleness !== before.staleness) void refresh('app');
        }),
      ];
      return () => undoings.forEach((undo) => undo());
    }, [appLock, cache, device, isLocked, refresh])
  );
}
