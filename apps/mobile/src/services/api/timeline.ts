import { timelineItemSchema } from '@mendalong/shared/contracts/timeline';
import { defineList } from './query';

export const timelineQuery = defineList({
  item: timelineItemSchema,
  keyOf: ({ key }) => key,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/timeline`,
});
