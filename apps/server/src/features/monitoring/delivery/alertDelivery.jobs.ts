import { z } from 'zod';
import type { Job } from '#jobs/job';

/** Starts the pushes at once. What is due, and when to try it again, is kept in the dispatches themselves. */
export const pushAlertJob: Job<object> = {
  name: 'push_alert',
  payload: z.object({}),
  maxAttempts: 5,
};
