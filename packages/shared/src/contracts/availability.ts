import { z } from 'zod';
import { dispatchSchema } from './dispatches';
import { idSchema } from './fields';

export const availabilityRequestSchema = z.object({
  isAway: z.boolean(),
  /** The colleague who covers. If there is none, the admins do. */
  coverId: idSchema.nullable(),
});
export type AvailabilityRequest = z.infer<typeof availabilityRequestSchema>;

const nightDutySchema = z.object({
  /** Whether it is out of hours at present. */
  isNow: z.boolean(),
  onCallId: idSchema,
  /** The colleague on call or, while they are away, their cover. Null if the administrators stand in. */
  onDuty: z.object({ id: idSchema, name: z.string() }).nullable(),
});
export type NightDuty = z.infer<typeof nightDutySchema>;

export const availabilitySchema = availabilityRequestSchema.extend({
  colleagues: z.array(availabilityRequestSchema.extend({ id: idSchema, name: z.string() })),
  lastTest: dispatchSchema.nullable(),
  /** Null unless the provider has a colleague on call, and times at which it is closed. */
  outOfHours: nightDutySchema.nullable(),
});
export type Availability = z.infer<typeof availabilitySchema>;
