import type { Places } from '@mendalong/shared/contracts/providerSettings';
import { useEffect } from 'react';
import type { Query } from '#services/api/query.ts';
import { useKeptData } from '#store/useServerData.ts';

/** The list is long and its names never change, so it is fetched once and not on every refresh. */
export function usePlaceName(query: Query<Places>, value: string): string | undefined {
  const { data, refresh } = useKeptData(query);
  useEffect(() => void refresh(), [refresh]);
  return data?.items.find((place) => place.value === value)?.label;
}
