import type { EnrolmentStatus } from '@mendalong/shared/contracts/spaces';
import type { PatientThresholds } from '@mendalong/shared/rules/breaches';
import type { Schedule } from '@mendalong/shared/rules/stages';

/** A row of the `enrolment_states` view, with today's date in the provider's time zone. */
export interface Enrolment {
  enrolmentId: string;
  providerId: string;
  patientId: string;
  pathwayId: string;
  /** The pathway's published version. */
  versionId: string;
  status: EnrolmentStatus;
  schedule: Schedule;
  thresholds: PatientThresholds;
  adherencePct: number | null;
  plannedThrough: string;
  planChangedOn: string | null;
  dischargedAt: string | null;
  timeZone: string;
  today: string;
}

export function idsOf(enrolments: Enrolment[]): string[] {
  return enrolments.map((enrolment) => enrolment.enrolmentId);
}

/** Midnight has passed, and the job has not reached this enrolment yet. */
export function isBehind({ status, plannedThrough, today }: Enrolment): boolean {
  return status !== 'discharged' && plannedThrough < today;
}
