import { z } from 'zod';
import { instantSchema } from './fields';

export const alertEventSchema = z.object({
  /**
   * `recovered` closes an adherence alert that nobody had acknowledged. `noted` adds a note and changes
   * nothing else. `called` is the patient's or a carer's "I have called".
   */
  kind: z.enum(['acknowledged', 'reopened', 'resolved', 'recovered', 'noted', 'called']),
  /** Null where no person did it, or that person has been purged. */
  name: z.string().nullable(),
  at: instantSchema,
  note: z.string().nullable(),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;
