import { z } from 'zod';

/** A reply's ETag, with the version and language of the app that asked for it. */
export const replyTagSchema = z.object({
  etag: z.string(),
  appVersion: z.string(),
  language: z.string(),
});
type ReplyTag = z.infer<typeof replyTagSchema>;

export interface Tagged<Reply> {
  reply: Reply;
  /** A very large reply has none, and nor has one that app 0.1.0 stored. */
  tag?: ReplyTag;
}

/** After an update or a change of language there is none, so that each reply comes whole once. */
export function etagToSend(
  tag: ReplyTag | undefined,
  { appVersion, language }: Omit<ReplyTag, 'etag'>
): string | undefined {
  return tag?.appVersion === appVersion && tag.language === language ? tag.etag : undefined;
}
