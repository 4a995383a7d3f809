import { MINUTE_MS } from '@mendalong/shared/rules/calendar';

export const LOCKS_AFTER_MINUTES = 5;

/** A phone corrects its own clock by a few seconds now and then. */
const CLOCK_DRIFT_MS = 10_000;

/** One moment, by both of the phone's clocks. */
export interface Moment {
  /** It counts time asleep, but anyone can set it. */
  wall: number;
  /** Nobody can set it, but it may stop while the phone sleeps. */
  steady: number;
}

/** A wall clock that has fallen behind the steady one was set back, so the time away is unknown. */
export function wasAwayTooLong(left: Moment, back: Moment): boolean {
  const byWall = back.wall - left.wall;
  const bySteady = back.steady - left.steady;
  const wasSetBack = byWall < bySteady - CLOCK_DRIFT_MS;
  return wasSetBack || Math.max(byWall, bySteady) >= LOCKS_AFTER_MINUTES * MINUTE_MS;
}
