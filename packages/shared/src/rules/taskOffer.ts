import type { Task } from '../contracts/tasks';
import { HOUR_MS } from './calendar';
import { knownTimeOf } from './taskTimes';

/** Only an `open` task is offered. Any other can still be recorded as already done, or skipped. */
export type Offer = 'open' | 'early' | 'late' | 'call';

type Dose = Pick<Task, 'templateId' | 'kind' | 'dueAt' | 'needsCall'>;

/**
 * A timed medicine is offered from an hour before its time until halfway to the next, so no two of
 * its doses are ever offered together. `known` is every task at hand, of this day and of others.
 */
export function offerOf(task: Dose, known: Dose[], nowMs: number): Offer {
  if (task.needsCall) return 'call';
  if (task.kind !== 'medicine' || task.dueAt === null) return 'open';

  const due = Date.parse(task.dueAt);
  const doses = known
    .filter(({ templateId }) => templateId === task.templateId)
    .flatMap((dose) => knownTimeOf(dose) ?? [])
    .map((instant) => Date.parse(instant));
  // With no dose on one side, these are infinite and set no limit.
  const previous = Math.max(...doses.filter((dose) => dose < due));
  const next = Math.min(...doses.filter((dose) => dose > due));

  if (nowMs < Math.max(due - HOUR_MS, (previous + due) / 2)) return 'early';
  return nowMs < (due + next) / 2 ? 'open' : 'late';
}
