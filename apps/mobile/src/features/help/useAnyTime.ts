import type { OpenedAssessment } from '@mendalong/shared/rules/foreseeAdvice';
import { todayQuery } from '#services/api/today.ts';
import { useCanMakeEntries, useSpace } from '#store/hooks.ts';
import { useKeptData } from '#store/useServerData.ts';

/** The assessment for when something is wrong, if there is one and this user may answer it. */
export function useAnyTime(): OpenedAssessment | undefined {
  const today = useKeptData(todayQuery(useSpace().enrolmentId)).data;
  const canAnswer = useCanMakeEntries();
  return canAnswer && today?.anyTime ? { ...today.anyTime, rules: today.rules } : undefined;
}
