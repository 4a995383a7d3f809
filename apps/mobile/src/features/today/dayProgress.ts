import type { PendingAssessment, ResponseRecord } from '@mendalong/shared/contracts/responses';
import type { TaskRecord, TaskState } from '@mendalong/shared/contracts/tasks';
import type { Day } from '@mendalong/shared/contracts/today';
import { latestRecordFor } from '../tasks/latestRecordFor';

export interface DayProps {
  day: Day;
  /** When the server was asked for `day`. The phone's later entries are laid over it. */
  askedAt: number;
}

export function taskStates({ tasks }: Day, records: TaskRecord[]): TaskState[] {
  return tasks.map((task) => (latestRecordFor(task, records) ?? task).state);
}

export function unansweredAssessments(
  { assessments }: Day,
  records: ResponseRecord[]
): PendingAssessment[] {
  return assessments.filter(
    ({ assessmentId, dueDate }) =>
      !records.some((record) => record.assessmentId === assessmentId && record.dueDate >= dueDate)
  );
}

export function isDayDone(day: Day, tasks: TaskRecord[], responses: ResponseRecord[]): boolean {
  return (
    !taskStates(day, tasks).includes('due') && unansweredAssessments(day, responses).length === 0
  );
}
