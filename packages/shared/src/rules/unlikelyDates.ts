import { daysBetween } from './calendar';

// These dates are possible, so forms ask about them and do not refuse them. Most come from a date
// picker whose year was never changed.

const LIKELY_AGES = {
  patient: { youngest: 16, oldest: 100 },
  staff: { youngest: 16, oldest: 80 },
};
const LIKELY_START = { daysAgo: 90, daysAhead: 180 };

export type AgeGroup = keyof typeof LIKELY_AGES;

export function ageOn(dateOfBirth: string, today: string): number {
  const years = Number(today.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  const hasHadBirthday = today.slice(5) >= dateOfBirth.slice(5);
  return hasHadBirthday ? years : years - 1;
}

/** A date of birth in the future is not merely unlikely: the server refuses it. */
export function isUnlikelyBirthDate(dateOfBirth: string, group: AgeGroup, today: string): boolean {
  if (dateOfBirth > today) return false;
  const age = ageOn(dateOfBirth, today);
  return age < LIKELY_AGES[group].youngest || age > LIKELY_AGES[group].oldest;
}

/** A correction close to the date that the patient has is likely, however long ago that was. */
export function isUnlikelyStartDate(startDate: string, today: string, current = today): boolean {
  return [today, current].every((date) => {
    const days = daysBetween(date, startDate);
    return days < -LIKELY_START.daysAgo || days > LIKELY_START.daysAhead;
  });
}
