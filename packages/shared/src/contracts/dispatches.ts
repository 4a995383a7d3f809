import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

const dispatchStepSchema = z.object({
  outcome: z.enum(['push_sent', 'push_shown', 'push_failed', 'sms', 'email', 'fallback_failed']),
  at: instantSchema,
});
export type DispatchStep = z.infer<typeof dispatchStepSchema>;

/** A dispatch tells one person of one high alert. */
export const dispatchSchema = z.object({
  id: idSchema,
  /** Null once that member of staff has been purged. */
  name: z.string().nullable(),
  reason: z.enum(['assigned', 'cover', 'on_call', 'stand_in', 'escalation', 'test']),
  /** Counts this person's dispatches from 1. An alert lists only their first and their latest. */
  attempt: z.int().min(1),
  /** How the push went, and the SMS and e-mail if they were needed. Oldest first. */
  steps: z.array(dispatchStepSchema),
});
export type Dispatch = z.infer<typeof dispatchSchema>;
export type DispatchReason = Dispatch['reason'];
