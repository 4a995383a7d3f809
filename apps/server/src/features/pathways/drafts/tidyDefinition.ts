import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { nearestComparison } from '@mendalong/shared/rules/alertingChoices';
import { watchedBy } from '@mendalong/shared/rules/pathwayParts';

/** Puts the stages in order, and gives each rule that names choices its nearest comparison. */
export function tidyDefinition(definition: PathwayDefinition): PathwayDefinition {
  const stages = definition.stages.toSorted(
    (earlier, later) => earlier.startDayOffset - later.startDayOffset
  );
  const alertRules = definition.alertRules.map((rule) => {
    const { question } = watchedBy(definition, rule.watch);
    if (!question || !rule.optionIds) return rule;
    return { ...rule, ...nearestComparison(question, rule.optionIds) };
  });
  return { ...definition, stages, alertRules };
}
