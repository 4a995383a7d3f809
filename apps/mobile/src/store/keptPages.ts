import type { Page } from '@mendalong/shared/contracts/paging';
import { pageAt, type ListQuery } from '#services/api/query.ts';
import type { Cache, Copy } from './cache';

/** The copies of a list's pages, from the first for as far as they are kept. */
export function keptPages<Item>({ copies }: Cache, list: ListQuery<Item>): Copy[] {
  const pages: Copy[] = [];
  let hasNext = true;
  while (hasNext) {
    const copy = copies[pageAt(list, pages.length).url];
    const page: Page<Item> | undefined = copy && list.read(copy.reply);
    if (!copy || !page) break;
    pages.push(copy);
    hasNext = page.nextOffset !== null;
  }
  return pages;
}

/** A row that moved between two fetches is on two pages. Only the fresher page shows it. */
export function rowsOf<Item>(pages: Copy[], { read, keyOf }: ListQuery<Item>): Item[] {
  const itemsOf = (page: Copy): Item[] => read(page.reply)?.items ?? [];
  const oldestFirst = [...pages].sort((one, other) => one.askedAt - other.askedAt);
  const freshest = new Map(oldestFirst.flatMap(itemsOf).map((item) => [keyOf(item), item]));
  return pages.flatMap(itemsOf).filter((item) => freshest.get(keyOf(item)) === item);
}
