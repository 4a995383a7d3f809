import type { EnrolmentStatus } from '@mendalong/shared/contracts/spaces';
import type { PatientThresholds } from '@mendalong/shared/rules/patientRules';
import type { Schedule } from '@mendalong/shared/rules/stages';

/** A row of the `enrolment_states` view, with today's date in the provider's time zone. */
export interface Enrolment {
  enrolmentId: string;
  providerId: string;
  patientId: string;
  pathwayId: string;
  /** The pathway's published version or, after a discharge, the one that the patient last followed. */
  versionId: string;
  status: EnrolmentStatus;
  schedule: Schedule;
  thresholds: PatientThresholds;
  adherencePct: number | null;
  plannedThrough: string;
  /** The version that the stored tasks, content and stage were last planned with. */
  plannedVersionId: string;
  planChangedOn: string | null;
  quietSince: string | null;
  dischargedAt: string | null;
  timeZone: string;
  today: string;
}

export function idsOf(enrolments: Enrolment[]): string[] {
  return enrolments.map((enrolment) => enrolment.enrolmentId);
}

/** Midnight has passed or a version was published, and no job has reached this enrolment yet. */
export function isBehind(enrolment: Enrolment): boolean {
  if (enrolment.status === 'discharged') return false;
  return hasUnplannedDays(enrolment) || followsOldVersion(enrolment);
}

export function hasUnplannedDays({ plannedThrough, today }: Enrolment): boolean {
  return plannedThrough < today;
}

export function followsOldVersion({ plannedVersionId, versionId }: Enrolment): boolean {
  return plannedVersionId !== versionId;
}
