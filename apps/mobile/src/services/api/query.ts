import { PAGE_SIZE, pageSchema, type Page } from '@mendalong/shared/contracts/paging';
import { shapeOf } from '@mendalong/shared/contracts/stored';
import axios from 'axios';
import type { z } from 'zod';

/** Something that the app reads from the server and keeps. Its address is its key in the cache. */
export interface Query<Data> {
  url: string;
  /** Where to fetch it, if that is not the address under which it is kept. */
  fetchFrom?: string;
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
    if (!parsed.has(reply)) parsed.set(reply, readReply(schema, reply));
    return parsed.get(reply);
  };
  return (...args) => ({ url: url(...args), keepOffline, read });
}

/** Only its shape has to fit, because a reply may hold what was stored under an earlier limit. */
function readReply<Data>(schema: z.ZodType<Data>, reply: object): Data | undefined {
  return schema.safeParse(reply).data ?? shapeOf(schema).safeParse(reply).data;
}

export interface ListQuery<Item> extends Query<Page<Item>> {
  /** Identifies a row, so that one which arrives on two pages is shown once. */
  keyOf: (item: Item) => string | number;
}

interface ListDefinition<Item, Args extends unknown[]> {
  item: z.ZodType<Item>;
  keyOf: ListQuery<Item>['keyOf'];
  url: (...args: Args) => string;
  keepOffline?: boolean;
}

export function defineList<Item, Args extends unknown[]>({
  item,
  keyOf,
  ...definition
}: ListDefinition<Item, Args>): (...args: Args) => ListQuery<Item> {
  const query = defineQuery({ ...definition, schema: pageSchema(item) });
  return (...args) => ({ ...query(...args), keyOf });
}

export function withParams(url: string, params: object): string {
  return axios.getUri({ url, params });
}

/**
 * `offset` comes from the page before, and may change as the list grows. A page is kept by its
 * place in the list, so that it stays on screen until it is replaced.
 */
export function pageAt<Item>(
  list: Query<Page<Item>>,
  place: number,
  offset = 0
): Query<Page<Item>> {
  return {
    ...list,
    url: withParams(list.url, { offset: place * PAGE_SIZE }),
    fetchFrom: withParams(list.url, { offset }),
  };
}
