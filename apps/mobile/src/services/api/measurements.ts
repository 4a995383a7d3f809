import {
  historyEntrySchema,
  type HistoryEntry,
  type MeasurementType,
} from '@mendalong/shared/contracts/measurements';
import { pageSchema, type Page } from '@mendalong/shared/contracts/paging';
import type { ApiClient } from './client';
import { defineList, withParams } from './query';

export const historyQuery = defineList({
  item: historyEntrySchema,
  keyOf: ({ id }) => id,
  url: (enrolmentId: string, type: MeasurementType | null) =>
    withParams(`/enrolments/${enrolmentId}/measurements`, { type }),
});

export async function fetchWholeHistory(
  api: ApiClient,
  enrolmentId: string,
  type: MeasurementType
): Promise<HistoryEntry[]> {
  const { url } = historyQuery(enrolmentId, type);
  const schema = pageSchema(historyEntrySchema);
  const entries: HistoryEntry[] = [];
  let offset: number | null = 0;
  while (offset !== null) {
    const page: Page<HistoryEntry> = await api.get(withParams(url, { offset }), schema);
    entries.push(...page.items);
    offset = page.nextOffset;
  }
  return entries;
}
