export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// An ISO date parses as midnight UTC, where every day has 24 hours.

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Both ends included. Empty when `last` is before `first`. */
export function datesFromTo(first: string, last: string): string[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_unused, index) =>
    addDays(first, index)
  );
}

/** Monday is 1, and Sunday is 7. */
export function dayOfWeek(date: string): number {
  return new Date(date).getUTCDay() || 7;
}
