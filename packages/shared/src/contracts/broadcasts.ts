import { z } from 'zod';
import { dashboardFilterSchema } from './dashboard';
import { sendUpdateRequestSchema } from './updates';

/** How many patients an update to a filtered list goes to. */
export const reachSchema = z.object({
  patients: z.int32().min(0),
  /** How many of them cannot read it until they join. */
  notJoined: z.int32().min(0),
});
export type Reach = z.infer<typeof reachSchema>;

/** `patients` is the number that the sender confirmed. It is refused if the list has since changed. */
export const broadcastRequestSchema = sendUpdateRequestSchema.extend({
  patients: reachSchema.shape.patients,
  filter: dashboardFilterSchema,
});
export type BroadcastRequest = z.infer<typeof broadcastRequestSchema>;
