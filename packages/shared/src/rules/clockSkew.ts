/** Every reply carries the server's clock in this header, as an ISO instant. */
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

/** A change's time by the server's clock. It never counts as later than its arrival. */
export function correctedTime(changedAt: string, skewMs: number, arrival: Date): string {
  return new Date(Math.min(Date.parse(changedAt) + skewMs, arrival.getTime())).toISOString();
}
