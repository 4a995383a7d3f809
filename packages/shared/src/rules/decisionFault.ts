import type { Decision } from '../contracts/ownChanges';
import type { PathwayDefinition } from '../contracts/pathways';
import type { Problem } from '../text/problems';
import { isWithinLimits } from './measurementLimits';
import { standingChanges } from './ownChanges';
import { amendedOn, templatesFor } from './patientTemplates';
import { countsFromProcedure } from './procedureTasks';
import type { Schedule } from './stages';
import { taskProblem } from './taskProblem';

/** Which field of a decision is wrong, and why. */
export interface Fault {
  field: string;
  problem: Problem;
}

type AboutTask = Extract<Decision, { templateId: string }>;

export function decisionFault(
  pathway: PathwayDefinition,
  schedule: Schedule,
  today: string,
  decision: Decision
): Fault | null {
  switch (decision.action) {
    case 'add_task':
      return datesFault(decision, today) ?? faultAt('frequency', taskProblem(decision));
    case 'stop_task':
    case 'amend_task':
    case 'redate_task':
      return taskFault(pathway, schedule, decision) ?? datesFault(decision, today);
    case 'undo': {
      const changes = (['add_task', 'stop_task', 'amend_task', 'redate_task'] as const).flatMap(
        (action) => standingChanges(schedule, action)
      );
      return unlessListed('changeId', changes, decision.changeId);
    }
    case 'answer_options': {
      const ids = Object.keys(decision.answers);
      return ids.map((id) => unlessListed('answers', pathway.options, id)).find(Boolean) ?? null;
    }
    case 'set_target': {
      const { field, value } = decision;
      if (!pathway.targets?.some((target) => target.field === field)) {
        return { field: 'field', problem: 'notInPlan' };
      }
      const isPossible = value === null || isWithinLimits(field, value);
      return isPossible ? null : { field: 'value', problem: `${field}OutOfRange` };
    }
    case 'set_appointment':
      return decision.date < today ? { field: 'date', problem: 'dateInPast' } : null;
    case 'cancel_appointment': {
      const made = standingChanges(schedule, 'set_appointment');
      const isKnown = made.some(({ appointmentId }) => appointmentId === decision.appointmentId);
      return isKnown ? null : { field: 'appointmentId', problem: 'notInPlan' };
    }
  }
}

/** A change cannot reach into the past. A task that has begun keeps its first day, though. */
function datesFault(
  { action, from, until }: Extract<Decision, { from: string }>,
  today: string
): Fault | null {
  if (until !== null && until < from) return { field: 'until', problem: 'lastDayBeforeFirst' };
  if (action !== 'redate_task') {
    return from < today ? { field: 'from', problem: 'dateInPast' } : null;
  }
  return until !== null && until < today ? { field: 'until', problem: 'dateInPast' } : null;
}

function taskFault(
  pathway: PathwayDefinition,
  schedule: Schedule,
  decision: AboutTask
): Fault | null {
  const template = templatesFor(pathway, schedule).find(({ id }) => id === decision.templateId);
  if (!template) return { field: 'templateId', problem: 'notInPlan' };
  if (decision.action === 'stop_task') return null;

  const isCounted = countsFromProcedure(template);
  if (decision.action === 'redate_task') {
    return isCounted ? { field: 'from', problem: 'countsFromProcedure' } : null;
  }
  const { instructions, times } = decision;
  if (!times) return faultAt('instructions', instructions === undefined ? 'nothingChanged' : null);
  if (isCounted) return { field: 'times', problem: 'countsFromProcedure' };
  return faultAt('times', taskProblem({ ...amendedOn(template, schedule, decision.from), times }));
}

function faultAt(field: string, problem: Problem | null): Fault | null {
  return problem && { field, problem };
}

function unlessListed(
  field: string,
  items: { id: string }[] | undefined,
  id: string
): Fault | null {
  return items?.some((item) => item.id === id) ? null : { field, problem: 'notInPlan' };
}
