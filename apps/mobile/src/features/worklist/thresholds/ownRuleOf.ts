import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { PatientRule } from '@mendalong/shared/contracts/thresholds';

export function ownRuleOf({ rule, ownThreshold, ownOptionIds }: PatientRule): AlertRule {
  return {
    ...rule,
    threshold: ownThreshold ?? rule.threshold,
    optionIds: ownOptionIds ?? rule.optionIds,
  };
}
