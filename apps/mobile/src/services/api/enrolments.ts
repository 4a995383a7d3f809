import {
  patientDetailSchema,
  type Enrolled,
  type EnrolRequest,
} from '@mendalong/shared/contracts/enrolments';
import { pageSchema } from '@mendalong/shared/contracts/paging';
import { assessmentResponseSchema } from '@mendalong/shared/contracts/responses';
import { taskSchema } from '@mendalong/shared/contracts/tasks';
import type { ApiClient } from './client';
import { defineQuery } from './query';

export const patientDetailQuery = defineQuery({
  schema: patientDetailSchema,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}`,
});

export const patientTasksQuery = defineQuery({
  schema: pageSchema(taskSchema),
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/tasks`,
});

export const patientResponsesQuery = defineQuery({
  schema: pageSchema(assessmentResponseSchema),
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/responses`,
});

export function enrolPatient(api: ApiClient, request: EnrolRequest): Promise<Enrolled> {
  return api.post('/enrolments', request);
}

export function resendInvite(api: ApiClient, enrolmentId: string): Promise<void> {
  return api.post(`/enrolments/${enrolmentId}/invite`);
}

export function moveStage(
  api: ApiClient,
  enrolmentId: string,
  stageId: string | null
): Promise<void> {
  return api.post(`/enrolments/${enrolmentId}/stage`, { stageId });
}
