import type { PendingAssessment, ResponseRecord } from '@mendalong/shared/contracts/responses';
import { isSameTask } from '@mendalong/shared/contracts/taskKey';
import type { Task, TaskRecord, TaskState } from '@mendalong/shared/contracts/tasks';
import type { Day } from '@mendalong/shared/contracts/today';

export interface DayProps {
  day: Day;
  /** When the server was asked for `day`. The phone's later entries are laid over it. */
  askedAt: number;
}

function stateOf(task: Task, records: TaskRecord[]): TaskState {
  const latest = records.filter((record) => isSameTask(task, record)).at(-1);
  return (latest ?? task).state;
}

export function taskStates({ tasks }: Day, records: TaskRecord[]): TaskState[] {
  return tasks.map((task) => stateOf(task, records));
}

/** The day as the server keeps it after midnight, when a task added late and still due is withdrawn. */
export function afterMidnight(day: Day, records: TaskRecord[]): Day {
  const isWithdrawn = (task: Task): boolean =>
    task.isAddedLate === true && stateOf(task, records) === 'due';
  return { ...day, tasks: day.tasks.filter((task) => !isWithdrawn(task)) };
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

/** The provider's day in which an instant falls. A traveller's phone may be on another date. */
export function dayAt(instantMs: number, days: Day[]): Day | undefined {
  return days.find(
    ({ startsAt, endsAt }) => Date.parse(startsAt) <= instantMs && instantMs < Date.parse(endsAt)
  );
}
