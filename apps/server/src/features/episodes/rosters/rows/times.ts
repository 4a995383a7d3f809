const MINUTES_A_DAY = 24 * 60;

/** Such as 7:30, 07:30:00, 0730, 7.30, 7h30 or 7, and then am, pm or "hrs". */
const CLOCK =
  /^(?<hours>\d{1,2}?)(?:[:.,h]?(?<minutes>\d\d)(?::\d\d(?:\.\d+)?)?)?(?<suffix>[ap]m?|h|hs|hrs?|horas)?$/;
const FRACTION_OF_DAY = /^0[.,]\d+$/;

/** As `07:30`. Null for anything that is not surely a time, such as a bare 7, or 7.5. */
export function readTime(written: string): string | null {
  if (FRACTION_OF_DAY.test(written)) return timeOfFraction(Number(written.replace(',', '.')));
  const text = written.toLowerCase().replace(/\s|(?<=[a-z])\./g, '');
  const { hours, minutes, suffix = '' } = CLOCK.exec(text)?.groups ?? {};
  if (!hours || (!minutes && !suffix)) return null;

  const hour = onDayClock(Number(hours), suffix);
  const minute = Number(minutes ?? 0);
  return hour !== null && hour < 24 && minute < 60 ? formatTime(hour * 60 + minute) : null;
}

/** A spreadsheet stores noon as 0.5. */
export function timeOfFraction(fraction: number): string {
  return formatTime(Math.min(Math.round(fraction * MINUTES_A_DAY), MINUTES_A_DAY - 1));
}

function onDayClock(hour: number, suffix: string): number | null {
  if (suffix.startsWith('a')) return hour > 12 ? null : hour % 12;
  if (suffix.startsWith('p')) return hour >= 12 ? hour : hour + 12;
  return hour;
}

function formatTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
