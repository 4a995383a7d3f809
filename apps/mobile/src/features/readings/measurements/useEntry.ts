import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import { idsOf } from '@mendalong/shared/rules/sameMeasurement';
import { historyQuery } from '#services/api/measurements.ts';
import { progressQuery } from '#services/api/progress.ts';
import { useSpace } from '#store/hooks.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { useServerData } from '#store/useServerData.ts';
import { useOwnChanges, withOwnChanges, type ShownEntry } from './ownChanges';

/** The entry as it was last changed, by anyone. Undefined once it is deleted. */
export function useEntry(type: MeasurementType, entryId: string): ShownEntry | undefined {
  const { enrolmentId } = useSpace();
  const history = usePagedData(historyQuery(enrolmentId, type)).data ?? [];
  const keptOffline = useServerData(progressQuery(enrolmentId)).data?.recent ?? [];
  const changes = useOwnChanges(0);
  return withOwnChanges([...history, ...keptOffline], changes).find((entry) =>
    idsOf(entry).includes(entryId)
  );
}
