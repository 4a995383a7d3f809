import type { Change } from '../contracts/change';

/** Every reply says in this header, as an ISO instant, when it left the server. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** A request times out after 15 seconds, so a smaller difference may be only time in transit. */
const TRANSIT_ALLOWANCE_MS = 20_000;

/**
 * How far the server's clock is ahead of a phone's. The known figure is kept until a new measurement
 * differs by more than network delay can explain. Otherwise a tick sent over a slow link would be
 * dated after the undo that followed it over a fast one.
 */
export function steadySkew(knownMs: number, measuredMs: number): number {
  return Math.abs(measuredMs - knownMs) > TRANSIT_ALLOWANCE_MS ? measuredMs : knownMs;
}

/**
 * The latest time that a phone has heard from the server. Replies overtake each other, so an earlier
 * time replaces a later one only if it is so much earlier that the server's clock was set back.
 */
export function latestHeard(knownMs: number, replyMs: number): number {
  return knownMs - replyMs > TRANSIT_ALLOWANCE_MS ? replyMs : Math.max(knownMs, replyMs);
}

/**
 * A change's time by the server's clock. It is never before the last reply that the phone had
 * received, so an edit stays later than the entry it edits, even if the phone's clock was reset.
 */
export function correctedTime(
  { changedAt, lastHeardAt }: Change,
  skewMs: number,
  arrivalMs = Infinity
): string {
  const earliestMs = lastHeardAt ? Date.parse(lastHeardAt) : 0;
  const correctedMs = Math.max(Date.parse(changedAt) + skewMs, earliestMs);
  return new Date(Math.min(correctedMs, arrivalMs)).toISOString();
}
