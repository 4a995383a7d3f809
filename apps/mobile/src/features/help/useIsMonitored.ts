import { todayQuery } from '#services/api/today.ts';
import { useSpace } from '#store/hooks.ts';
import { useKeptData } from '#store/useServerData.ts';

/** False after a discharge, which either the profile or Today may be the first to bring news of. */
export function useIsMonitored(): boolean {
  const { enrolmentId, status } = useSpace();
  const today = useKeptData(todayQuery(enrolmentId)).data;
  return status !== 'discharged' && !today?.archivesAt;
}
