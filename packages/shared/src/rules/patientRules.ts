import type { AlertRule } from '../contracts/alertRules';
import type { PathwayDefinition } from '../contracts/pathways';
import type { Comparison } from './breaches';
import { isBuiltInLimit, withBuiltInLimits } from './builtInLimits';
import { mayBeForPatient } from './patientOptions';
import type { Schedule } from './stages';
import { targetFor } from './targets';

/** What staff set for one patient: a number or, for a question with choices, those that alert. */
export type OwnThreshold = number | (Comparison & { optionIds: string[] });

/** By rule id. */
export type PatientThresholds = Record<string, OwnThreshold>;

export type RulePathway = Pick<PathwayDefinition, 'alertRules' | 'targets'>;

export interface RuledPatient {
  schedule: Schedule;
  thresholds: PatientThresholds;
}

/**
 * Every rule that judges this patient: the pathway's that fit their options, and the built-in limits,
 * each with their own threshold and target. A rule whose target nobody has set is left out.
 */
export function rulesForPatient(pathway: RulePathway, patient: RuledPatient): AlertRule[] {
  return rulesInForce(pathway, patient.schedule).flatMap(
    (rule) => ownCopyOf(rule, pathway, patient) ?? []
  );
}

/** One of the pathway's rules as `rulesForPatient` gives it, or null where that leaves it out. */
export function ruleForPatient(
  rule: AlertRule,
  pathway: RulePathway,
  patient: RuledPatient
): AlertRule | null {
  return mayBeForPatient(rule, patient.schedule) ? ownCopyOf(rule, pathway, patient) : null;
}

/**
 * What the phone cannot know by itself. It adds the other built-in limits, so an app is never sent
 * one on a kind of reading that it does not know, unless staff have moved that limit.
 */
export function rulesForPhone(pathway: RulePathway, patient: RuledPatient): AlertRule[] {
  return rulesForPatient(pathway, patient).filter(
    (rule) => !isBuiltInLimit(rule) || rule.id in patient.thresholds
  );
}

/** The rules that apply to this patient, as everyone has them. */
export function rulesInForce({ alertRules }: RulePathway, schedule: Schedule): AlertRule[] {
  return withBuiltInLimits(alertRules.filter((rule) => mayBeForPatient(rule, schedule)));
}

export function withOwnThreshold(rule: AlertRule, own: OwnThreshold | undefined): AlertRule {
  return typeof own === 'number' ? { ...rule, threshold: own } : { ...rule, ...own };
}

function ownCopyOf(
  inForce: AlertRule,
  pathway: RulePathway,
  { schedule, thresholds }: RuledPatient
): AlertRule | null {
  const rule = withOwnThreshold(inForce, thresholds[inForce.id]);
  if (rule.watch.kind !== 'target') return rule;
  const target = targetFor(pathway, schedule, rule.watch.field);
  return target === null ? null : { ...rule, target };
}
