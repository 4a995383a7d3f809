import { isSameTask } from '@mendalong/shared/contracts/taskKey';
import type { Task } from '@mendalong/shared/contracts/tasks';
import { offerOf, type Offer } from '@mendalong/shared/rules/taskOffer';
import { useShallow } from 'zustand/react/shallow';
import { todayQuery } from '#services/api/today.ts';
import { useDaysAhead } from '#store/day/useDaysAhead.ts';
import { useConnection, useSpace } from '#store/hooks.ts';
import { useKeptData } from '#store/useServerData.ts';

/** Says whether each of these tasks is offered, and renders again when the clock changes that. */
export function useOfferOf(tasks: Task[]): (task: Task) => Offer {
  const { enrolmentId } = useSpace();
  const today = useKeptData(todayQuery(enrolmentId)).data;
  const laterDays = useDaysAhead();
  const known = [
    ...(today ? [...today.lastNight, ...today.tasks] : []),
    ...laterDays.flatMap((day) => day.tasks),
  ];
  const offers = useConnection(
    useShallow(({ lastTick }) => tasks.map((task) => offerOf(task, known, lastTick)))
  );
  return (task) => offers[tasks.findIndex((other) => isSameTask(other, task))] ?? 'open';
}
