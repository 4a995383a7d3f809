import type { OutOfHours } from '../contracts/openingHours';
import type { Provider } from '../contracts/profile';
import { DAY_MS } from './calendar';

const WEEK_MS = 7 * DAY_MS;

export type CareTeamPhones = Pick<Provider, 'careTeamPhone' | 'outOfHours'>;

/** The number that a patient should dial at an instant, given in milliseconds. */
export function careTeamLineAt(
  { careTeamPhone, outOfHours }: CareTeamPhones,
  instant: number
): { phone: string; isOutOfHours: boolean } {
  return outOfHours && !isOpenAt(outOfHours, instant)
    ? { phone: outOfHours.phone, isOutOfHours: true }
    : { phone: careTeamPhone, isOutOfHours: false };
}

function isOpenAt(hours: OutOfHours, instant: number): boolean {
  const known = inNearestKnownWeek(hours, instant);
  return hours.open.some(
    ({ opensAt, closesAt }) => Date.parse(opensAt) <= known && known < Date.parse(closesAt)
  );
}

/** A phone may be without signal for longer than its copy of the hours reaches. */
function inNearestKnownWeek({ from, until }: OutOfHours, instant: number): number {
  const weeksEarly = Math.ceil((Date.parse(from) - instant) / WEEK_MS);
  if (weeksEarly > 0) return instant + weeksEarly * WEEK_MS;
  const weeksLate = Math.floor((instant - Date.parse(until)) / WEEK_MS) + 1;
  return weeksLate > 0 ? instant - weeksLate * WEEK_MS : instant;
}
