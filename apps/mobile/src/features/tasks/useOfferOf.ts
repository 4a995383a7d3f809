import { isSameTask } from '@mendalong/shared/contracts/taskKey';
import type { Task } from '@mendalong/shared/contracts/tasks';
import { offerOf, type Offer } from '@mendalong/shared/rules/taskOffer';
import { useShallow } from 'zustand/react/shallow';
import { planQuery, todayQuery } from '#services/api/today.ts';
import { useConnection, useSpace } from '#store/hooks.ts';
import { useKeptData } from '#store/useServerData.ts';

/** Says whether each of these tasks is offered, and renders again when the clock changes that. */
export function useOfferOf(tasks: Task[]): (task: Task) => Offer {
  const { enrolmentId } = useSpace();
  const today = useKeptData(todayQuery(enrolmentId)).data;
  const plan = useKeptData(planQuery(enrolmentId)).data;
  // The plan may be the older copy, and then begins with days that Today knows better.
  const laterDays = plan?.days.filter(({ date }) => !today || date > today.date) ?? [];
  const known = [
    ...(today ? [...today.lastNight, ...today.tasks] : []),
    ...laterDays.flatMap((day) => day.tasks),
  ];
  const offers = useConnection(
    useShallow(({ lastTick }) => tasks.map((task) => offerOf(task, known, lastTick)))
  );
  return (task) => offers[tasks.findIndex((other) => isSameTask(other, task))] ?? 'open';
}
