import { keyOfTask } from '../contracts/taskKey';
import type { Task } from '../contracts/tasks';
import type { Day, DaySpan } from '../contracts/today';
import { pendingAssessments, type AnsweredTurns } from './assessmentTurns';
import { buildTask } from './buildTask';
import { stageDayOn, stageOn, type Schedule } from './stages';
import { planTasks, type PlannedTask } from './taskPlan';
import type { PathwayVersion } from './versions';

/** What the patient has already been given or has answered. */
export interface History {
  issuedOnceIds: string[];
  answered: AnsweredTurns;
}

/** Days that have not begun, as the patient will find them if nothing changes. */
export function forecastDays(
  pathway: PathwayVersion,
  schedule: Schedule,
  spans: DaySpan[],
  history: History
): Day[] {
  const dates = spans.map((span) => span.date);
  const tasks = planTasks(pathway, schedule, dates, history.issuedOnceIds);
  return spans.map((span) => ({
    stageDay: stageDayOn(schedule.startDate, span.date),
    stage: stageOn(pathway.stages, schedule, span.date),
    tasks: tasks.filter((task) => task.dueDate === span.date).map((task) => dueTask(pathway, task)),
    assessments: pendingAssessments(pathway, schedule, span.date, history.answered),
    ...span,
  }));
}

function dueTask(pathway: PathwayVersion, task: PlannedTask): Task {
  return buildTask(pathway, {
    ...keyOfTask(task),
    versionId: pathway.versionId,
    state: 'due',
    notes: [],
    completedBy: null,
    completedAt: null,
  });
}
