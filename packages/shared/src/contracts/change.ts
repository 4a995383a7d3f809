import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

/** What every record in the outbox carries. */
export const changeSchema = z.object({
  /** Names this one change. The server drops a second arrival of it. */
  clientId: idSchema,
  enrolmentId: idSchema,
  /** By the phone's own clock. The server corrects it. */
  changedAt: instantSchema,
  /** The server's time in the last reply that the phone had received before the change. */
  lastHeardAt: instantSchema.optional(),
});
export type Change = z.infer<typeof changeSchema>;
