import {
  enrolledSchema,
  enrolmentMatchesSchema,
  patientDetailSchema,
  type CorrectDetailsRequest,
  type Enrolled,
  type EnrolmentMatches,
  type EnrolRequest,
  type PatientDetail,
  type ResendInviteRequest,
} from '@mendalong/shared/contracts/enrolments';
import { episodeHistorySchema } from '@mendalong/shared/contracts/episodeHistory';
import { listedChangesSchema } from '@mendalong/shared/contracts/listedChanges';
import { assessmentResponseSchema } from '@mendalong/shared/contracts/responses';
import { taskKeyText } from '@mendalong/shared/contracts/taskKey';
import { taskSchema } from '@mendalong/shared/contracts/tasks';
import type { ExportKind } from '@mendalong/shared/text/exportFileName';
import type { FileToShare } from '../share/share';
import type { ApiClient } from './client';
import { defineList, defineQuery } from './query';

export const patientDetailQuery = defineQuery({
  schema: patientDetailSchema,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}`,
});

export const episodeHistoryQuery = defineQuery({
  schema: episodeHistorySchema,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/history`,
});

export const ownChangesQuery = defineQuery({
  schema: listedChangesSchema,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/plan/changes`,
});

export const patientTasksQuery = defineList({
  item: taskSchema,
  keyOf: taskKeyText,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/tasks`,
});

export const patientResponsesQuery = defineList({
  item: assessmentResponseSchema,
  keyOf: ({ id }) => id,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/responses`,
});

export function fetchPatientDetail(api: ApiClient, enrolmentId: string): Promise<PatientDetail> {
  return api.get(patientDetailQuery(enrolmentId).url, patientDetailSchema);
}

export function findMatches(api: ApiClient, request: EnrolRequest): Promise<EnrolmentMatches> {
  return api.post('/enrolments/matches', request, enrolmentMatchesSchema);
}

export function enrolPatient(api: ApiClient, request: EnrolRequest): Promise<Enrolled> {
  return api.post('/enrolments', request, enrolledSchema);
}

export function resendInvite(
  api: ApiClient,
  enrolmentId: string,
  request: ResendInviteRequest
): Promise<void> {
  return api.post(`/enrolments/${enrolmentId}/invite`, request);
}

export function correctDetails(
  api: ApiClient,
  enrolmentId: string,
  details: CorrectDetailsRequest
): Promise<void> {
  return api.put(`/enrolments/${enrolmentId}/details`, details);
}

export function reassignPatient(
  api: ApiClient,
  enrolmentId: string,
  staffId: string
): Promise<void> {
  return api.put(`/enrolments/${enrolmentId}/assignment`, { staffId });
}

export function downloadExport(
  api: ApiClient,
  enrolmentId: string,
  kind: ExportKind,
  file: FileToShare
): Promise<void> {
  return api.downloadTo(file, `/enrolments/${enrolmentId}/${kind}`);
}
