import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import { todayQuery } from '../../services/api/today';
import { useSpace } from '../../store/hooks';
import { useKeptData } from '../../store/useServerData';

/** The rules travel with Today, so a phone that can show a question can also give its advice. */
export function useAdviceRules(): AlertRule[] {
  const { enrolmentId } = useSpace();
  return useKeptData(todayQuery(enrolmentId)).data?.rules ?? [];
}
