import type { AlertRule } from '../contracts/alertRules';
import type { SavedMeasurement } from '../contracts/measurements';
import { HOUR_MS } from './calendar';
import type { Revision } from './measurementChanges';
import { timeMeasured } from './measurementLimits';
import { breaksRule, watchedReadings } from './readingBreaches';
import { watchesDayTotal } from './readings';
import { needsRun, openRunIn } from './runs';

/** After this, measuring again would no longer be a check on the same reading. */
const ASKED_FOR_MS = 12 * HOUR_MS;

/** The readings that the patient is asked to take again. */
export function readingsToRepeat(
  rules: AlertRule[],
  revisions: Revision[],
  nowMs: number
): SavedMeasurement[] {
  return unrepeatedReadings(rules, revisions).filter(
    (entry) => nowMs - timeMeasured(entry) < ASKED_FOR_MS
  );
}

/** A day's total cannot be measured again. */
export function asksForRepeat(rule: AlertRule): boolean {
  return needsRun(rule) && !watchesDayTotal(rule.watch);
}

/** Each is the latest of its kind, and breaks a rule that needs more in a row. */
export function unrepeatedReadings(rules: AlertRule[], revisions: Revision[]): SavedMeasurement[] {
  const entries = revisions.filter(({ isDeleted }) => !isDeleted);
  const latest = rules.filter(asksForRepeat).flatMap((rule) => {
    const run = openRunIn(watchedReadings(rule, entries), (each) => breaksRule(rule, each));
    return run.length < (rule.inARow ?? 1) ? run.slice(-1).map(({ entry }) => entry) : [];
  });
  return [...new Set(latest)];
}
