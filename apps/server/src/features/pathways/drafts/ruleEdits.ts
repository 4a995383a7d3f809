import type { AlertRule, Watch } from '@mendalong/shared/contracts/alertRules';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { alertingIds, optionsBreakingAlone } from '@mendalong/shared/rules/alertingChoices';
import { hasChoices } from '@mendalong/shared/rules/choices';
import { watchedBy } from '@mendalong/shared/rules/pathwayParts';
import { isScoredAlike } from '@mendalong/shared/rules/rescoring';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { withKeysRenamed } from './translationEdits';

interface RuleEdit {
  before: AlertRule;
  /** It watches the same answer or score, but that is worked out differently. */
  isRescored: boolean;
  /** A number or choices that staff set for one patient would no longer mean what they did. */
  isRepurposed: boolean;
  /** New choices of its question, on which no rule alerts. */
  unwatchedChoices: string[];
}

/** How one of the draft's rules differs from the published one. Undefined for a new rule. */
export function editOf(
  rule: AlertRule,
  draft: PathwayDefinition,
  published: PathwayDefinition
): RuleEdit | undefined {
  const before = published.alertRules.find(({ id }) => id === rule.id);
  if (!before) return undefined;

  const { watch } = rule;
  const watchesTheSame = isDeepStrictEqual(before.watch, watch);
  const isRescored =
    watchesTheSame &&
    !isScoredAlike(
      watch,
      watchedBy(published, watch).assessment,
      watchedBy(draft, watch).assessment
    );
  const isRepurposed =
    !watchesTheSame ||
    isRescored ||
    !isDeepStrictEqual(purposeOf(published, before), purposeOf(draft, rule));
  const unwatchedChoices = newUnwatchedChoices(watch, draft, published);
  return { before, isRescored, isRepurposed, unwatchedChoices };
}

/**
 * Gives each repurposed rule a new id, which drops the thresholds that staff set for single
 * patients. Otherwise one patient's "above 8" would apply to an answer that now ends at 3, and never
 * alert. Likewise, the choices picked for one patient would leave out one that now alerts.
 */
export function withRepurposedRulesRenewed(
  draft: PathwayDefinition,
  published: PathwayDefinition
): PathwayDefinition {
  const repurposed = draft.alertRules.filter(
    (rule) => editOf(rule, draft, published)?.isRepurposed
  );
  const newIds = new Map(repurposed.map(({ id }) => [id, randomUUID()]));
  const alertRules = draft.alertRules.map((rule) => ({
    ...rule,
    id: newIds.get(rule.id) ?? rule.id,
  }));
  return withKeysRenamed({ ...draft, alertRules }, newIds);
}

/** Which way the rule compares, and which choices break it. */
function purposeOf(definition: PathwayDefinition, rule: AlertRule): object {
  const { question } = watchedBy(definition, rule.watch);
  const breaking = question ? optionsBreakingAlone(rule, question) : [];
  return {
    comparison: rule.optionIds ? 'choices' : rule.operator,
    breakingIds: new Set(breaking.map(({ id }) => id)),
  };
}

function newUnwatchedChoices(
  watch: Watch,
  draft: PathwayDefinition,
  published: PathwayDefinition
): string[] {
  const { question } = watchedBy(draft, watch);
  const { question: before } = watchedBy(published, watch);
  if (watch.kind !== 'answer' || !hasChoices(question) || !hasChoices(before)) return [];

  const oldOrAlertingIds = [
    ...before.options.map(({ id }) => id),
    ...alertingIds(draft.alertRules, watch.assessmentId, question),
  ];
  return question.options
    .filter(({ id }) => !oldOrAlertingIds.includes(id))
    .map(({ label }) => label);
}
