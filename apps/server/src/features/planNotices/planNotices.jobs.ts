import { z } from 'zod';
import type { Job } from '../../jobs/job';

export const sendPlanNoticeJob: Job<{ enrolmentId: string; userId: string }> = {
  name: 'send_plan_notice',
  payload: z.object({ enrolmentId: z.uuid(), userId: z.uuid() }),
  maxAttempts: 12,
};
