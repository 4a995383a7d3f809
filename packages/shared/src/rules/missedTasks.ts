import type { AlertRule } from '../contracts/alertRules';
import { isTimeToBreach, longestBreach } from './lapses';
import { runsIn } from './runs';

/** Names an instance among those of one template. */
export interface TaskTurn {
  dueDate: string;
  slot: number;
}

interface JudgedTurn extends TaskTurn {
  /** It was skipped, or was missed and can no longer be ticked as last night's. */
  isUndone: boolean;
}

export interface NoticedRun {
  turns: TaskTurn[];
  /** The day of its breach, or on which that alert was resolved. */
  noticedOn: string;
}

interface TaskRecordSoFar {
  /** In time order, without those that were withdrawn. */
  turns: JudgedTurn[];
  /** Turns before this date have been judged already. They only lengthen a later one's run. */
  since: string;
  /** Oldest first. */
  noticed: NoticedRun[];
}

/** The runs of skipped and missed turns that break a task's rule now. A run's length is its value. */
export function alertingTaskRuns(
  rule: AlertRule,
  { turns, since, noticed }: TaskRecordSoFar,
  today: string
): TaskTurn[][] {
  return runsIn(turns, ({ isUndone }) => isUndone).flatMap((run) => {
    const dates = run.map(({ dueDate }) => dueDate);
    const length = longestBreach(rule, dates, since);
    const keys = new Set(run.map(keyOf));
    const last = noticed.filter((each) => each.turns.some((turn) => keys.has(keyOf(turn)))).at(-1);
    if (length === 0 || !isTimeToBreach(rule, last?.noticedOn ?? null, today)) return [];
    return [run.slice(0, length).map(({ dueDate, slot }) => ({ dueDate, slot }))];
  });
}

function keyOf({ dueDate, slot }: TaskTurn): string {
  return `${dueDate} ${slot}`;
}
