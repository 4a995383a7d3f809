import type { Appointment } from '@mendalong/shared/contracts/appointments';
import { isStillToCome } from '@mendalong/shared/rules/appointments';
import { useShallow } from 'zustand/react/shallow';
import { todayQuery } from '#services/api/today.ts';
import { useConnection, useSpace } from '#store/hooks.ts';
import { useKeptData } from '#store/useServerData.ts';

/** Earliest first. With no signal, some may have passed since Today was downloaded. */
export function useComingAppointments(): Appointment[] {
  const held = useKeptData(todayQuery(useSpace().enrolmentId)).data?.appointments ?? [];
  return useConnection(
    useShallow(({ lastTick }) => held.filter((appointment) => isStillToCome(appointment, lastTick)))
  );
}
