import { failingChannelsSchema } from '@mendalong/shared/contracts/sending';
import { defineQuery } from './query';

export const failingChannelsQuery = defineQuery({
  schema: failingChannelsSchema,
  url: () => '/failing-channels',
});
