import { seenReportsSchema } from '@mendalong/shared/contracts/seenReports';
import { defineQuery } from './query';

export const seenReportsQuery = defineQuery({
  schema: seenReportsSchema,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/seen-reports`,
  keepOffline: true,
});
