import { pageSchema } from '@mendalong/shared/contracts/paging';
import {
  updateSchema,
  type AnswerReplyRequest,
  type SendUpdateRequest,
} from '@mendalong/shared/contracts/updates';
import type { ApiClient } from './client';
import { defineQuery } from './query';

const feed = {
  schema: pageSchema(updateSchema),
  url: (enrolmentId: string): string => `/enrolments/${enrolmentId}/updates`,
};

export const memberUpdatesQuery = defineQuery({ ...feed, keepOffline: true });

export const staffUpdatesQuery = defineQuery(feed);

export function sendUpdate(
  api: ApiClient,
  enrolmentId: string,
  request: SendUpdateRequest
): Promise<void> {
  return api.post(feed.url(enrolmentId), request);
}

export function answerReply(
  api: ApiClient,
  enrolmentId: string,
  replyId: string,
  request: AnswerReplyRequest
): Promise<void> {
  return api.post(`/enrolments/${enrolmentId}/replies/${replyId}/answer`, request);
}

export function markReplyAnswered(
  api: ApiClient,
  enrolmentId: string,
  replyId: string
): Promise<void> {
  return api.post(`/enrolments/${enrolmentId}/replies/${replyId}/mark-answered`);
}
