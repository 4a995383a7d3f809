import type { ContentItem, PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { nearestComparison } from '@mendalong/shared/rules/alertingChoices';
import { watchedBy } from '@mendalong/shared/rules/pathwayParts';
import { countsFromProcedure, possibleDays } from '@mendalong/shared/rules/procedureTasks';

/**
 * Puts the stages in order, gives a task that counts from the procedure the days that it can fall on,
 * and gives each rule that names choices its nearest comparison.
 */
export function tidyDefinition(definition: PathwayDefinition): PathwayDefinition {
  const stages = definition.stages.toSorted(
    (earlier, later) => earlier.startDayOffset - later.startDayOffset
  );
  const alertRules = definition.alertRules.map((rule) => {
    const { question } = watchedBy(definition, rule.watch);
    if (!question || !rule.optionIds) return rule;
    return { ...rule, ...nearestComparison(question, rule.optionIds) };
  });
  const taskTemplates = definition.taskTemplates.map((task) =>
    countsFromProcedure(task) ? { ...task, ...possibleDays(task.offsets ?? []) } : task
  );
  const contentItems = definition.contentItems.map(withoutEmptyPictures);
  const tidy = { ...definition, stages, contentItems, taskTemplates, alertRules };
  // An empty list would make the draft differ from a published pathway that never had the list.
  if (tidy.options?.length === 0) delete tidy.options;
  if (tidy.targets?.length === 0) delete tidy.targets;
  if (tidy.keyMeasures?.length === 0) delete tidy.keyMeasures;
  return tidy;
}

/** An empty list would make a new edition of an article that never had pictures. */
function withoutEmptyPictures({ pictures, ...item }: ContentItem): ContentItem {
  return pictures?.length ? { ...item, pictures } : item;
}
