import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

const callStepSchema = z.object({
  outcome: z.enum(['push_sent', 'push_shown', 'push_failed', 'sms', 'email', 'fallback_failed']),
  at: instantSchema,
});
export type CallStep = z.infer<typeof callStepSchema>;

/** The telling of one person about a high alert. */
export const alertCallSchema = z.object({
  id: idSchema,
  /** Null once that member of staff has been purged. */
  name: z.string().nullable(),
  reason: z.enum(['assigned', 'cover', 'stand_in', 'escalation', 'test']),
  /** Counts this person's calls from 1. An alert lists only their first and their latest. */
  attempt: z.int().min(1),
  /** How the push went, and the SMS and e-mail if they were needed. Oldest first. */
  steps: z.array(callStepSchema),
});
export type AlertCall = z.infer<typeof alertCallSchema>;
export type CallReason = AlertCall['reason'];
