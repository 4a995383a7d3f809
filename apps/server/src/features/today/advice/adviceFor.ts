import type { StandingAdvice } from '@mendalong/shared/contracts/advice';
import type { Today } from '@mendalong/shared/contracts/today';
import {
  hasAdvice,
  latestOfEachRule,
  mostUrgentFirst,
  needsCallToDismiss,
} from '@mendalong/shared/rules/advice';

/** `rule` and `isSeen` are those of the advice when it was dismissed. */
interface Dismissal extends Pick<StandingAdvice, 'rule' | 'isSeen'> {
  userId: string | null;
  hasCalled: boolean;
}

/** An item of the database's `advised_breaches`. */
export interface AdvisedBreach extends StandingAdvice {
  enteredBy: string | null;
  dismissals: Dismissal[];
}

/** What the patient, or one of their carers, sees at the top of Today. */
export function adviceFor(
  readerId: string,
  patientId: string,
  breaches: AdvisedBreach[]
): Pick<Today, 'advice' | 'hasEmergencyAdvice'> {
  const forPatient = standing(breaches, [patientId]);
  if (readerId === patientId) {
    return { advice: forPatient.map(adviceOf), hasEmergencyAdvice: false };
  }

  const own = breaches.filter(({ enteredBy }) => enteredBy === readerId);
  return {
    advice: standing(own, [patientId, readerId]).map(adviceOf),
    hasEmergencyAdvice: forPatient.some(
      ({ rule, enteredBy }) => rule.action === 'emergency' && enteredBy !== readerId
    ),
  };
}

function standing(breaches: AdvisedBreach[], dismisserIds: string[]): AdvisedBreach[] {
  const counts = (dismissal: Dismissal): boolean =>
    dismisserIds.some((id) => id === dismissal.userId) &&
    (dismissal.hasCalled || !needsCallToDismiss(dismissal));

  return mostUrgentFirst(latestOfEachRule(breaches))
    .filter(hasAdvice)
    .filter(({ dismissals }) => !dismissals.some(counts));
}

function adviceOf(breach: AdvisedBreach): StandingAdvice {
  const { rule, entryId, value, occurredAt, enteredAt, isCorrected, isSeen } = breach;
  return { rule, entryId, value, occurredAt, enteredAt, isCorrected, isSeen };
}
