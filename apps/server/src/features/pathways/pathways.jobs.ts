import { z } from 'zod';
import type { Job } from '#jobs/job';

/** Replans the patients of a pathway that has just been published. */
export const spreadVersionJob: Job<object> = {
  name: 'spread_version',
  payload: z.object({}),
  maxAttempts: 1,
};
