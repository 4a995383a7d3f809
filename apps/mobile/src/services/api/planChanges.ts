import { planPreviewSchema, type StartDateRequest } from '@mendalong/shared/contracts/planChanges';
import type { ApiClient } from './client';
import { defineQuery, withParams } from './query';

export const movePreviewQuery = defineQuery({
  schema: planPreviewSchema,
  url: (enrolmentId: string, stageId: string | null) =>
    withParams(`/enrolments/${enrolmentId}/stage/preview`, { stageId }),
});

export const startDatePreviewQuery = defineQuery({
  schema: planPreviewSchema,
  url: (enrolmentId: string, start: StartDateRequest) =>
    withParams(`/enrolments/${enrolmentId}/start-date/preview`, start),
});

export const resumePreviewQuery = defineQuery({
  schema: planPreviewSchema,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/resume/preview`,
});

export function moveStage(
  api: ApiClient,
  enrolmentId: string,
  stageId: string | null
): Promise<void> {
  return api.post(`/enrolments/${enrolmentId}/stage`, { stageId });
}

export function changeStartDate(
  api: ApiClient,
  enrolmentId: string,
  start: StartDateRequest
): Promise<void> {
  return api.post(`/enrolments/${enrolmentId}/start-date`, start);
}

export function pausePlan(api: ApiClient, enrolmentId: string): Promise<void> {
  return api.post(`/enrolments/${enrolmentId}/pause`);
}

export function resumePlan(api: ApiClient, enrolmentId: string): Promise<void> {
  return api.post(`/enrolments/${enrolmentId}/resume`);
}

export function markPatientTold(api: ApiClient, enrolmentId: string): Promise<void> {
  return api.post(`/enrolments/${enrolmentId}/mark-told`);
}
