import type {
  DischargeRequest,
  Readmission,
  ReasonCorrection,
} from '@mendalong/shared/contracts/endings';
import type { ApiClient } from './client';

export function dischargePatient(
  api: ApiClient,
  enrolmentId: string,
  request: DischargeRequest
): Promise<void> {
  return api.post(`/enrolments/${enrolmentId}/discharge`, request);
}

export function correctDischargeReason(
  api: ApiClient,
  enrolmentId: string,
  correction: ReasonCorrection
): Promise<void> {
  return api.put(`/enrolments/${enrolmentId}/discharge/reason`, correction);
}

export function recordReadmission(
  api: ApiClient,
  enrolmentId: string,
  readmission: Readmission
): Promise<void> {
  return api.post(`/enrolments/${enrolmentId}/readmissions`, readmission);
}

export function takeBackReadmission(
  api: ApiClient,
  enrolmentId: string,
  admittedOn: string
): Promise<void> {
  return api.delete(`/enrolments/${enrolmentId}/readmissions/${admittedOn}`);
}
