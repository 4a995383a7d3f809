import { pathwaySummarySchema } from '@mendalong/shared/contracts/pathways';
import { defineQuery } from './query';

export const pathwaysQuery = defineQuery({
  schema: pathwaySummarySchema.array(),
  url: () => '/pathways',
});
