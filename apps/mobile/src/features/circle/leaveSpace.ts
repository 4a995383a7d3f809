import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import { householdOf } from '#features/readings/devices/household.ts';
import { waitingIn } from '#features/readings/devices/ownership.ts';
import { hasUrgentAnswer } from '#features/today/assessments/unsentAdvice.ts';
import { refusalCode } from '#services/api/apiError.ts';
import { leaveCircle } from '#services/api/circle.ts';
import type { Stores } from '#store/createStores.ts';
import { isUnsent } from '#store/outboxEntry.ts';

/** What leaving would lose: unsent entries, a device's waiting readings, and urgent answers. */
export function countUnsentIn(stores: Stores, { enrolmentId }: SpaceSummary): number {
  const entries = stores.outbox
    .getState()
    .entries.filter((entry) => entry.record.enrolmentId === enrolmentId && isUnsent(entry));
  const household = householdOf(stores);
  const readings = household.pairings
    .filter(({ space }) => space.enrolmentId === enrolmentId)
    .flatMap((pairing) => waitingIn(pairing, household));
  const urgent = stores.startedAssessments
    .getState()
    .all.filter((started) => started.enrolmentId === enrolmentId && hasUrgentAnswer(started));
  return entries.length + readings.length + urgent.length;
}

/** Takes the carer out of the circle, and the space off the phone. */
export async function leaveSpace(
  { api, lostSpaces, session }: Stores,
  { enrolmentId, patientName }: SpaceSummary
): Promise<void> {
  try {
    await leaveCircle(api, enrolmentId);
  } catch (error) {
    const hasLeftAlready = refusalCode(error) === 'access_revoked';
    if (!hasLeftAlready) throw error;
  }

  const { profile, takeProfile } = session.getState();
  if (!profile) return;
  const spaces = profile.spaces.filter((space) => space.enrolmentId !== enrolmentId);
  await takeProfile({ ...profile, spaces });

  // A carer who chose to leave needs the banner only if it lists entries that were lost.
  const { untold, dismiss } = lostSpaces.getState();
  const lost = untold.find((space) => space.patientName === patientName);
  if (lost?.unsent.length === 0) dismiss(lost);
}
