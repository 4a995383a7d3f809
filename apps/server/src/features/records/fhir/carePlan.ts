import type { Annotation, CarePlan, Task } from '@medplum/fhirtypes';
import type { ListedUse } from '@mendalong/shared/contracts/asNeeded';
import { knownTimeOf } from '@mendalong/shared/rules/taskTimes';
import type { Episode } from '../episodes.repository';
import { personOf, referenceTo, unlessEmpty } from './elements';
import type { TaskEntry } from './entries.repository';
import { changeNotesOf, goalsOf } from './ownPlan';

const TASK_STATUSES: Record<TaskEntry['task']['state'], Task['status']> = {
  due: 'requested',
  done: 'completed',
  skipped: 'rejected',
  missed: 'failed',
};

export function carePlanOf(episode: Episode): CarePlan {
  const { enrolledOn, dischargedOn, schedule } = episode;
  const goals = goalsOf(episode);
  return {
    resourceType: 'CarePlan',
    id: episode.enrolmentId,
    contained: unlessEmpty(goals),
    status: carePlanStatus(episode),
    intent: 'plan',
    title: episode.pathwayName,
    description: unlessEmpty(episode.treatment),
    subject: referenceTo('Patient', episode.patientId),
    // Preparation comes before the start date, and so may a discharge.
    period: {
      start: enrolledOn < schedule.startDate ? enrolledOn : schedule.startDate,
      end: dischargedOn ?? undefined,
    },
    created: enrolledOn,
    author: { display: episode.provider.name },
    contributor: [{ display: episode.assignedStaffName }],
    goal: unlessEmpty(goals.map(({ id }) => ({ reference: `#${id}` }))),
    note: [{ text: startNoteOf(episode) }, ...changeNotesOf(episode), ...reasonNotesOf(episode)],
  };
}

export function taskOf(episode: Episode, { id, task }: TaskEntry): Task {
  const patient = referenceTo('Patient', episode.patientId);
  const hasNote = task.note !== '';
  const isSkipped = task.state === 'skipped';
  const waitsForCall = task.state === 'due' && task.needsCall === true;
  const due = knownTimeOf(task) ?? task.dueDate;
  return {
    resourceType: 'Task',
    id,
    basedOn: [referenceTo('CarePlan', episode.enrolmentId)],
    status: waitsForCall ? 'on-hold' : TASK_STATUSES[task.state],
    statusReason: isSkipped ? { text: task.note } : undefined,
    businessStatus: { text: task.state },
    intent: 'plan',
    code: { text: task.title },
    description: unlessEmpty(task.instructions),
    for: patient,
    owner: task.completedAt ? personOf(episode, task.completedBy) : patient,
    executionPeriod: task.completedAt ? { end: task.completedAt } : undefined,
    restriction: { period: { start: due, end: due } },
    input: [{ type: { text: 'Kind of task' }, valueCode: task.kind }],
    note: hasNote && !isSkipped ? [{ text: task.note }] : undefined,
  };
}

/** One use of an as-needed task. Nobody asked for it on that date, so it has no `restriction`. */
export function asNeededTaskOf(episode: Episode, use: ListedUse): Task {
  return {
    resourceType: 'Task',
    id: use.id,
    basedOn: [referenceTo('CarePlan', episode.enrolmentId)],
    status: 'completed',
    businessStatus: { text: use.isTooSoon ? 'as needed, too soon' : 'as needed' },
    intent: 'plan',
    code: { text: use.task.title },
    description: unlessEmpty(use.task.instructions),
    for: referenceTo('Patient', episode.patientId),
    owner: personOf(episode, use.author),
    executionPeriod: { end: use.usedAt },
  };
}

function startNoteOf({ schedule, timeZone }: Episode): string {
  const day = `Day 1 of the pathway is ${schedule.startDate}.`;
  if (!schedule.startTime) return day;
  return `${day} The procedure's time is ${schedule.startTime} (${timeZone}).`;
}

/** A CarePlan has no element for why it ended. */
function reasonNotesOf({ dischargeReason }: Episode): Annotation[] {
  return dischargeReason ? [{ text: `Reason for discharge: ${dischargeReason}.` }] : [];
}

function carePlanStatus({ status, schedule, joinedOn, wasCutShort }: Episode): CarePlan['status'] {
  switch (status) {
    case 'invited':
      return 'draft';
    case 'active':
      return schedule.isPaused ? 'on-hold' : 'active';
    case 'discharged':
      return joinedOn && !wasCutShort ? 'completed' : 'revoked';
  }
}
