import { z } from 'zod';
import type { Job } from '#jobs/job';

/** Replans the patients of a pathway that has just been published. */
export const replanAfterPublishJob: Job<object> = {
  name: 'replan_after_publish',
  payload: z.object({}),
  maxAttempts: 1,
};
