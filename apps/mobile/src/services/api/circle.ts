import {
  circleSchema,
  invitedCarerSchema,
  type CarerInviteRequest,
  type CarerRights,
  type InvitedCarer,
} from '@mendalong/shared/contracts/circle';
import type { ApiClient } from './client';
import { defineQuery } from './query';

const circleUrl = (enrolmentId: string): string => `/enrolments/${enrolmentId}/circle`;

export const circleQuery = defineQuery({ schema: circleSchema, url: circleUrl, keepOffline: true });

/** For staff, whose phones keep nothing of a patient on disk. */
export const patientCircleQuery = defineQuery({ schema: circleSchema, url: circleUrl });

export function inviteCarer(
  api: ApiClient,
  enrolmentId: string,
  request: CarerInviteRequest
): Promise<InvitedCarer> {
  return api.post(circleUrl(enrolmentId), request, invitedCarerSchema);
}

export function resendCarerInvite(
  api: ApiClient,
  enrolmentId: string,
  memberId: string
): Promise<void> {
  return api.post(`${circleUrl(enrolmentId)}/${memberId}/invite`);
}

export function setCarerRights(
  api: ApiClient,
  enrolmentId: string,
  memberId: string,
  rights: CarerRights
): Promise<void> {
  return api.put(`${circleUrl(enrolmentId)}/${memberId}`, rights);
}

export function removeCarer(api: ApiClient, enrolmentId: string, memberId: string): Promise<void> {
  return api.delete(`${circleUrl(enrolmentId)}/${memberId}`);
}

export function leaveCircle(api: ApiClient, enrolmentId: string): Promise<void> {
  return api.post(`${circleUrl(enrolmentId)}/leave`);
}
