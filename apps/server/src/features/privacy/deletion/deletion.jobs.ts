import { z } from 'zod';
import type { Job } from '#jobs/job';

export const sendCancellationLinkJob: Job<{ userId: string }> = {
  name: 'send_cancellation_link',
  payload: z.object({ userId: z.uuid() }),
  maxAttempts: 20,
};
