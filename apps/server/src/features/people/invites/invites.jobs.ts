import { z } from 'zod';
import type { Job } from '#jobs/job';

export const sendInviteJob: Job<{ inviteId: string }> = {
  name: 'send_invite',
  payload: z.object({ inviteId: z.uuid() }),
  maxAttempts: 12,
};
