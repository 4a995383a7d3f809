import type { PathwayDefinition, Stage } from '@mendalong/shared/contracts/pathways';
import { hasDueDay } from '@mendalong/shared/rules/timePoints';
import { editDefinition, including, without, type Edit } from './edits';

type StageItems = Pick<PathwayDefinition, 'taskTemplates' | 'contentItems' | 'assessments'>;

export function itemsOfStage(definition: PathwayDefinition, stageId: string): StageItems {
  return itemsWhere(definition, (item) => item.stageId === stageId);
}

/** The day before the next stage begins. The last stage ends with the last of its items. */
export function lastDayOf(definition: PathwayDefinition, stage: Stage): number {
  const next = definition.stages.find((other) => other.startDayOffset > stage.startDayOffset);
  if (next) return next.startDayOffset - 1;

  const { taskTemplates, contentItems, assessments } = itemsOfStage(definition, stage.id);
  return Math.max(
    stage.startDayOffset,
    ...taskTemplates.map((task) => task.dayTo),
    ...contentItems.map((item) => item.releaseDayOffset),
    ...assessments
      .filter(hasDueDay)
      .map(({ repeat, dueDayOffset }) => repeat?.lastDay ?? dueDayOffset)
  );
}

/** Saves the stage, and moves its items by as many days as its own first day has moved. */
export function saveStageWithItems(stage: Stage): Edit {
  return editDefinition((definition) => {
    const before = definition.stages.find(({ id }) => id === stage.id) ?? stage;
    const moved = shifted(definition, stage.id, stage.startDayOffset - before.startDayOffset);
    return { ...moved, stages: including(moved.stages, stage) };
  });
}

export function removeStage(stageId: string): Edit {
  return editDefinition((definition) => ({
    ...itemsWhere(definition, (item) => item.stageId !== stageId),
    stages: without(definition.stages, stageId),
  }));
}

/** Swaps two neighbouring stages by moving their days. Each keeps its length and its items. */
export function swapStages(earlierId: string, laterId: string): Edit {
  return editDefinition((definition) => {
    const position = definition.stages.findIndex(({ id }) => id === earlierId);
    const earlier = definition.stages[position];
    const later = definition.stages[position + 1];
    if (!earlier || later?.id !== laterId) return definition;

    const laterLength = lastDayOf(definition, later) - later.startDayOffset + 1;
    const broughtForward = shifted(
      definition,
      laterId,
      earlier.startDayOffset - later.startDayOffset
    );
    return shifted(broughtForward, earlierId, laterLength);
  });
}

function itemsWhere(
  definition: PathwayDefinition,
  isWanted: (item: { stageId: string }) => boolean
): StageItems {
  return {
    taskTemplates: definition.taskTemplates.filter(isWanted),
    contentItems: definition.contentItems.filter(isWanted),
    assessments: definition.assessments.filter(isWanted),
  };
}

function shifted(
  definition: PathwayDefinition,
  shiftedId: string,
  days: number
): PathwayDefinition {
  const shift = (stageId: string, day: number): number =>
    stageId === shiftedId ? day + days : day;
  return {
    ...definition,
    stages: definition.stages.map((stage) => ({
      ...stage,
      startDayOffset: shift(stage.id, stage.startDayOffset),
    })),
    taskTemplates: definition.taskTemplates.map((task) => ({
      ...task,
      dayFrom: shift(task.stageId, task.dayFrom),
      dayTo: shift(task.stageId, task.dayTo),
    })),
    contentItems: definition.contentItems.map((item) => ({
      ...item,
      releaseDayOffset: shift(item.stageId, item.releaseDayOffset),
    })),
    assessments: definition.assessments.map(({ repeat, ...assessment }) => ({
      ...assessment,
      dueDayOffset: shift(assessment.stageId, assessment.dueDayOffset),
      repeat: repeat && { ...repeat, lastDay: shift(assessment.stageId, repeat.lastDay) },
    })),
  };
}
