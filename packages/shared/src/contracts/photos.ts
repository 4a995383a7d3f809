import { z } from 'zod';
import { idSchema, problem } from './fields';

export const MOST_PHOTOS = 3;
export const PHOTO_LIMIT_MEGABYTES = 10;

/** The phone chooses the ids. The words are sent first, and each photo follows under its id. */
export const photoIdsSchema = z
  .array(idSchema)
  .max(MOST_PHOTOS)
  .refine((ids) => new Set(ids).size === ids.length, problem('itemRepeated'));

export const photoSchema = z.object({
  id: idSchema,
  /** In pixels. Null until the photo has arrived. */
  size: z.object({ width: z.int(), height: z.int() }).nullable(),
});
export type Photo = z.infer<typeof photoSchema>;
