import { z } from 'zod';
import type { Job } from '#jobs/job';

/** A migration queues this for each video that was uploaded before lengths were stored. */
export const measureVideoJob: Job<{ mediaId: string }> = {
  name: 'measure_video',
  payload: z.object({ mediaId: z.uuid() }),
  maxAttempts: 25,
};
