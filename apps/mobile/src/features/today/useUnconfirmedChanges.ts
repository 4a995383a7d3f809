import type { ToldChange } from '@mendalong/shared/contracts/listedChanges';
import { todayQuery } from '#services/api/today.ts';
import { useSpace } from '#store/hooks.ts';
import { useOwnRecords } from '#store/useOwnRecords.ts';
import { useKeptData } from '#store/useServerData.ts';

/** The care team's changes, without those that this phone has confirmed since it fetched them. */
export function useUnconfirmedChanges(): ToldChange[] {
  const { data, askedAt } = useKeptData(todayQuery(useSpace().enrolmentId));
  const confirmations = useOwnRecords('change_confirmation', askedAt);
  return (data?.changes ?? []).filter((change) =>
    confirmations.every(({ revision }) => revision < change.revision)
  );
}
