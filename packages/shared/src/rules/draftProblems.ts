import type { AlertRule, ReadingField } from '../contracts/alertRules';
import {
  ruleDaysSchema,
  type PathwayDocument,
  type PathwayPart,
  type PathwayProblem,
} from '../contracts/drafts';
import type {
  Assessment,
  ContentItem,
  PathwayDefinition,
  Stage,
  TaskTemplate,
} from '../contracts/pathways';
import type { Problem } from '../text/problems';
import { isBreachedBy } from './breaches';
import { parseCaptions } from './captions';
import { LIMITS } from './measurementLimits';
import {
  assessmentPart,
  contentPart,
  rulePart,
  stagePart,
  taskPart,
  watchedBy,
  wholePart,
} from './pathwayParts';
import { questionnaireProblems } from './questionnaireProblems';
import { answerScale, scoreScale, type Scale } from './scales';

/** What the draft itself cannot tell. */
export interface ClinicFacts {
  /** The provider's own uploads. */
  mediaIds: string[];
  /** The published stages that staff hold patients in. */
  heldStages: Stage[];
  /** The other pathways that staff can enrol a patient on. */
  otherNames: string[];
}

const PERCENTAGES = Array.from({ length: 101 }, (_unused, percent) => percent);

/** A draft may be saved with any of these, and published with none. */
export function draftProblems(document: PathwayDocument, facts: ClinicFacts): PathwayProblem[] {
  const { definition } = document;
  const { stages, contentItems, taskTemplates, assessments, alertRules } = definition;
  const lostStages = facts.heldStages.filter((held) => !hasStage(definition, held.id));
  return [
    ...named(wholePart(document.name), wholeProblem(document, facts)),
    ...lostStages.flatMap((stage) => named(stagePart(stage), 'heldStageRemoved')),
    ...stages.flatMap((stage) => named(stagePart(stage), stageProblem(stages, stage))),
    ...taskTemplates.flatMap((task) => named(taskPart(task), taskProblem(definition, task))),
    ...contentItems.flatMap((item) =>
      named(contentPart(item), contentProblem(definition, item, facts))
    ),
    ...assessments.flatMap((assessment) => assessmentProblems(definition, assessment)),
    ...alertRules.flatMap((rule) =>
      named(rulePart(definition, rule), ruleProblem(definition, rule))
    ),
  ];
}

function named(part: PathwayPart, problem: Problem | null): PathwayProblem[] {
  return problem ? [{ ...part, problem }] : [];
}

function hasStage({ stages }: PathwayDefinition, stageId: string): boolean {
  return stages.some((stage) => stage.id === stageId);
}

function wholeProblem({ name, definition }: PathwayDocument, facts: ClinicFacts): Problem | null {
  if (definition.stages.length === 0) return 'noStages';
  const isTaken = facts.otherNames.some((other) => other.toLowerCase() === name.toLowerCase());
  return isTaken ? 'pathwayNameTaken' : null;
}

function stageProblem(stages: Stage[], stage: Stage): Problem | null {
  const onSameDay = stages.filter((other) => other.startDayOffset === stage.startDayOffset);
  return onSameDay.length > 1 ? 'stagesShareDay' : null;
}

function taskProblem(definition: PathwayDefinition, task: TaskTemplate): Problem | null {
  if (!hasStage(definition, task.stageId)) return 'stageRemoved';
  if (task.dayTo < task.dayFrom) return 'lastDayBeforeFirst';
  if (task.contentItemId === null) return null;

  const linked = definition.contentItems.find((item) => item.id === task.contentItemId);
  if (!linked) return 'linkedContentRemoved';
  return linked.releaseDayOffset > task.dayFrom ? 'linkedContentComesLater' : null;
}

function contentProblem(
  definition: PathwayDefinition,
  item: ContentItem,
  { mediaIds }: ClinicFacts
): Problem | null {
  if (!hasStage(definition, item.stageId)) return 'stageRemoved';
  if (item.mediaId !== null && !mediaIds.includes(item.mediaId)) return 'videoFileUnknown';
  if (item.kind === 'article') return item.body === '' ? 'articleEmpty' : null;
  if (item.mediaId === null && item.steps.length === 0) return 'videoEmpty';
  return item.captions === '' || parseCaptions(item.captions).length > 0
    ? null
    : 'captionsUnreadable';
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

function timingProblem(
  definition: PathwayDefinition,
  { stageId, dueDayOffset, repeat }: Assessment
): Problem | null {
  if (!hasStage(definition, stageId)) return 'stageRemoved';
  return repeat && repeat.lastDay < dueDayOffset ? 'lastDayBeforeFirst' : null;
}

/** A rule that can never be broken is a problem too: staff would trust an alarm that cannot ring. */
export function ruleProblem(definition: PathwayDefinition, rule: AlertRule): Problem | null {
  const { assessment, question } = watchedBy(definition, rule.watch);
  switch (rule.watch.kind) {
    case 'answer':
      if (!assessment) return 'ruleAssessmentRemoved';
      return question ? reachProblem(rule, answerScale(question)) : 'ruleQuestionRemoved';
    case 'score':
      if (!assessment) return 'ruleAssessmentRemoved';
      if (assessment.questions.every(({ weight }) => weight === 0)) return 'ruleWithoutScore';
      return reachProblem(rule, scoreScale(assessment));
    case 'adherence':
      return reachProblem(rule, PERCENTAGES);
    case 'no_reading':
      return ruleDaysSchema.safeParse(rule.threshold).success ? null : 'daysOutOfRange';
    case 'out_of_range':
      return 'ruleBuiltIn';
    case 'reading':
      // A value outside the limits is never stored, and so is never judged.
      return reachProblem(rule, LIMITS[rule.watch.field]);
    case 'rise':
      return riseProblem(rule, rule.watch.field);
  }
}

function riseProblem(rule: AlertRule, field: ReadingField): Problem | null {
  const widest = LIMITS[field].max - LIMITS[field].min;
  return Math.abs(rule.threshold) < widest ? null : 'ruleOutOfReach';
}

function reachProblem(rule: AlertRule, scale: Scale): Problem | null {
  const candidates = Array.isArray(scale)
    ? scale
    : [scale.min, rule.threshold, scale.max].filter(
        (value) => value >= scale.min && value <= scale.max
      );
  return candidates.some((value) => isBreachedBy(rule, value)) ? null : 'ruleOutOfReach';
}
