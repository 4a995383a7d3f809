import type { Task } from '@mendalong/shared/contracts/tasks';
import type { Day } from '@mendalong/shared/contracts/today';
import { addDays } from '@mendalong/shared/rules/calendar';
import { tasksOfNight } from '@mendalong/shared/rules/lastNight';
import { planQuery, todayQuery } from '#services/api/today.ts';
import { useConnection, useSpace } from '../hooks';
import { useKeptData } from '../useServerData';
import { useDaysAhead } from './useDaysAhead';

interface LastNight {
  /** Empty once the night is over. It includes those that were settled in the evening. */
  tasks: Task[];
  /** When the copy that they come from was asked for. */
  askedAt: number;
}

/** The times of the evening before `day`: from the server's Today, or else from the held days. */
export function useLastNight(day: Day | undefined): LastNight {
  const { enrolmentId } = useSpace();
  const today = useKeptData(todayQuery(enrolmentId));
  const plan = useKeptData(planQuery(enrolmentId));
  const laterDays = useDaysAhead();
  const night = useConnection(({ lastTick }) =>
    day?.nightBefore && lastTick < Date.parse(day.nightBefore.until) ? day.nightBefore : undefined
  );
  if (!day || !night || !today.data) return { tasks: [], askedAt: 0 };

  if (today.data.date === day.date) {
    return { tasks: today.data.lastNight.map(asStillDue), askedAt: today.askedAt };
  }
  const yesterday = addDays(day.date, -1);
  if (today.data.date === yesterday) {
    return { tasks: tasksOfNight(today.data.tasks, night), askedAt: today.askedAt };
  }
  const held = laterDays.find(({ date }) => date === yesterday);
  return { tasks: tasksOfNight(held?.tasks ?? [], night), askedAt: plan.askedAt };
}

/** The server counts it as missed from midnight, but a tick still beats that. */
export function asStillDue(task: Task): Task {
  return task.state === 'missed' ? { ...task, state: 'due' } : task;
}
