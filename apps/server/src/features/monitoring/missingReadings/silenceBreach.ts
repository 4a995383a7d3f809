import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Breach } from '@mendalong/shared/rules/breaches';
import { daysBetween } from '@mendalong/shared/rules/calendar';
import type { Silence } from './missingReadings.repository';

/** While readings stay missing, the rule is breached again every `threshold` days, not every morning. */
export function silenceBreach(
  rule: AlertRule,
  { since, noticedOn }: Silence,
  today: string
): Breach | null {
  const wholeDays = daysBetween(since, today) - 1;
  if (wholeDays < rule.threshold) return null;
  if (noticedOn !== null && daysBetween(noticedOn, today) < rule.threshold) return null;
  return { rule, value: wholeDays, valueLabel: null, subject: null };
}
