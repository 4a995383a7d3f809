import { listedUseSchema } from '@mendalong/shared/contracts/asNeeded';
import { defineList } from './query';

export const taskUsesQuery = defineList({
  item: listedUseSchema,
  keyOf: ({ id }) => id,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/task-uses`,
});
