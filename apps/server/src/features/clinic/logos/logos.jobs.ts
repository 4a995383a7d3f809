import { z } from 'zod';
import type { Job } from '#jobs/job';

/** A migration queues this for each logo that was stored with its metadata. */
export const redrawLogoJob: Job<{ providerId: string }> = {
  name: 'redraw_logo',
  payload: z.object({ providerId: z.uuid() }),
  maxAttempts: 25,
};
