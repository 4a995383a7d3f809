import {
  reachSchema,
  type BroadcastRequest,
  type Reach,
} from '@mendalong/shared/contracts/broadcasts';
import type { DashboardFilter } from '@mendalong/shared/contracts/dashboard';
import {
  updateSchema,
  type Update,
  type AnswerReplyRequest,
  type SendUpdateRequest,
} from '@mendalong/shared/contracts/updates';
import type { ApiClient } from './client';
import { defineList, defineQuery, withParams } from './query';

const feed = {
  item: updateSchema,
  keyOf: (update: Update): string => update.id,
  url: (enrolmentId: string): string => `/enrolments/${enrolmentId}/updates`,
};

export const memberUpdatesQuery = defineList({ ...feed, keepOffline: true });

export const staffUpdatesQuery = defineList(feed);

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

export const reachQuery = defineQuery({
  schema: reachSchema,
  url: (filter: DashboardFilter) => withParams('/broadcasts/reach', filter),
});

export function sendBroadcast(api: ApiClient, request: BroadcastRequest): Promise<Reach> {
  return api.post('/broadcasts', request, reachSchema);
}
