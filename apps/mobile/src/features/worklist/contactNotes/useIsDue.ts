import type { FollowUp } from '@mendalong/shared/contracts/contactNotes';
import { useConnection } from '#store/hooks.ts';

/** Whether a follow-up's time has come. */
export function useIsDue(): (followUp: FollowUp) => boolean {
  const now = useConnection(({ lastTick }) => lastTick);
  return ({ dueAt }) => Date.parse(dueAt) <= now;
}
