import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { PatientParts } from './usePatientParts';

/** Whether anything belongs under "Needs attention". */
export function needsAttention(patient: PatientDetail): boolean {
  const waitsForStaff =
    patient.needsAnswer || patient.needsTelling || patient.unreadUrgentAt !== null;
  return waitsForStaff || (hasRunningPlan(patient) && isPlanInDoubt(patient));
}

/** False after a discharge or a deletion request, when nothing more is asked of the patient. */
export function hasRunningPlan({ status, purgeAt }: PatientDetail): boolean {
  return status !== 'discharged' && purgeAt === null;
}

/** The one rule for green: the patient is being heard from, nothing waits, and all of that is fresh. */
export function isAllClear(parts: PatientParts, isOffline: boolean): boolean {
  const { detail, alerts, contacts } = parts;
  const patient = detail.data;
  const isFresh = Object.values({ ...parts }).every(
    ({ data, failure }) => data !== undefined && failure === undefined
  );
  if (!patient || !isFresh || isOffline) return false;

  return (
    hasRunningPlan(patient) &&
    !patient.isPaused &&
    !patient.hasUnresolvedHigh &&
    !needsAttention(patient) &&
    patient.unansweredAssessments.length === 0 &&
    contacts.data?.toFollowUp.length === 0 &&
    !alerts.data?.some(({ state }) => state !== 'resolved')
  );
}

function isPlanInDoubt(patient: PatientDetail): boolean {
  return (
    patient.status === 'invited' ||
    patient.silentDays !== null ||
    patient.hasHoldRunOut ||
    patient.unconfirmedChangeAt !== null ||
    patient.unrepeatedReadings.length > 0 ||
    patient.gaps.length > 0
  );
}
