import { z } from 'zod';
import type { Job } from '#jobs/job';
import { circleNewsSchema, type CircleNews } from './departures.messages';

export interface CircleNotice {
  userId: string;
  news: CircleNews;
  /** The person whom the message names. */
  aboutId: string;
  /** Their episode, where that person is a patient. */
  enrolmentId?: string;
}

export const sendCircleNoticeJob: Job<CircleNotice> = {
  name: 'send_circle_notice',
  payload: z.object({
    userId: z.uuid(),
    news: circleNewsSchema,
    aboutId: z.uuid(),
    enrolmentId: z.uuid().optional(),
  }),
  maxAttempts: 10,
};
