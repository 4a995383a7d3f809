import type { Watch } from '@mendalong/shared/contracts/alertRules';
import type { KeyMeasure } from '@mendalong/shared/contracts/keyMeasures';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { randomUUID } from 'node:crypto';
import { withKeysRenamed } from './translationEdits';

type Renaming = (id: string) => string;

/**
 * A copy in which every item has a new id, so that a filter by stage never mixes two pathways.
 * Questions, choices, options, targets and key measures keep theirs, because no list mixes those of
 * two pathways.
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

  const copy = {
    ...definition,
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
    keyMeasures: definition.keyMeasures?.map((measure) => renamedMeasure(measure, fresh)),
  };
  return withKeysRenamed(copy, freshIds);
}

function renamedMeasure(measure: KeyMeasure, fresh: Renaming): KeyMeasure {
  if (measure.kind === 'reading') return measure;
  if (measure.kind === 'score') return { ...measure, assessmentId: fresh(measure.assessmentId) };
  const questions = measure.questions.map((link) => ({
    ...link,
    assessmentId: fresh(link.assessmentId),
  }));
  return { ...measure, questions };
}

function renamedWatch(watch: Watch, fresh: Renaming): Watch {
  if (watch.kind === 'task') return { ...watch, templateId: fresh(watch.templateId) };
  return 'assessmentId' in watch ? { ...watch, assessmentId: fresh(watch.assessmentId) } : watch;
}
