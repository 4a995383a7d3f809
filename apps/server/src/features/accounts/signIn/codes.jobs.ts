import { channelSchema } from '@mendalong/shared/contracts/invites';
import { z } from 'zod';
import type { Job } from '#jobs/job';

const codeOrderSchema = z.object({
  userId: z.uuid(),
  channel: channelSchema,
  purpose: z.enum(['sign_in', 'password_reset']),
});
export type CodeOrder = z.infer<typeof codeOrderSchema>;
export type CodePurpose = CodeOrder['purpose'];

/** Tried for half a minute only: after that the user asks again, and a late code would void the new one. */
export const sendCodeJob: Job<CodeOrder> = {
  name: 'send_code',
  payload: codeOrderSchema,
  maxAttempts: 4,
};
