import type { DaySpan } from '../contracts/today';

interface ClockTime {
  hour: number;
  minute: number;
}

/**
 * The first instant of a provider's day at which the phone's own clock shows that time. It is worked
 * out for each day, because adding 24 hours would drift by an hour when the clocks change.
 */
export function reminderInstant(
  { startsAt }: Pick<DaySpan, 'startsAt'>,
  { hour, minute }: ClockTime
): number {
  const start = new Date(startsAt);
  const afterDays = (days: number): number =>
    new Date(start.getFullYear(), start.getMonth(), start.getDate() + days, hour, minute).getTime();
  return afterDays(0) >= start.getTime() ? afterDays(0) : afterDays(1);
}
