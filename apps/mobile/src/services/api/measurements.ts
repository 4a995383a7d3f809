import { historyEntrySchema, type MeasurementType } from '@mendalong/shared/contracts/measurements';
import { pageSchema } from '@mendalong/shared/contracts/paging';
import { defineQuery, withParams } from './query';

export const historyQuery = defineQuery({
  schema: pageSchema(historyEntrySchema),
  url: (enrolmentId: string, type: MeasurementType | null) =>
    withParams(`/enrolments/${enrolmentId}/measurements`, { type }),
});
