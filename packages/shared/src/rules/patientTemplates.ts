import type { CheckedDecision, Decision, OwnChangeOf, Regimen } from '../contracts/ownChanges';
import { taskWordsSchema, type PathwayDefinition, type TaskTemplate } from '../contracts/pathways';
import { fieldsIn } from '../contracts/fieldsIn';
import { taskTimingSchema } from '../contracts/taskTiming';
import { standingChanges } from './ownChanges';
import { isForPatient } from './patientOptions';
import { isAsOften, isOutdated, regimenOf, withRegimen } from './regimens';
import { stageDayOn, type Schedule } from './stages';
import { taskKindOf } from './taskNotes';

export type TaskPathway = Pick<PathwayDefinition, 'stages' | 'taskTemplates'>;

/** Both dates are included. With no `until`, it has no end. */
export interface DateSpan {
  from: string;
  until: string | null;
}

/** The pathway's tasks that fit the patient's options, and then their own, with any dates that staff set. */
export function templatesFor(pathway: TaskPathway, schedule: Schedule): TaskTemplate[] {
  return [
    ...pathway.taskTemplates.filter((template) => isForPatient(template, schedule)),
    ...ownTemplates(schedule),
  ].map((template) => {
    const dates = ownDatesOf(template.id, schedule);
    if (!dates) return template;
    return { ...template, kind: taskKindOf(template), ...onCalendar(dates, schedule) };
  });
}

/** A template as it reads on a date. It is found even where the patient's options leave it out. */
export function findTemplate(
  pathway: TaskPathway,
  schedule: Schedule,
  templateId: string,
  date: string
): TaskTemplate | undefined {
  const hasId = ({ id }: TaskTemplate): boolean => id === templateId;
  const template = pathway.taskTemplates.find(hasId) ?? ownTemplates(schedule).find(hasId);
  return template && amendedOn(template, schedule, date);
}

/** With the instructions and times that staff have set for that date. The later change wins. */
export function amendedOn(template: TaskTemplate, schedule: Schedule, date: string): TaskTemplate {
  const kept = keptRegimenOn(template, schedule, date);
  return amendmentsOn(template.id, schedule, date).reduce(
    (amended, { instructions = amended.instructions, times = amended.times }) => ({
      ...amended,
      instructions,
      times,
    }),
    kept ? withRegimen(template, kept) : template
  );
}

/** The pathway's earlier regimen, where a change was made on it and so keeps the patient on it. */
export function keptRegimenOn(
  template: TaskTemplate,
  schedule: Schedule,
  date: string
): Regimen | undefined {
  return amendmentsOn(template.id, schedule, date)
    .map(({ madeFor }) => madeFor)
    .find((madeFor) => madeFor && isOutdated(madeFor, template));
}

/** Notes which regimen a change of instructions or times is made on. No publish alters an own task. */
export function withMadeFor(
  pathway: TaskPathway,
  schedule: Schedule,
  decision: Decision
): CheckedDecision {
  if (decision.action !== 'amend_task') return decision;
  const template = pathway.taskTemplates.find(({ id }) => id === decision.templateId);
  if (!template || template.offsets?.length) return decision;
  const madeFor = keptRegimenOn(template, schedule, decision.from) ?? regimenOf(template);
  return { ...decision, madeFor };
}

/** A change that was made on another regimen than the latest one gives way to it entirely. */
function amendmentsOn(
  templateId: string,
  schedule: Schedule,
  date: string
): OwnChangeOf<'amend_task'>[] {
  const amendments = standingChanges(schedule, 'amend_task').filter(
    (change) => change.templateId === templateId && covers(change, date)
  );
  const latest = amendments.at(-1)?.madeFor;
  return amendments.filter(({ madeFor }) => !madeFor || !latest || isAsOften(madeFor, latest));
}

export function isStoppedOn(templateId: string, schedule: Schedule, date: string): boolean {
  return standingChanges(schedule, 'stop_task').some(
    (change) => change.templateId === templateId && covers(change, date)
  );
}

/** The first and last day that staff gave one of the patient's tasks, if they did. */
export function ownDatesOf(templateId: string, schedule: Schedule): DateSpan | undefined {
  return standingChanges(schedule, 'redate_task')
    .filter((change) => change.templateId === templateId)
    .at(-1);
}

/** The tasks that go by the calendar, and so stay where they are when the start date changes. */
export function idsOnCalendar(schedule: Schedule): string[] {
  return [
    ...(schedule.ownChanges ?? [])
      .filter(({ action }) => action === 'add_task')
      .map(({ id }) => id),
    ...standingChanges(schedule, 'redate_task').map(({ templateId }) => templateId),
  ];
}

function ownTemplates(schedule: Schedule): TaskTemplate[] {
  return standingChanges(schedule, 'add_task').map((change) => ownTemplate(change, schedule));
}

function ownTemplate(change: OwnChangeOf<'add_task'>, schedule: Schedule): TaskTemplate {
  return {
    ...fieldsIn(taskWordsSchema, change),
    ...fieldsIn(taskTimingSchema, change),
    ...onCalendar(change, schedule),
    id: change.id,
    // With no kind, a task that keeps its dates would count as a medicine.
    kind: change.kind ?? 'other',
    // It belongs to no stage, and needs none because it keeps its dates.
    stageId: '',
    contentItemId: null,
  };
}

function onCalendar(
  { from, until }: DateSpan,
  { startDate }: Schedule
): Pick<TaskTemplate, 'dayFrom' | 'dayTo' | 'keepsDates'> {
  return {
    dayFrom: stageDayOn(startDate, from),
    dayTo: until === null ? Infinity : stageDayOn(startDate, until),
    keepsDates: true,
  };
}

export function covers({ from, until }: DateSpan, date: string): boolean {
  return from <= date && (until === null || date <= until);
}
