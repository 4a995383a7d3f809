import type { Page } from '@mendalong/shared/contracts/paging';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { ApiClient } from '#services/api/client.ts';
import { pageAt, type Query } from '#services/api/query.ts';
import { replyTagSchema } from '#services/api/replyTag.ts';
import type { Vault } from '#services/storage/vault.ts';
import type { ConnectionStore } from './connection';
import { SharedFetches } from './sharedFetches';

const PREFIX = 'cache/';
// Android cannot read back a value above 2 MB, and encrypting one adds a third to its size.
const LARGEST_STORED_BYTES = 1_400_000;

const replySchema = z.union([z.array(z.unknown()), z.looseObject({})]);
const copySchema = z.object({
  url: z.string(),
  reply: replySchema,
  tag: replyTagSchema.optional(),
  /** The connection's `lastHeardAt` when the request was sent. Anything saved later may be missing. */
  askedAt: z.number(),
});
export type Copy = z.infer<typeof copySchema>;

/** Who wants a fetch: the person holding the phone, or the app by itself. */
export type Asker = 'person' | 'app';

export interface Cache {
  /** By address. A copy stays when a refresh fails. */
  copies: Record<string, Copy>;
  failures: Record<string, unknown>;
  /** Goes up whenever everything on screen should be fetched again. */
  staleness: number;
  load: () => Promise<void>;
  /** Resolves once a request made since the last `markStale` has landed or failed. Never rejects. */
  refresh: (query: Query<unknown>, asker?: Asker) => Promise<void>;
  /** The same, for each page of a list that has been asked for, so that it keeps its length. */
  refreshPages: (list: Query<Page<unknown>>, asker?: Asker) => Promise<void>;
  markStale: () => void;
  forgetSpace: (enrolmentId: string) => Promise<void>;
  clear: () => Promise<void>;
}

export type CacheStore = StoreApi<Cache>;

export function createCacheStore(
  connection: ConnectionStore,
  api: ApiClient,
  vault: Vault
): CacheStore {
  const fetches = new SharedFetches();
  // Addresses that the person has opened, and whose view the server has not yet logged.
  const opened = new Set<string>();

  async function fetchCopy({ url, fetchFrom = url, read }: Query<unknown>): Promise<Copy> {
    const askedAt = connection.getState().lastHeardAt;
    // On a pull or a return, the app and the person both ask. A short wait makes that one request.
    if (!opened.has(url)) await Promise.resolve();
    const isAutomatic = !opened.has(url);
    const kept = store.getState().copies[url];
    const held = kept && read(kept.reply) !== undefined ? kept : undefined;

    const { reply, tag } = await api.getLatest(fetchFrom, replySchema, { held, isAutomatic });
    if (!isAutomatic) opened.delete(url);
    if (read(reply) === undefined) throw new Error('The reply does not fit its contract');
    return { url, reply, tag, askedAt };
  }

  async function fetchAndKeep(query: Query<unknown>, signal: AbortSignal): Promise<void> {
    const { url } = query;
    const [outcome] = await Promise.allSettled([fetchCopy(query)]);
    if (signal.aborted) return;

    const { copies, failures } = store.getState();
    if (outcome.status === 'rejected') {
      const failure: unknown = outcome.reason;
      store.setState({ failures: { ...failures, [url]: failure } });
      return;
    }
    store.setState({
      copies: { ...copies, [url]: outcome.value },
      failures: { ...failures, [url]: undefined },
    });
    if (query.keepOffline && fitsOnDisk(outcome.value)) {
      vault.writeIfRoom([[PREFIX + url, outcome.value]]);
    }
  }

  function joinFetch(query: Query<unknown>): Promise<void> {
    return fetches.join(query.url, (signal) => fetchAndKeep(query, signal));
  }

  async function fetchFor(asker: Asker, url: string, fetch: () => Promise<void>): Promise<void> {
    if (asker === 'app') return fetch();

    opened.add(url);
    await fetch();
    const hasJoinedAutomaticFetch = opened.has(url) && store.getState().failures[url] === undefined;
    if (hasJoinedAutomaticFetch) await fetch();
  }

  // One page at a time, or a long list would hold up every other request.
  async function fetchPages(
    list: Query<Page<unknown>>,
    place: number,
    offset: number
  ): Promise<void> {
    const page = pageAt(list, place, offset);
    const formerNextOffset = keptData(store, page)?.nextOffset;
    await joinFetch(page);

    const { copies, failures } = store.getState();
    const nextOffset = keptData(store, page)?.nextOffset;
    if (!nextOffset || failures[page.url] !== undefined) return;
    const { url } = pageAt(list, place + 1);
    if (nextOffset !== formerNextOffset) fetches.markStale((name) => name === url);
    if (copies[url] || fetches.has(url)) await fetchPages(list, place + 1, nextOffset);
  }

  const store: CacheStore = createStore((set, get) => ({
    copies: {},
    failures: {},
    staleness: 0,

    async load() {
      const stored = await vault.readAll(PREFIX, copySchema);
      set({ copies: Object.fromEntries(stored.map((copy) => [copy.url, copy])) });
    },

    refresh: (query, asker = 'person') => fetchFor(asker, query.url, () => joinFetch(query)),

    refreshPages: (list, asker = 'person') =>
      fetchFor(asker, pageAt(list, 0).url, () =>
        fetches.join(`pages of ${list.url}`, () => fetchPages(list, 0, 0))
      ),

    markStale() {
      fetches.markStale(() => true);
      set({ staleness: get().staleness + 1 });
    },

    forgetSpace(enrolmentId) {
      // Every address inside a space contains its enrolment id.
      const isInside = (url: string): boolean => url.includes(enrolmentId);
      const outside = <Value>(byUrl: Record<string, Value>): Record<string, Value> =>
        Object.fromEntries(Object.entries(byUrl).filter(([url]) => !isInside(url)));

      fetches.abort(isInside);
      [...opened].filter(isInside).forEach((url) => opened.delete(url));
      const { copies, failures } = get();
      set({ copies: outside(copies), failures: outside(failures) });
      const urls = Object.keys(copies).filter(isInside);
      return vault.remove(urls.map((url) => PREFIX + url));
    },

    clear() {
      fetches.abort(() => true);
      opened.clear();
      set({ copies: {}, failures: {} });
      return vault.removeAll(PREFIX);
    },
  }));
  return store;
}

/** For code outside a screen. Undefined where no copy that fits the contract is kept. */
export function keptData<Data>(cache: CacheStore, { url, read }: Query<Data>): Data | undefined {
  const copy = cache.getState().copies[url];
  return copy && read(copy.reply);
}

function fitsOnDisk(copy: Copy): boolean {
  return new TextEncoder().encode(JSON.stringify(copy)).length <= LARGEST_STORED_BYTES;
}
