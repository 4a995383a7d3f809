import type { Day } from '@mendalong/shared/contracts/today';

/** The provider's day in which an instant falls. A traveller's phone may be on another date. */
export function dayAt(instantMs: number, days: Day[]): Day | undefined {
  return days.find(
    ({ startsAt, endsAt }) => Date.parse(startsAt) <= instantMs && instantMs < Date.parse(endsAt)
  );
}
