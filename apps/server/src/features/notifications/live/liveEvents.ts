import { idSchema } from '@mendalong/shared/contracts/fields';
import { pushSchema } from '@mendalong/shared/contracts/pushes';
import { z } from 'zod';

export const LIVE_CHANNEL = 'live';

/** What one server process says to all of them, since any may hold the phone's connection. */
export const liveEventSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('push'), push: pushSchema }),
  z.object({ kind: z.literal('changed'), providerId: idSchema }),
  z.object({ kind: z.literal('changedForMember'), userId: idSchema }),
  z.object({
    kind: z.literal('changedForAllMembers'),
    providerId: idSchema,
    pathwayId: idSchema.optional(),
  }),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;
