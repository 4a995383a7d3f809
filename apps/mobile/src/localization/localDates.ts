import type { Zone } from '@mendalong/shared/rules/zone';

/** Noon, so that no clock change can move it to another day. */
export function dateAtNoon(calendarDate: string): Date {
  const [year = 0, month = 1, day = 1] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function startOfDay(calendarDate: string): Date {
  return new Date(dateAtNoon(calendarDate).setHours(0));
}

/** The date on the phone's own calendar. `toISOString` alone would give the one in Greenwich. */
export function calendarDateOf(moment: Date): string {
  const sameDayInUtc = Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate());
  return new Date(sameDayInUtc).toISOString().slice(0, 10);
}

/** A time of day such as `08:00`, on a date of the phone's own calendar. */
export function momentAt(calendarDate: string, time: string): Date {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return new Date(dateAtNoon(calendarDate).setHours(hour, minute));
}

/** A time of day on a date when no clocks change, so that every time exists. */
export function clockMoment(time: string): Date {
  return momentAt('2001-01-15', time);
}

export function clockTimeOf(moment: Date): string {
  const twoDigits = (part: number): string => String(part).padStart(2, '0');
  return `${twoDigits(moment.getHours())}:${twoDigits(moment.getMinutes())}`;
}

/** For a preview. A patient's real times come from the server, in the provider's zone. */
export const phoneZone: Zone = {
  instantAt: (date, time) => momentAt(date, time).getTime(),
  dateAt: (instantMs) => calendarDateOf(new Date(instantMs)),
};
