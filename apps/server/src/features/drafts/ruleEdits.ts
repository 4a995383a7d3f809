import type { AlertRule, Watch } from '@mendalong/shared/contracts/alertRules';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import type { Question } from '@mendalong/shared/contracts/questions';
import { watchedBy } from '@mendalong/shared/rules/pathwayParts';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

interface RuleEdit {
  before: AlertRule;
  /** It watches the same answer or score, but that is worked out differently. */
  isRescored: boolean;
  /** Its threshold no longer means what it did. */
  isRepurposed: boolean;
}

/** How one of the draft's rules differs from the published one. Undefined for a new rule. */
export function editOf(
  rule: AlertRule,
  draft: PathwayDefinition,
  published: PathwayDefinition
): RuleEdit | undefined {
  const before = published.alertRules.find(({ id }) => id === rule.id);
  if (!before) return undefined;

  const { watch, operator } = rule;
  const watchesTheSame = isDeepStrictEqual(before.watch, watch);
  const isRescored =
    watchesTheSame && !isDeepStrictEqual(scoringOf(published, watch), scoringOf(draft, watch));
  const isRepurposed = !watchesTheSame || isRescored || before.operator !== operator;
  return { before, isRescored, isRepurposed };
}

/**
 * A repurposed rule is a new rule. Under its old id, the "above 8" that staff set for one patient
 * would go on applying to an answer that now ends at 3, and that patient would never raise an alert.
 */
export function withRepurposedRulesRenewed(
  draft: PathwayDefinition,
  published: PathwayDefinition
): PathwayDefinition {
  const alertRules = draft.alertRules.map((rule) =>
    editOf(rule, draft, published)?.isRepurposed ? { ...rule, id: randomUUID() } : rule
  );
  return { ...draft, alertRules };
}

/** All that decides the value which a rule watches, and none of the wording or the order. */
function scoringOf(definition: PathwayDefinition, watch: Watch): object | undefined {
  const { assessment, question } = watchedBy(definition, watch);
  if (watch.kind !== 'score' || !assessment) return question && pointsOf(question);

  const scored = assessment.questions.filter(({ weight }) => weight !== 0);
  return {
    questions: new Map(scored.map((each) => [each.id, [each.weight, pointsOf(each)]])),
    conversion: new Map(assessment.conversion.map(({ raw, score }) => [raw, score])),
  };
}

function pointsOf(question: Question): object {
  const { type } = question;
  switch (type) {
    case 'scale':
      return { type };
    case 'number':
      return { type, unit: question.unit, min: question.min, max: question.max };
    case 'single':
    case 'multi':
      return { type, options: new Map(question.options.map(({ id, points }) => [id, points])) };
  }
}
