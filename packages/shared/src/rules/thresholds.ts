import type { Watch } from '../contracts/alertRules';
import type { Problem } from '../text/problems';
import { isWithinLimits, LIMITS } from './measurementLimits';

const MOST_DAYS_WITHOUT_A_READING = 90;

/** A slip here would silence a rule, or set it off on every entry. */
export function thresholdProblem(watch: Watch, threshold: number): Problem | null {
  switch (watch.kind) {
    case 'reading':
      return isWithinLimits(watch.field, threshold) ? null : 'thresholdOutOfReach';
    case 'rise':
      return isBetween(threshold, 0, LIMITS[watch.field].max) ? null : 'thresholdOutOfReach';
    case 'adherence':
      return isBetween(threshold, 0, 100) ? null : 'thresholdOutOfReach';
    case 'no_reading':
      return Number.isInteger(threshold) && isBetween(threshold, 1, MOST_DAYS_WITHOUT_A_READING)
        ? null
        : 'thresholdNotDays';
    default:
      return null;
  }
}

function isBetween(value: number, min: number, max: number): boolean {
  return value >= min && value <= max;
}
