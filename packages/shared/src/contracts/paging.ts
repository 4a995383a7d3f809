import { z } from 'zod';

export const PAGE_SIZE = 50;

export const pageQuerySchema = z.object({
  offset: z.coerce.number().int().min(0).max(1_000_000).default(0),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  /** The `offset` that asks for the next page. Null on the last one. */
  nextOffset: number | null;
}

export function pageSchema<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextOffset: z.int().nullable() });
}
