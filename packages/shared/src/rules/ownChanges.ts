import type { CheckedDecision, OwnChange, OwnChangeOf } from '../contracts/ownChanges';
import type { Schedule } from './stages';

export function revisionOf({ ownChanges = [] }: Schedule): number {
  return ownChanges.at(-1)?.revision ?? 0;
}

/** The changes of one sort that have not been taken back, oldest first. */
export function standingChanges<Action extends OwnChange['action']>(
  { ownChanges = [] }: Schedule,
  action: Action
): OwnChangeOf<Action>[] {
  const undoneIds = ownChanges.flatMap((change) =>
    change.action === 'undo' ? change.changeId : []
  );
  return ownChanges.filter(
    (change): change is OwnChangeOf<Action> =>
      change.action === action && !undoneIds.includes(change.id)
  );
}

export function withDecision(schedule: Schedule, id: string, decision: CheckedDecision): Schedule {
  const change = { ...decision, id, revision: revisionOf(schedule) + 1 };
  return { ...schedule, ownChanges: [...(schedule.ownChanges ?? []), change] };
}

/** The schedule without the changes that came after `revision`. */
export function asOfRevision(schedule: Schedule, revision: number): Schedule {
  const ownChanges = schedule.ownChanges?.filter((change) => change.revision <= revision);
  return { ...schedule, ownChanges };
}
