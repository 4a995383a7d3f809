import { z } from 'zod';
import type { Job } from '#jobs/job';

const planNoticeSchema = z.object({
  enrolmentId: z.uuid(),
  userId: z.uuid(),
  topic: z.literal('appointment').optional(),
});
export type PlanNotice = z.infer<typeof planNoticeSchema>;

export const pushPlanNoticeJob: Job<PlanNotice> = {
  name: 'push_plan_notice',
  payload: planNoticeSchema,
  maxAttempts: 5,
};

export const sendPlanNoticeJob: Job<PlanNotice> = {
  name: 'send_plan_notice',
  payload: planNoticeSchema,
  // Nearly four days, which outlasts a mail server that is down for a weekend.
  maxAttempts: 25,
};
