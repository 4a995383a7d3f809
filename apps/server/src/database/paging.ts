import { PAGE_SIZE, type Page } from '@mendalong/shared/contracts/paging';

/** One row more than a page shows whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

export function toPage<Item>(rows: Item[], offset: number): Page<Item> {
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}
