import { z } from 'zod';
import type { Job } from '#jobs/job';
import { noticeSchema, type Notice } from './notices.messages';

export interface AddressedNotice {
  userId: string;
  notice: Notice;
  /** Given where the notice is about a patient. */
  enrolmentId?: string;
}

export interface PatientNotice extends AddressedNotice {
  enrolmentId: string;
}

const addressedSchema = z.object({
  userId: z.uuid(),
  notice: noticeSchema,
  enrolmentId: z.uuid().optional(),
});

export const sendNoticeJob: Job<AddressedNotice> = {
  // Waiting jobs are stored under this name, and the queue has no way to rename them.
  name: 'tell_notice',
  payload: addressedSchema,
  maxAttempts: 10,
};

export const pushNoticeJob: Job<PatientNotice> = {
  name: 'push_notice',
  payload: addressedSchema.extend({ enrolmentId: z.uuid() }),
  maxAttempts: 4,
};
