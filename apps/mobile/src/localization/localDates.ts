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
