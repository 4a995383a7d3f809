import type { z } from 'zod';
import { idSchema } from './fields';
import { videoFileSchema } from './library';

/** As the phones' own file managers count it. */
export const MEGABYTE = 1_000_000;

export const VIDEO_LIMIT_MEGABYTES = 100;

/** An upload is the file's own bytes, as the whole body of a request. */
export const UPLOAD_CONTENT_TYPE = 'application/octet-stream';

export const uploadedVideoSchema = videoFileSchema.extend({ mediaId: idSchema });
export type UploadedVideo = z.infer<typeof uploadedVideoSchema>;
