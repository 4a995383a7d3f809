import { z } from 'zod';
import type { Job } from '#jobs/job';

export const sendAddressCodeJob: Job<{ userId: string }> = {
  name: 'send_address_code',
  payload: z.object({ userId: z.uuid() }),
  maxAttempts: 5,
};
