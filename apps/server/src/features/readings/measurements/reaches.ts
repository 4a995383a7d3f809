import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { MeasurementType, SavedMeasurement } from '@mendalong/shared/contracts/measurements';
import { isVitalSign, typeOfField } from '@mendalong/shared/readings/catalogue';
import { addDays } from '@mendalong/shared/rules/calendar';
import { needsRun } from '@mendalong/shared/rules/runs';
import type { Reach, Stretch } from './measurements.repository';

// Which stored entries have to be read, to judge a patient's rules.

/** The other entries that the rules need: the rest of a total or of a run, and both ends of a rise. */
export function reachesAround(changed: SavedMeasurement[], rules: AlertRule[]): Reach[] {
  return spansOf(changed).flatMap((span) => {
    const watching = rulesOn(span.type, rules);
    const needed = watching.flatMap((rule) => daysLookedAround(rule, span.type) ?? []);
    if (needed.length === 0) return [];

    // A run has no limit in days. Each of its readings may be a rise, with a baseline of its own.
    const days = Math.max(...needed);
    const moreDates = longestRun(watching) - 1;
    return { ...span, last: addDays(span.last, days), moreDates, daysBefore: days };
  });
}

/** Enough of the latest entries to tell whether the last one still waits for its repeat. */
export function reachOfLatestRun(type: MeasurementType, rules: AlertRule[], today: string): Reach {
  const watching = rulesOn(type, rules);
  const daysBefore = Math.max(...watching.map((rule) => daysLookedAround(rule, type) ?? 0));
  return { type, first: today, last: today, moreDates: longestRun(watching), daysBefore };
}

/** From the first to the last of the entries of each type. */
function spansOf(entries: SavedMeasurement[]): Stretch[] {
  const spans = new Map<MeasurementType, Stretch>();
  const oldestFirst = entries.toSorted((first, second) => first.date.localeCompare(second.date));
  for (const { type, date } of oldestFirst) {
    spans.set(type, { type, first: spans.get(type)?.first ?? date, last: date });
  }
  return [...spans.values()];
}

export function rulesOn(type: MeasurementType, rules: AlertRule[]): AlertRule[] {
  return rules.filter(({ watch }) => 'field' in watch && typeOfField(watch.field) === type);
}

/** Null where the rule needs no other entry. */
function daysLookedAround(rule: AlertRule, type: MeasurementType): number | null {
  // A sleep may be replaced by one that counts on the date before or after its own.
  const margin = type === 'sleep' ? 1 : 0;
  if (rule.watch.kind === 'rise') return rule.watch.days + margin;
  return isVitalSign(type) && !needsRun(rule) ? null : margin;
}

function longestRun(rules: AlertRule[]): number {
  return Math.max(...rules.map(({ inARow = 1 }) => inARow));
}
