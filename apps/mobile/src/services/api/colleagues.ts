import { colleagueSchema } from '@mendalong/shared/contracts/colleagues';
import { defineQuery } from './query';

export const colleaguesQuery = defineQuery({
  schema: colleagueSchema.array(),
  url: () => '/colleagues',
});
