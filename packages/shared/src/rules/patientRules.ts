import type { AlertRule } from '../contracts/alertRules';
import type { Comparison } from './breaches';

/** What staff set for one patient: a number or, for a question with choices, those that alert. */
export type OwnThreshold = number | (Comparison & { optionIds: string[] });

/** By rule id. */
export type PatientThresholds = Record<string, OwnThreshold>;

export function rulesForPatient(rules: AlertRule[], thresholds: PatientThresholds): AlertRule[] {
  return rules.map((rule) => withOwnThreshold(rule, thresholds[rule.id]));
}

export function withOwnThreshold(rule: AlertRule, own: OwnThreshold | undefined): AlertRule {
  return typeof own === 'number' ? { ...rule, threshold: own } : { ...rule, ...own };
}
