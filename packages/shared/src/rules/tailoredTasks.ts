import { fieldsIn } from '../contracts/fieldsIn';
import { decisionSchema } from '../contracts/ownChanges';
import { taskWordsSchema, type TaskTemplate } from '../contracts/pathways';
import { readStored } from '../contracts/stored';
import {
  taskStandingSchema,
  type TailoredTask,
  type TaskStanding,
} from '../contracts/tailoredPlan';
import { taskTimingSchema } from '../contracts/taskTiming';
import { addDays } from './calendar';
import { standingChanges } from './ownChanges';
import { isForPatient, mayBeForPatient } from './patientOptions';
import {
  amendedOn,
  covers,
  keptRegimenOn,
  templatesFor,
  type TaskPathway,
} from './patientTemplates';
import type { GivenTask } from './plannedTask';
import { countsFromProcedure } from './procedureTasks';
import { stageDayOn, type Schedule } from './stages';
import { templateDay } from './taskDays';
import { taskKindOf } from './taskNotes';
import { wasGiven } from './taskPlan';

type Dates = Pick<TailoredTask, 'firstDate' | 'lastDate'>;

/** Every task of the pathway and of the patient's own, with the running ones first. */
export function tailoredTasks(
  pathway: TaskPathway,
  schedule: Schedule,
  today: string,
  given: GivenTask[]
): TailoredTask[] {
  const forOthers = pathway.taskTemplates.filter((template) => !isForPatient(template, schedule));
  const givenBefore = given.filter(({ dueDate }) => dueDate < today);
  const rankOf = ({ standing }: TailoredTask): number =>
    taskStandingSchema.options.indexOf(standing);

  return [...templatesFor(pathway, schedule), ...forOthers]
    .map((template): TailoredTask => {
      const dates = datesOf(pathway, schedule, template, today);
      const readOn = dates.firstDate !== null && dates.firstDate > today ? dates.firstDate : today;
      const amended = amendedOn(template, schedule, readOn);
      return {
        templateId: template.id,
        ...fieldsIn(taskWordsSchema, amended),
        kind: taskKindOf(template),
        ...fieldsIn(taskTimingSchema, amended),
        offsets: template.offsets,
        isOwn: !pathway.taskTemplates.some(({ id }) => id === template.id),
        keepsOldRegimen: keptRegimenOn(template, schedule, readOn) !== undefined,
        standing: standingOf(amended, schedule, dates, today, givenBefore),
        ...dates,
        changes: changesOn(template.id, schedule, today),
      };
    })
    .sort((first, second) => rankOf(first) - rankOf(second));
}

/** The changes to a task that apply today or later. New dates apply for good, even once they are over. */
function changesOn(templateId: string, schedule: Schedule, today: string): TailoredTask['changes'] {
  const added = standingChanges(schedule, 'add_task').filter(({ id }) => id === templateId);
  const changed = (['stop_task', 'amend_task', 'redate_task'] as const)
    .flatMap((action) => standingChanges(schedule, action))
    .filter((change) => change.templateId === templateId)
    .filter(({ action, until }) => action === 'redate_task' || until === null || until >= today);
  return [...added, ...changed]
    .sort((first, second) => first.revision - second.revision)
    .map((change) => ({ id: change.id, decision: readStored(decisionSchema, change) }));
}

function datesOf(
  { stages }: TaskPathway,
  schedule: Schedule,
  template: TaskTemplate,
  today: string
): Dates {
  const day = countsFromProcedure(template)
    ? stageDayOn(schedule.startDate, today)
    : templateDay(stages, schedule, template, today);
  if (day === null) return { firstDate: null, lastDate: null };
  return {
    firstDate: addDays(today, template.dayFrom - day),
    lastDate: template.dayTo === Infinity ? null : addDays(today, template.dayTo - day),
  };
}

function standingOf(
  template: TaskTemplate,
  schedule: Schedule,
  { firstDate, lastDate }: Dates,
  today: string,
  givenBefore: GivenTask[]
): TaskStanding {
  if (!mayBeForPatient(template, schedule)) return 'not_for_patient';
  if (lastDate !== null && lastDate < today) return 'finished';
  if (!isForPatient(template, schedule)) return 'awaits_answer';
  const isOneOff = template.frequency === 'once' && !countsFromProcedure(template);
  if (isOneOff && wasGiven(template, schedule, givenBefore)) return 'finished';

  const stops = standingChanges(schedule, 'stop_task').filter(
    (stop) => stop.templateId === template.id && covers(stop, today)
  );
  if (stops.some(({ until }) => until === null)) return 'stopped';
  if (firstDate === null) return 'other_stage';
  if (firstDate > today) return 'coming';
  return stops.length > 0 ? 'on_hold' : 'running';
}
