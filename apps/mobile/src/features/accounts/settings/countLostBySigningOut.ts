import { countUnsent } from '#features/sync/eraseAndSignOut.ts';
import { hasUrgentAnswer } from '#features/today/assessments/unsentAdvice.ts';
import type { Stores } from '#store/createStores.ts';

/** A half-done check-in is worth a warning only if it holds an urgent answer. */
export function countLostBySigningOut(stores: Stores): number {
  const urgent = stores.startedAssessments.getState().all.filter(hasUrgentAnswer);
  return countUnsent(stores) + urgent.length;
}
