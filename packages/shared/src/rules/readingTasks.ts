import type { Measurement, MeasurementType } from '../contracts/measurements';
import { taskKeyText, type TaskKey } from '../contracts/taskKey';
import type { Task } from '../contracts/tasks';
import { HOUR_MS } from './calendar';
import { asRevisions, type Revision } from './measurementChanges';
import { timeMeasured } from './measurementLimits';
import { replacedIds } from './replacedEntries';
import { withArrivals } from './withArrivals';

/** A task for any time of day takes a reading, unless a timed one is nearer to it than this. */
const ANY_TIME_DISTANCE_MS = HOUR_MS;

export type ReadingTask = TaskKey & Pick<Task, 'reading' | 'dueAt'>;
export type DatedReading = Pick<Measurement, 'id' | 'type' | 'date' | 'start' | 'end'>;

/** Undefined for a task of any other kind. */
export function readingAskedBy({
  kind,
  reading,
}: Pick<Task, 'kind' | 'reading'>): MeasurementType | undefined {
  return kind === 'reading' ? reading : undefined;
}

/**
 * Which reading completes which of the tasks that no person has settled. A reading completes at
 * most one, of its own type and date. The nearest pairs are made first, so the order in which the
 * readings arrived makes no difference.
 */
export function pairWithReadings<Open extends ReadingTask, Reading extends DatedReading>(
  tasks: Open[],
  readings: Reading[]
): Map<Open, Reading> {
  const candidates = tasks
    .flatMap((task) =>
      readings
        .filter(({ type, date }) => type === task.reading && date === task.dueDate)
        .map((reading) => ({ task, reading, distanceMs: distanceBetween(task, reading) }))
    )
    .sort(
      (first, second) =>
        first.distanceMs - second.distanceMs ||
        timeMeasured(first.reading) - timeMeasured(second.reading) ||
        first.reading.id.localeCompare(second.reading.id) ||
        taskKeyText(first.task).localeCompare(taskKeyText(second.task))
    );
  const pairs = new Map<Open, Reading>();
  const taken = new Set<Reading>();
  for (const { task, reading } of candidates) {
    if (pairs.has(task) || taken.has(reading)) continue;
    pairs.set(task, reading);
    taken.add(reading);
  }
  return pairs;
}

/** A day's tasks as they will be once the server has these changes, which `author` made. */
export function withReadings(
  tasks: Task[],
  changes: Revision[],
  author: Task['completedBy']
): Task[] {
  const open = tasks.filter(isOpenToReadings);
  if (open.length === 0) return tasks;
  const known = asRevisions(tasks.flatMap(({ measurement }) => measurement ?? []));
  const live = withArrivals(known, changes).filter(({ isDeleted }) => !isDeleted);
  const replaced = replacedIds(live);
  const pairs = pairWithReadings(
    open,
    live.filter(({ id }) => !replaced.has(id))
  );
  return tasks.map((task) => {
    const measurement = pairs.get(task);
    if (!measurement) return task.measurement ? freed(task) : task;
    const holder = tasks.find((other) => other.measurement?.id === measurement.id);
    return {
      ...task,
      state: 'done',
      measurement,
      completedBy: holder ? holder.completedBy : author,
      completedAt: new Date(timeMeasured(measurement)).toISOString(),
    };
  });
}

function isOpenToReadings(task: Task): boolean {
  if (!readingAskedBy(task)) return false;
  return task.state === 'due' || task.state === 'missed' || Boolean(task.measurement);
}

function freed(task: Task): Task {
  return { ...task, state: 'due', measurement: null, completedBy: null, completedAt: null };
}

function distanceBetween({ dueAt }: ReadingTask, reading: DatedReading): number {
  if (dueAt === null) return ANY_TIME_DISTANCE_MS;
  return Math.abs(Date.parse(dueAt) - timeMeasured(reading));
}
