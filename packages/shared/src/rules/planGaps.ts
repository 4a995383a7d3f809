import type { PathwayDefinition } from '../contracts/pathways';
import type { PlanGap } from '../contracts/planGaps';
import { isForPatient, mayBeForPatient, optionAnswersOf } from './patientOptions';
import { isStoppedOn, templatesFor } from './patientTemplates';
import { countsFromProcedure } from './procedureTasks';
import { stageDayOn, type Schedule } from './stages';
import { targetFor } from './targets';

/** `callIds` are the templates whose tasks ask the patient to call today. */
export function planGaps(
  pathway: PathwayDefinition,
  schedule: Schedule,
  today: string,
  callIds: string[]
): PlanGap[] {
  const calling = pathway.taskTemplates.filter(({ id }) => callIds.includes(id));
  const gaps: PlanGap[] = [
    { kind: 'call', names: calling.map(({ title }) => title) },
    { kind: 'start_time', names: tasksWithNoTime(pathway, schedule, today) },
    { kind: 'options', names: openOptions(pathway, schedule) },
    { kind: 'targets', names: missingTargets(pathway, schedule) },
  ];
  return gaps.filter(({ names }) => names.length > 0);
}

/** An unanswered option matters only if the other answers leave some item undecided. */
function openOptions(pathway: PathwayDefinition, schedule: Schedule): string[] {
  const { options = [], taskTemplates, contentItems, assessments, alertRules } = pathway;
  const answers = optionAnswersOf(schedule);
  const unanswered = options.filter(({ id }) => (answers[id] ?? null) === null);
  if (unanswered.length === 0) return [];
  const awaitedIds = [...taskTemplates, ...contentItems, ...assessments, ...alertRules]
    .filter((item) => mayBeForPatient(item, schedule) && !isForPatient(item, schedule))
    .flatMap(({ onlyFor }) => onlyFor?.optionIds ?? []);
  return unanswered.filter(({ id }) => awaitedIds.includes(id)).map(({ label }) => label);
}

function missingTargets(pathway: PathwayDefinition, schedule: Schedule): string[] {
  const { targets = [], alertRules } = pathway;
  return targets
    .filter(({ field }) => targetFor(pathway, schedule, field) === null)
    .filter(({ field }) =>
      alertRules
        .filter((rule) => mayBeForPatient(rule, schedule))
        .some(({ watch }) => watch.kind === 'target' && watch.field === field)
    )
    .map(({ label }) => label);
}

/** Once the procedure and the task's last day have both gone by, a time would change nothing. */
function tasksWithNoTime(pathway: PathwayDefinition, schedule: Schedule, today: string): string[] {
  if (schedule.startTime || !pathway.taskTemplates.some(countsFromProcedure)) return [];
  const day = stageDayOn(schedule.startDate, today);
  return templatesFor(pathway, schedule)
    .filter((template) => countsFromProcedure(template) && day <= Math.max(template.dayTo, 1))
    .filter(({ id }) => !isStoppedOn(id, schedule, today))
    .map(({ title }) => title);
}
