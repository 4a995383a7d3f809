import { z } from 'zod';
import { dispatchSchema } from './dispatches';
import { idSchema } from './fields';

export const availabilityRequestSchema = z.object({
  isAway: z.boolean(),
  /** The colleague who covers. If there is none, the admins do. */
  coverId: idSchema.nullable(),
});
export type AvailabilityRequest = z.infer<typeof availabilityRequestSchema>;

export const availabilitySchema = availabilityRequestSchema.extend({
  colleagues: z.array(availabilityRequestSchema.extend({ id: idSchema, name: z.string() })),
  lastTest: dispatchSchema.nullable(),
});
export type Availability = z.infer<typeof availabilitySchema>;
