import type { AlertRule } from '../contracts/alertRules';
import { isBreachedBy } from './breaches';
import { daysBetween } from './calendar';

// A lapse is something that keeps not happening: a task that is not done, or questions that are not answered.

const FEWEST_DAYS_BETWEEN_BREACHES = 3;

/**
 * A lapse that goes on breaks its rule again every `threshold` days, and never every morning.
 * `noticedOn` is the day of this lapse's last breach, or on which that alert was resolved.
 */
export function isTimeToBreach(rule: AlertRule, noticedOn: string | null, today: string): boolean {
  if (noticedOn === null) return true;
  return daysBetween(noticedOn, today) >= Math.max(rule.threshold, FEWEST_DAYS_BETWEEN_BREACHES);
}

/**
 * The greatest length at which a lapse on these dates has broken the rule from `since` on, or 0. Each
 * length is tried, because a day of several doses can step over "exactly 3".
 */
export function longestBreach(rule: AlertRule, dates: string[], since: string): number {
  const breaks = dates.map((date, position) => date >= since && isBreachedBy(rule, position + 1));
  return breaks.lastIndexOf(true) + 1;
}
