import { z } from 'zod';

export const errorReplySchema = z.object({
  /** For programs: stable, and the same in every language. */
  code: z.string(),
  /** For people: a sentence in the language of the request. */
  reason: z.string(),
  /** More for people, to follow the reason. */
  detail: z.string().optional(),
  fields: z.array(z.object({ path: z.string(), reason: z.string() })).optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
