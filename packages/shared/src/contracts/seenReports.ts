import { z } from 'zod';
import { instantSchema } from './fields';

/** An entry that raised an alert, which staff have since acknowledged or resolved. */
const seenReportSchema = z.object({
  kind: z.enum(['answers', 'reading']),
  reportedAt: instantSchema,
  seenAt: instantSchema,
  seenByName: z.string().nullable(),
});
export type SeenReport = z.infer<typeof seenReportSchema>;

export const seenReportsSchema = z.array(seenReportSchema);
