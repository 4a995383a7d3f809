import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { ApiClient } from '../services/api/client';
import type { Query } from '../services/api/query';
import type { Vault } from '../services/storage/vault';
import type { ConnectionStore } from './connection';

const PREFIX = 'cache/';
// Android cannot read back a value above 2 MB, and encrypting one adds a third to its size.
const LARGEST_STORED_BYTES = 1_400_000;

const copySchema = z.object({
  url: z.string(),
  reply: z.union([z.array(z.unknown()), z.looseObject({})]),
  /** The connection's `lastHeardAt` as the request left. Anything saved later may be missing. */
  askedAt: z.number(),
});
type Copy = z.infer<typeof copySchema>;

export interface Cache {
  /** By address. A copy stays when a refresh fails. */
  copies: Record<string, Copy>;
  failures: Record<string, unknown>;
  /** Goes up whenever everything on screen should be fetched again. */
  staleness: number;
  load: () => Promise<void>;
  /** Never rejects. Callers asking for one address at the same time share a request. */
  refresh: (query: Query<unknown>) => Promise<void>;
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
  // A request that is no longer listed here has been overtaken, and its reply is dropped.
  const requests = new Map<string, Promise<Copy>>();

  async function fetchCopy({ url, read }: Query<unknown>): Promise<Copy> {
    const askedAt = connection.getState().lastHeardAt;
    const reply = await api.get<Copy['reply']>(url);
    if (read(reply) === undefined) throw new Error('The reply does not fit its contract');
    return { url, reply, askedAt };
  }

  return createStore((set, get) => ({
    copies: {},
    failures: {},
    staleness: 0,

    async load() {
      const stored = await vault.readAll(PREFIX, copySchema);
      set({ copies: Object.fromEntries(stored.map((copy) => [copy.url, copy])) });
    },

    async refresh(query) {
      const { url } = query;
      const request = requests.get(url) ?? fetchCopy(query);
      requests.set(url, request);
      const [outcome] = await Promise.allSettled([request]);
      if (requests.get(url) !== request) return;
      requests.delete(url);

      const { copies, failures } = get();
      if (outcome.status === 'rejected') {
        const failure: unknown = outcome.reason;
        set({ failures: { ...failures, [url]: failure } });
        return;
      }
      set({
        copies: { ...copies, [url]: outcome.value },
        failures: { ...failures, [url]: undefined },
      });
      if (query.keepOffline && fitsOnDisk(outcome.value)) {
        vault.writeIfRoom([[PREFIX + url, outcome.value]]);
      }
    },

    markStale() {
      requests.clear();
      set({ staleness: get().staleness + 1 });
    },

    forgetSpace(enrolmentId) {
      // Every address inside a space names it.
      const isInside = (url: string): boolean => url.includes(enrolmentId);
      const outside = <Value>(byUrl: Record<string, Value>): Record<string, Value> =>
        Object.fromEntries(Object.entries(byUrl).filter(([url]) => !isInside(url)));

      [...requests.keys()].filter(isInside).forEach((url) => requests.delete(url));
      const { copies, failures } = get();
      set({ copies: outside(copies), failures: outside(failures) });
      const urls = Object.keys(copies).filter(isInside);
      return vault.remove(urls.map((url) => PREFIX + url));
    },

    clear() {
      requests.clear();
      set({ copies: {}, failures: {} });
      return vault.removeAll(PREFIX);
    },
  }));
}

function fitsOnDisk(copy: Copy): boolean {
  return new TextEncoder().encode(JSON.stringify(copy)).length <= LARGEST_STORED_BYTES;
}
