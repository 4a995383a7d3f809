import type { Decision } from '../contracts/ownChanges';
import type { PathwayDefinition, TaskTemplate } from '../contracts/pathways';
import { heaviestDay } from './crowdedDay';
import { amendedOn, isStoppedOn, templatesFor } from './patientTemplates';
import { stageDayOn, type Schedule } from './stages';
import { slotsOf } from './taskPlan';

export const KILOBYTE = 1000;

/**
 * In bytes of JSON. A phone stores a copy of up to 1.4 MB. Its plan repeats the words for each of seven
 * days, so seven of `day` and `ownDay`, with the rules, have to fit in that.
 */
export const LARGEST = {
  day: 140 * KILOBYTE,
  ownDay: 40 * KILOBYTE,
  rules: 100 * KILOBYTE,
  library: 1200 * KILOBYTE,
};

/** The ids, dates and state that go with the words of each task or library item. */
const BYTES_BESIDE_WORDS = 400;

type TaskWords = Pick<TaskTemplate, 'title' | 'instructions'>;

export interface PhoneSizes {
  /** Every option's tasks count, and every assessment, since all can be waiting at once. */
  day: { day?: number; bytes: number };
  rules: number;
  library: number;
}

/** The most that a phone is sent of each part of a pathway. */
export function phoneSizesOf(pathway: PathwayDefinition): PhoneSizes {
  const { taskTemplates, assessments, alertRules, contentItems } = pathway;
  const tasks = heaviestDay(taskTemplates, (template) => bytesEachTime(pathway, template));
  return {
    day: { day: tasks?.day, bytes: (tasks?.weight ?? 0) + bytesOf(assessments) },
    rules: bytesOf(alertRules),
    library: bytesOf(contentItems) + contentItems.length * BYTES_BESIDE_WORDS,
  };
}

/** Whether the decision would take what staff have added to one patient's day past its limit. */
export function overfillsOwnDay(
  pathway: PathwayDefinition,
  schedule: Schedule,
  decision: Decision
): boolean {
  if (decision.action !== 'add_task' && decision.action !== 'amend_task') return false;
  const { from } = decision;
  const templates = templatesFor(pathway, schedule)
    .filter(({ dayTo }) => dayTo >= stageDayOn(schedule.startDate, from))
    .filter(({ id }) => !isStoppedOn(id, schedule, from))
    .map((template) => amendedOn(template, schedule, from));
  const addedSoFar = templates.reduce((sum, template) => {
    const published = pathway.taskTemplates.find(({ id }) => id === template.id);
    return sum + bytesInADay(pathway, template) - bytesInADay(pathway, published);
  }, 0);

  const added =
    decision.action === 'add_task'
      ? bytesOfWords(decision) * (decision.times?.length || 1)
      : growthOf(pathway, templates, decision);
  return added > 0 && addedSoFar + added > LARGEST.ownDay;
}

function growthOf(
  pathway: PathwayDefinition,
  templates: TaskTemplate[],
  amendment: Extract<Decision, { action: 'amend_task' }>
): number {
  const before = templates.find(({ id }) => id === amendment.templateId);
  if (!before) return 0;
  const { instructions = before.instructions, times = before.times } = amendment;
  return bytesInADay(pathway, { ...before, instructions, times }) - bytesInADay(pathway, before);
}

function bytesInADay(pathway: PathwayDefinition, template?: TaskTemplate): number {
  return template ? bytesEachTime(pathway, template) * (slotsOf(template).length || 1) : 0;
}

/** A task carries the title and steps of the video that it opens. */
function bytesEachTime({ contentItems }: PathwayDefinition, template: TaskTemplate): number {
  const linked = contentItems.find(({ id }) => id === template.contentItemId);
  const content = linked ? bytesOf([linked.id, linked.title, linked.steps, linked.repetitions]) : 0;
  return bytesOfWords(template) + content;
}

function bytesOfWords({ title, instructions }: TaskWords): number {
  return bytesOf([title, instructions]) + BYTES_BESIDE_WORDS;
}

function bytesOf(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
