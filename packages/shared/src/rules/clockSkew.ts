import type { Change } from '../contracts/change';

/** Every reply says in this header, as an ISO instant, when it left the server. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** A request times out after 15 seconds, so a smaller difference may be only time in transit. */
const TRANSIT_ALLOWANCE_MS = 20_000;

/**
 * How far the server's clock is ahead of a phone's. The known figure stands until a measurement
 * clearly contradicts it. Otherwise a tick sent over a slow link would be dated after the undo
 * that followed it over a fast one.
 */
export function steadySkew(knownMs: number, measuredMs: number): number {
  return Math.abs(measuredMs - knownMs) > TRANSIT_ALLOWANCE_MS ? measuredMs : knownMs;
}

/**
 * A change's time by the server's clock. The phone's clock may have been put right since, so that
 * `skewMs` no longer explains it. Even then, an edit counts as later than the entry that it edits.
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
