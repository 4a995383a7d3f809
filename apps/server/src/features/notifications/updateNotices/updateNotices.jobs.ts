import { z } from 'zod';
import type { Job } from '#jobs/job';

const noticeSchema = z.object({
  about: z.enum(['update', 'answer']),
  updateId: z.uuid(),
  userId: z.uuid(),
  isUrgent: z.boolean().optional(),
});
export type UpdateNotice = z.infer<typeof noticeSchema>;

/** Each reader has their own job, so that a retry sends nobody else a second push. */
export const pushUpdateNoticeJob: Job<UpdateNotice> = {
  name: 'push_update_notice',
  payload: noticeSchema,
  maxAttempts: 5,
};

const libraryAnswerSchema = z.object({ enrolmentId: z.uuid(), itemId: z.uuid() });
export type LibraryAnswer = z.infer<typeof libraryAnswerSchema>;

export const pushLibraryAnswerJob: Job<LibraryAnswer> = {
  name: 'push_library_answer',
  payload: libraryAnswerSchema,
  maxAttempts: 5,
};
