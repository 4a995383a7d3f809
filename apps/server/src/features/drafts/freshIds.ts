import type { AlertRule, Watch } from '@mendalong/shared/contracts/alertRules';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

type Renaming = (id: string) => string;

/**
 * A copy whose items are its own, so that a filter by stage, say, never mixes two pathways.
 * Questions and options are only ever named inside their assessment, and keep their ids.
 */
export function withFreshIds(definition: PathwayDefinition): PathwayDefinition {
  const freshIds = new Map<string, string>();
  const fresh: Renaming = (id) => {
    const freshId = freshIds.get(id) ?? randomUUID();
    freshIds.set(id, freshId);
    return freshId;
  };
  const inFreshStage = <Item extends { id: string; stageId: string }>(item: Item): Item => ({
    ...item,
    id: fresh(item.id),
    stageId: fresh(item.stageId),
  });

  return {
    stages: definition.stages.map((stage) => ({ ...stage, id: fresh(stage.id) })),
    contentItems: definition.contentItems.map(inFreshStage),
    taskTemplates: definition.taskTemplates.map((task) => ({
      ...inFreshStage(task),
      contentItemId: task.contentItemId && fresh(task.contentItemId),
    })),
    assessments: definition.assessments.map(inFreshStage),
    alertRules: definition.alertRules.map((rule) => ({
      ...rule,
      id: fresh(rule.id),
      watch: renamedWatch(rule.watch, fresh),
    })),
  };
}

function renamedWatch(watch: Watch, fresh: Renaming): Watch {
  return 'assessmentId' in watch ? { ...watch, assessmentId: fresh(watch.assessmentId) } : watch;
}

/**
 * A rule that now watches something else is a new rule. Under its old id, a threshold of 90 kg that
 * staff set for one patient would apply to their pain, and its breaches would join the old alert.
 */
export function withRepurposedRulesRenewed(
  rules: AlertRule[],
  published: AlertRule[]
): AlertRule[] {
  return rules.map((rule) => {
    const earlier = published.find(({ id }) => id === rule.id);
    const isRepurposed = earlier !== undefined && !isDeepStrictEqual(earlier.watch, rule.watch);
    return isRepurposed ? { ...rule, id: randomUUID() } : rule;
  });
}
