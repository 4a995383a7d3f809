import { z } from 'zod';
import { instantSchema } from './fields';
import { channelSchema } from './invites';

/** The channels on which messages are failing now, for administrators. Empty while all is well. */
export const failingChannelsSchema = z.array(
  z.object({
    channel: channelSchema,
    /** The first failure since the last message that went. */
    since: instantSchema,
  })
);
export type FailingChannels = z.infer<typeof failingChannelsSchema>;
