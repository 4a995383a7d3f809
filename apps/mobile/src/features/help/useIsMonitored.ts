import { todayQuery } from '#services/api/today.ts';
import { useSpace } from '#store/hooks.ts';
import { useKeptData } from '#store/useServerData.ts';

/** False after a discharge. The profile and Today are both checked, as either may hear first. */
export function useIsMonitored(): boolean {
  const { enrolmentId, status } = useSpace();
  const today = useKeptData(todayQuery(enrolmentId)).data;
  return status !== 'discharged' && !today?.archivesAt;
}
