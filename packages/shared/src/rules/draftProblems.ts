import type { AlertRule } from '../contracts/alertRules';
import { type PathwayDocument, type PathwayPart, type PathwayProblem } from '../contracts/drafts';
import type {
  Assessment,
  ContentItem,
  PathwayDefinition,
  Picture,
  Stage,
  TaskTemplate,
} from '../contracts/pathways';
import type { UploadedPicture } from '../contracts/uploads';
import type { Problem } from '../text/problems';
import { firstCrowdedDay } from './crowdedDay';
import { keyMeasureProblem } from './keyMeasureProblem';
import {
  areKeptApart,
  onlyForProblem,
  optionProblem,
  reachesSamePatients,
  targetProblem,
} from './optionProblems';
import {
  assessmentPart,
  contentPart,
  keyMeasurePart,
  optionPart,
  rulePart,
  stagePart,
  targetPart,
  taskPart,
  wholePart,
} from './pathwayParts';
import { countsFromProcedure } from './procedureTasks';
import { questionnaireProblems } from './questionnaireProblems';
import { ruleProblem } from './ruleProblem';
import { taskProblem } from './taskProblem';
import { hasTimePoints, windowProblem } from './timePoints';
import { hasCues } from './webVtt';

/** The id of every built-in rule begins like this, and no random id does. */
const BUILT_IN_ID_START = '00000000-0000-4000-8000-';

/** What the checks need to know besides the draft. */
interface ClinicFacts {
  /** Those of the provider's own videos. */
  mediaIds: string[];
  /** The provider's own. */
  pictures: UploadedPicture[];
  /** The published stages that staff hold patients in. */
  heldStages: Stage[];
  /** The other pathways that staff can enrol a patient on. */
  otherNames: string[];
}

/** A draft may be saved with any of these, and published with none. */
export function draftProblems(document: PathwayDocument, facts: ClinicFacts): PathwayProblem[] {
  const { definition } = document;
  const { stages, contentItems, taskTemplates, assessments, alertRules } = definition;
  const { options = [], targets = [], keyMeasures = [] } = definition;
  const lostStages = facts.heldStages.filter((held) => !hasStage(definition, held.id));
  return [
    ...named(wholePart(document.name), wholeProblem(document, facts)),
    ...lostStages.flatMap((stage) => named(stagePart(stage), 'heldStageRemoved')),
    ...stages.flatMap((stage) => named(stagePart(stage), stageProblem(stages, stage))),
    ...crowdingProblems(definition),
    ...taskTemplates.flatMap((task) =>
      named(
        taskPart(task),
        taskProblem(task) ?? offsetsProblem(task) ?? placeProblem(definition, task)
      )
    ),
    ...contentItems.flatMap((item) =>
      named(contentPart(item), contentProblem(definition, item, facts))
    ),
    ...assessments.flatMap((assessment) => assessmentProblems(definition, assessment)),
    ...alertRules.flatMap((rule) =>
      named(rulePart(definition, rule), ownRuleProblem(definition, rule))
    ),
    ...onlyForProblems(definition),
    ...options.flatMap((option) => named(optionPart(option), optionProblem(definition, option))),
    ...targets.flatMap((target) => named(targetPart(target), targetProblem(definition, target))),
    ...keyMeasures.flatMap((measure) =>
      named(keyMeasurePart(definition, measure), keyMeasureProblem(definition, measure))
    ),
  ];
}

export function isNameTaken(name: string, otherNames: string[]): boolean {
  return otherNames.some((other) => other.toLowerCase() === name.toLowerCase());
}

function named(part: PathwayPart, problem: Problem | null): PathwayProblem[] {
  return problem ? [{ ...part, problem }] : [];
}

function hasStage({ stages }: PathwayDefinition, stageId: string): boolean {
  return stages.some((stage) => stage.id === stageId);
}

/** An item is usually before its stage because its days were counted from the stage's first day. */
function isBeforeStage({ stages }: PathwayDefinition, stageId: string, lastDay: number): boolean {
  return stages.some((stage) => stage.id === stageId && lastDay < stage.startDayOffset);
}

function wholeProblem({ name, definition }: PathwayDocument, facts: ClinicFacts): Problem | null {
  if (definition.stages.length === 0) return 'noStages';
  return isNameTaken(name, facts.otherNames) ? 'pathwayNameTaken' : null;
}

function stageProblem(stages: Stage[], stage: Stage): Problem | null {
  const onSameDay = stages.filter((other) => other.startDayOffset === stage.startDayOffset);
  return onSameDay.length > 1 ? 'stagesShareDay' : null;
}

/** Named on the stage that the day falls in. */
function crowdingProblems({ stages, taskTemplates }: PathwayDefinition): PathwayProblem[] {
  const day = firstCrowdedDay(taskTemplates);
  if (day === null) return [];
  const stage = stages.filter(({ startDayOffset }) => startDayOffset <= day).at(-1) ?? stages[0];
  return stage ? [{ ...stagePart(stage), problem: 'dayTooCrowded', day }] : [];
}

