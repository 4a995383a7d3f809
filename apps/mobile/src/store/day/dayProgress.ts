import type { PendingAssessment, ResponseRecord } from '@mendalong/shared/contracts/responses';
import type { RecordOfKind, SyncRecord } from '@mendalong/shared/contracts/sync';
import { isSameTask } from '@mendalong/shared/contracts/taskKey';
import type { Task, TaskState } from '@mendalong/shared/contracts/tasks';
import type { Day, DaySpan } from '@mendalong/shared/contracts/today';
import { correctedTime } from '@mendalong/shared/rules/clockSkew';
import { readingAskedBy, withReadings } from '@mendalong/shared/rules/readingTasks';
import { withRecord } from '@mendalong/shared/rules/taskNotes';

export interface DayProps {
  day: Day;
  /** When the server was asked for `day`. The phone's later entries are laid over it. */
  askedAt: number;
}

type RecordOnTask = RecordOfKind<'task' | 'task_note' | 'measurement'>;

/** The records that may bear on these tasks: their ticks and notes, and readings of their types. */
export function recordsOn(tasks: Task[], records: SyncRecord[]): RecordOnTask[] {
  const askedTypes = tasks.map(readingAskedBy);
  return records.filter((record): record is RecordOnTask => {
    if (record.kind === 'measurement') return askedTypes.includes(record.type);
    const isOnTask = record.kind === 'task' || record.kind === 'task_note';
    return isOnTask && tasks.some((task) => isSameTask(task, record));
  });
}

/**
 * The tasks as they will be once the server has these records, which `author` made. It needs all
 * of a day's reading tasks, since one reading completes only one of them.
 */
export function tasksAfter(
  tasks: Task[],
  records: SyncRecord[],
  author: Task['completedBy'] = null
): Task[] {
  const relevant = recordsOn(tasks, records);
  const ticked = tasks.map((stored) =>
    relevant
      .filter((record) => record.kind !== 'measurement')
      .filter((record) => isSameTask(stored, record))
      .reduce((task, record) => withRecord(task, record, author), stored)
  );
  // A phone with a slow clock must not lose its edit to the copy that it was made on.
  const changes = relevant
    .filter((record) => record.kind === 'measurement')
    .map((record) => ({ ...record, changedAt: correctedTime(record, 0) }));
  return withReadings(ticked, changes, author);
}

export function taskStates({ tasks }: Day, records: SyncRecord[]): TaskState[] {
  return tasksAfter(tasks, records).map(({ state }) => state);
}

/** The day as the server keeps it after midnight, when a task added late and still due is withdrawn. */
export function afterMidnight(day: Day, records: SyncRecord[]): Day {
  const states = taskStates(day, records);
  const isKept = (task: Task, position: number): boolean =>
    !task.isAddedLate || states[position] !== 'due';
  return { ...day, tasks: day.tasks.filter(isKept) };
}

export function unansweredAssessments(
  { assessments }: Day,
  records: ResponseRecord[]
): PendingAssessment[] {
  return assessments.filter((turn) => !records.some((record) => closesTurn(record, turn)));
}

/** A time point is asked until it has a finished response. */
function closesTurn(record: ResponseRecord, turn: PendingAssessment): boolean {
  if (turn.timePoint && record.isUnfinished) return false;
  return record.assessmentId === turn.assessmentId && record.dueDate >= turn.dueDate;
}

export function isDayDone(day: Day, records: SyncRecord[], responses: ResponseRecord[]): boolean {
  return (
    !taskStates(day, records).includes('due') && unansweredAssessments(day, responses).length === 0
  );
}

/** The provider's day in which an instant falls. A traveller's phone may be on another date. */
export function dayAt<Span extends DaySpan>(instantMs: number, days: Span[]): Span | undefined {
  return days.find(
    ({ startsAt, endsAt }) => Date.parse(startsAt) <= instantMs && instantMs < Date.parse(endsAt)
  );
}
