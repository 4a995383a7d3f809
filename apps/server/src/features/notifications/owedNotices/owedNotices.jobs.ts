import { z } from 'zod';
import type { Job } from '#jobs/job';

/** A sender's failure is noted on the notice, so these attempts are for a database that is away. */
export const sendOwedNoticeJob: Job<{ noticeId: string }> = {
  name: 'send_owed_notice',
  payload: z.object({ noticeId: z.uuid() }),
  maxAttempts: 25,
};
