import { z } from 'zod';
import type { Job } from '#jobs/job';

const staffPushSchema = z.object({
  about: z.enum(['message', 'reply', 'photo']),
  enrolmentId: z.uuid(),
  updateId: z.uuid(),
  userId: z.uuid(),
});
export type StaffPush = z.infer<typeof staffPushSchema>;

export const pushToStaffJob: Job<StaffPush> = {
  name: 'push_message_to_staff',
  payload: staffPushSchema,
  maxAttempts: 5,
};
