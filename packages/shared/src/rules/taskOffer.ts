import type { Task } from '../contracts/tasks';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './calendar';
import { knownTimeOf } from './taskTimes';

/** Only an `open` task is offered. Any other can still be recorded as already done, or skipped. */
export type Offer = 'open' | 'early' | 'late' | 'call';

type Dose = Pick<
  Task,
  'templateId' | 'kind' | 'dueDate' | 'dueAt' | 'needsCall' | 'minutesFromProcedure'
>;

/**
 * A timed medicine is offered from an hour before its time until halfway to the next, so no two of
 * its doses are ever offered together. `known` is every task at hand, of this day and of others.
 */
export function offerOf(task: Dose, known: Dose[], nowMs: number): Offer {
  if (task.needsCall) return 'call';
  if (task.kind !== 'medicine' || task.dueAt === null) return 'open';

  const due = Date.parse(task.dueAt);
  const doses = known.filter(({ templateId }) => templateId === task.templateId);
  // With no earlier dose this is infinite, and sets no limit.
  const previous = Math.max(...instantsOf(doses).filter((dose) => dose < due));

  if (nowMs < Math.max(due - HOUR_MS, (previous + due) / 2)) return 'early';
  return nowMs < (due + nextAfter(task, due, doses)) / 2 ? 'open' : 'late';
}

/** The next dose, or the procedure if that comes first: preparation must not be taken just before it. */
function nextAfter(
  { dueDate, minutesFromProcedure = 0 }: Dose,
  due: number,
  doses: Dose[]
): number {
  const procedure = minutesFromProcedure < 0 ? due - minutesFromProcedure * MINUTE_MS : Infinity;
  const later = instantsOf(doses).filter((dose) => dose > due);
  if (later.length > 0) return Math.min(procedure, ...later);

  // Doses may still follow, in a taper's next step or on a day that is not held. So the day repeats.
  const firstOfDay = Math.min(due, ...instantsOf(doses.filter((dose) => dose.dueDate === dueDate)));
  return Math.min(procedure, firstOfDay + DAY_MS);
}

function instantsOf(doses: Dose[]): number[] {
  return doses.flatMap((dose) => knownTimeOf(dose) ?? []).map((instant) => Date.parse(instant));
}
