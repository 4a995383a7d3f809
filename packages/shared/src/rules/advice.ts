import type { StandingAdvice } from '../contracts/advice';
import type { AlertRule } from '../contracts/alertRules';
import { dangerousReadingAdvice } from '../text/dangerousReadingAdvice';
import type { Language } from '../text/language';
import { isBuiltInLimit } from './builtInLimits';

/** The most urgent first. With `call_either`, only the advice's own words say whom to call. */
const URGENCIES = ['emergency', 'call_either', 'call_now', 'call_today', 'self_care'] as const;
export type Urgency = (typeof URGENCIES)[number];

/** A high rule with no action may be about an emergency, so its advice offers both numbers to call. */
export function urgencyOf({ action, severity }: AlertRule): Urgency {
  return action ?? (severity === 'high' ? 'call_either' : 'self_care');
}

export function mostUrgentFirst<Item extends { rule: AlertRule }>(items: Item[]): Item[] {
  const rankOf = ({ rule }: Item): number => URGENCIES.indexOf(urgencyOf(rule));
  return [...items].sort((first, second) => rankOf(first) - rankOf(second));
}

/** "Latest" is by the time of entry, because a cuff with a slow clock makes a new reading look old. */
export function latestOfEachRule<Item extends StandingAdvice>(items: Item[]): Item[] {
  const oldestFirst = [...items].sort(
    (first, second) =>
      Date.parse(first.enteredAt) - Date.parse(second.enteredAt) ||
      Date.parse(first.occurredAt) - Date.parse(second.occurredAt)
  );
  return [...new Map(oldestFirst.map((item) => [item.rule.id, item])).values()];
}

/** A rule with no advice is only for staff. */
export function hasAdvice({ rule }: { rule: AlertRule }): boolean {
  return rule.advice !== '';
}

/** Until staff have seen it, advice to call can be dismissed only with "I have called". */
export function needsCallToDismiss({
  rule,
  isSeen,
}: Pick<StandingAdvice, 'rule' | 'isSeen'>): boolean {
  return urgencyOf(rule) !== 'self_care' && !isSeen;
}

/** The provider's own advice is shown as they wrote it. */
export function adviceIn(language: Language, rule: AlertRule): string {
  const isOurs = isBuiltInLimit(rule) || rule.watch.kind === 'out_of_range';
  return isOurs ? dangerousReadingAdvice[language] : rule.advice;
}
