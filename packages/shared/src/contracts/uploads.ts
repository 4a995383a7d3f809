import { z } from 'zod';
import { idSchema } from './fields';

/** As the phones' own file managers count it. */
export const MEGABYTE = 1_000_000;

export const VIDEO_LIMIT_MEGABYTES = 100;
export const PICTURE_LIMIT_MEGABYTES = 15;

/** An upload is the file's own bytes, as the whole body of a request. */
export const UPLOAD_CONTENT_TYPE = 'application/octet-stream';

/** Served at `/videos/<fileName>` or `/pictures/<fileName>`. A new upload gets a new name. */
export const mediaFileSchema = z.object({
  fileName: z
    .string()
    .max(100)
    .regex(/^[\w-]+\.\w+$/),
  bytes: z.int(),
});
export type MediaFile = z.infer<typeof mediaFileSchema>;

export const uploadedVideoSchema = mediaFileSchema.extend({ mediaId: idSchema });
export type UploadedVideo = z.infer<typeof uploadedVideoSchema>;

/** The width and height are in pixels. */
export const uploadedPictureSchema = mediaFileSchema.extend({
  mediaId: idSchema,
  width: z.int32().positive(),
  height: z.int32().positive(),
});
export type UploadedPicture = z.infer<typeof uploadedPictureSchema>;