function onlyForProblems(definition: PathwayDefinition): PathwayProblem[] {
  const { taskTemplates, contentItems, assessments, alertRules } = definition;
  return [
    ...taskTemplates.flatMap((task) => named(taskPart(task), onlyForProblem(definition, task))),
    ...contentItems.flatMap((item) => named(contentPart(item), onlyForProblem(definition, item))),
    ...assessments.flatMap((item) => named(assessmentPart(item), onlyForProblem(definition, item))),
    ...alertRules.flatMap((rule) =>
      named(rulePart(definition, rule), onlyForProblem(definition, rule))
    ),
  ];
}

function offsetsProblem(task: TaskTemplate): Problem | null {
  if (!countsFromProcedure(task)) return null;
  const { offsets = [] } = task;
  const slots = new Set(offsets.map(({ slot }) => slot));
  const moments = new Set(offsets.map(({ minutes }) => minutes));
  return Math.min(slots.size, moments.size) < offsets.length ? 'offsetRepeated' : null;
}

function placeProblem(definition: PathwayDefinition, task: TaskTemplate): Problem | null {
  if (!hasStage(definition, task.stageId)) return 'stageRemoved';
  if (task.dayTo < task.dayFrom) return 'lastDayBeforeFirst';
  if (isBeforeStage(definition, task.stageId, task.dayTo)) return 'daysBeforeStage';
  if (task.contentItemId === null) return null;

  const linked = definition.contentItems.find((item) => item.id === task.contentItemId);
  if (!linked) return 'linkedContentRemoved';
  if (!reachesSamePatients(task.onlyFor, linked.onlyFor)) return 'linkedContentForOthers';
  return linked.releaseDayOffset > task.dayFrom ? 'linkedContentComesLater' : null;
}

function contentProblem(
  definition: PathwayDefinition,
  item: ContentItem,
  { mediaIds, pictures }: ClinicFacts
): Problem | null {
  if (!hasStage(definition, item.stageId)) return 'stageRemoved';
  if (isBeforeStage(definition, item.stageId, item.releaseDayOffset)) return 'daysBeforeStage';
  if (item.mediaId !== null && !mediaIds.includes(item.mediaId)) return 'videoFileUnknown';
  if (item.pictures?.some((picture) => !isAmong(pictures, picture))) return 'pictureFileUnknown';
  if (item.kind === 'article') return item.body === '' ? 'articleEmpty' : null;
  if (item.mediaId === null && item.steps.length === 0) return 'videoEmpty';
  return item.captions === '' || hasCues(item.captions) ? null : 'captionsUnreadable';
}

/** Every field must match, because phones fetch a picture by its name and check its length. */
function isAmong(uploads: UploadedPicture[], picture: Picture): boolean {
  return uploads.some(
    ({ mediaId, fileName, bytes, width, height }) =>
      mediaId === picture.mediaId &&
      fileName === picture.fileName &&
      bytes === picture.bytes &&
      width === picture.width &&
      height === picture.height
  );
}

function assessmentProblems(
  definition: PathwayDefinition,
  assessment: Assessment
): PathwayProblem[] {
  const part = assessmentPart(assessment);
  return [
    ...named(part, timingProblem(definition, assessment)),
    ...questionnaireProblems(assessment).map((problem) => ({ ...part, ...problem })),
  ];
}

function timingProblem(definition: PathwayDefinition, assessment: Assessment): Problem | null {
  const { stageId, dueDayOffset, repeat, timePoints = [] } = assessment;
  if (!hasStage(definition, stageId)) return 'stageRemoved';
  if (assessment.isAnyTime) return anyTimeProblem(definition, assessment);
  if (hasTimePoints(assessment)) {
    return timePoints.map((point) => windowProblem(timePoints, point)).find(Boolean) ?? null;
  }
  const lastDay = repeat?.lastDay ?? dueDayOffset;
  if (lastDay < dueDayOffset) return 'lastDayBeforeFirst';
  return isBeforeStage(definition, stageId, lastDay) ? 'daysBeforeStage' : null;
}

function anyTimeProblem(
  { assessments }: PathwayDefinition,
  assessment: Assessment
): Problem | null {
  if (hasTimePoints(assessment)) return 'anyTimeWithTimePoints';
  const others = assessments.filter(({ id, isAnyTime }) => isAnyTime && id !== assessment.id);
  return others.every(({ onlyFor }) => areKeptApart(onlyFor, assessment.onlyFor))
    ? null
    : 'anyTimeTwice';
}

function ownRuleProblem(definition: PathwayDefinition, rule: AlertRule): Problem | null {
  return rule.id.startsWith(BUILT_IN_ID_START) ? 'ruleBuiltIn' : ruleProblem(definition, rule);
}
