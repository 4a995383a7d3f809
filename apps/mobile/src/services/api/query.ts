import type { Page } from '@mendalong/shared/contracts/paging';
import axios from 'axios';
import type { z } from 'zod';

/** Something that the app reads from the server and keeps. Its address is its key in the cache. */
export interface Query<Data> {
  url: string;
  /** Whether a copy is also kept on disk, for use with no signal. */
  keepOffline: boolean;
  /** Undefined where a stored reply no longer fits the contract. */
  read: (reply: object) => Data | undefined;
}

interface QueryDefinition<Data, Args extends unknown[]> {
  schema: z.ZodType<Data>;
  url: (...args: Args) => string;
  keepOffline?: boolean;
}

export function defineQuery<Data, Args extends unknown[]>({
  schema,
  url,
  keepOffline = false,
}: QueryDefinition<Data, Args>): (...args: Args) => Query<Data> {
  // Each reply is parsed once, so that its rows keep their identity from render to render.
  const parsed = new WeakMap<object, Data | undefined>();
  const read = (reply: object): Data | undefined => {
    if (!parsed.has(reply)) parsed.set(reply, schema.safeParse(reply).data);
    return parsed.get(reply);
  };
  return (...args) => ({ url: url(...args), keepOffline, read });
}

export function withParams(url: string, params: object): string {
  return axios.getUri({ url, params });
}

export function pageAt<Item>(query: Query<Page<Item>>, offset: number): Query<Page<Item>> {
  return { ...query, url: withParams(query.url, { offset }) };
}
