import { keyOfTask } from '../contracts/taskKey';
import type { Task } from '../contracts/tasks';
import type { Day, DaySpan } from '../contracts/today';
import { asNeededOn } from './asNeeded';
import { pendingAssessments, type AnsweredTurns } from './assessmentTurns';
import { buildTask } from './buildTask';
import { nightBefore } from './lastNight';
import { revisionOf } from './ownChanges';
import type { GivenTask, PlannedTask } from './plannedTask';
import { stageDayOn, stageOn, type Schedule } from './stages';
import { planTasks } from './taskPlan';
import type { PathwayVersion } from './versions';
import type { Zone } from './zone';

/** What the patient has already been given or has answered. */
export interface History {
  givenTasks: GivenTask[];
  answered: AnsweredTurns;
}

/** Days that have not begun, as the patient will find them if nothing changes. */
export function forecastDays(
  pathway: PathwayVersion,
  schedule: Schedule,
  spans: DaySpan[],
  history: History,
  zone: Zone
): Day[] {
  const dates = spans.map((span) => span.date);
  const tasks = planTasks(pathway, schedule, dates, history.givenTasks, zone);
  return spans.map((span) => ({
    stageDay: stageDayOn(schedule.startDate, span.date),
    stage: stageOn(pathway.stages, schedule, span.date),
    tasks: tasks
      .filter((task) => task.dueDate === span.date)
      .map((task) => dueTask(pathway, schedule, task)),
    asNeeded: asNeededOn(pathway, schedule, span.date),
    assessments: pendingAssessments(pathway, schedule, span.date, history.answered),
    nightBefore: nightBefore(span.date, schedule, zone),
    ...span,
  }));
}

function dueTask(pathway: PathwayVersion, schedule: Schedule, task: PlannedTask): Task {
  return buildTask(pathway, schedule, {
    ...keyOfTask(task),
    versionId: pathway.versionId,
    revision: revisionOf(schedule),
    dueAt: task.dueAt,
    needsCall: task.needsCall,
    state: 'due',
    notes: [],
    completedBy: null,
    completedAt: null,
  });
}
