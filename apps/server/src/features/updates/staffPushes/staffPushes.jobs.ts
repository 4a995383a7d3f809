import { z } from 'zod';
import type { Job } from '#jobs/job';

const staffPushSchema = z.object({
  /** A `listReply` is a reply to an update that went to a list of patients. */
  about: z.enum(['message', 'reply', 'listReply', 'photo']),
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
