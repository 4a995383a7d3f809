const FIRST_RETRY_MS = 2000;

/** Doubles with each failure. It is spread out, so that phones do not all return together. */
export function retryWaitMs(earlierFailures: number, longestMs: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** earlierFailures, longestMs) * (0.5 + Math.random() / 2);
}
