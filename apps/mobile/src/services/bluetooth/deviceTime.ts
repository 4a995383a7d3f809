import { MINUTE_MS } from '@mendalong/shared/rules/calendar';

// A device's clock has no zone, so its time is written like `2027-03-01T08:30:00`.
const LENGTH_WITHOUT_ZONE = 19;
const FIRST_YEAR = 1582;
const LAST_YEAR = 9999;

type TimeParts = [
  year: number,
  month: number,
  day: number,
  hour: number,
  minute: number,
  second: number,
];

/** Null for a date that the device marks as unknown with a zero, or that no calendar has. */
export function deviceTimeOf(parts: TimeParts): string | null {
  const [year, month, ...rest] = parts;
  if (year < FIRST_YEAR || year > LAST_YEAR) return null;
  const time = withoutZone(Date.UTC(year, month - 1, ...rest));
  const hasRolledOver = partsOf(time).some((part, position) => part !== parts[position]);
  return hasRolledOver ? null : time;
}

export function addMinutes(time: string, minutes: number): string {
  return withoutZone(Date.parse(`${time}Z`) + minutes * MINUTE_MS);
}

/** Takes the device to be in the phone's own zone. */
export function momentOf(time: string): Date {
  const [year = 0, month = 1, day, hour, minute, second] = partsOf(time);
  return new Date(year, month - 1, day, hour, minute, second);
}

export function encodeTime(moment: Date): Uint8Array {
  const year = moment.getFullYear();
  return Uint8Array.of(
    year & 0xff,
    year >> 8,
    moment.getMonth() + 1,
    moment.getDate(),
    moment.getHours(),
    moment.getMinutes(),
    moment.getSeconds()
  );
}

function withoutZone(utcMs: number): string {
  return new Date(utcMs).toISOString().slice(0, LENGTH_WITHOUT_ZONE);
}

function partsOf(time: string): number[] {
  return time.split(/[-T:]/).map(Number);
}
