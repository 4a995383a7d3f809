import { z } from 'zod';
import type { Job } from '../../jobs/job';

export const pushAlertJob: Job<{ alertId: string }> = {
  name: 'push_alert',
  payload: z.object({ alertId: z.uuid() }),
  maxAttempts: 5,
};
