import type { PathwaySummary } from '@mendalong/shared/contracts/pathways';
import { pathwaysQuery } from '#services/api/pathways.ts';
import { useServerData, type ServerData } from '#store/useServerData.ts';

export function useRosterPathway(pathwayId: string): ServerData<PathwaySummary> {
  const pathways = useServerData(pathwaysQuery());
  return { ...pathways, data: pathways.data?.find(({ id }) => id === pathwayId) };
}
