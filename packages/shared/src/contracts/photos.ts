import { z } from 'zod';
import { idSchema, instantSchema, problem } from './fields';

export const MOST_PHOTOS = 3;
export const PHOTO_LIMIT_MEGABYTES = 10;

/** The phone chooses the ids. The words are sent first, and each photo follows under its id. */
export const photoIdsSchema = z
  .array(idSchema)
  .max(MOST_PHOTOS)
  .refine((ids) => new Set(ids).size === ids.length, problem('itemRepeated'));

const sizeSchema = z.object({ width: z.int(), height: z.int() });

export const photoSchema = z.object({
  id: idSchema,
  /** In pixels. Null until the photo has arrived. */
  size: sizeSchema.nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

/** A photo that has arrived, with the message or reply that it came with. */
export const datedPhotoSchema = z.object({
  id: idSchema,
  size: sizeSchema,
  updateId: idSchema,
  /** Null once their account has been deleted. */
  authorName: z.string().nullable(),
  body: z.string(),
  writtenAt: instantSchema,
});
export type DatedPhoto = z.infer<typeof datedPhotoSchema>;
