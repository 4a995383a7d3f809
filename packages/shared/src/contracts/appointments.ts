import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, timeSchema } from './fields';

/** Nothing records whether the patient came. */
export const appointmentSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** The date and the time are those of the provider's zone. */
  date: dateSchema,
  time: timeSchema,
  startsAt: instantSchema,
  place: z.string(),
  note: z.string(),
  isCancelled: z.boolean(),
});
export type Appointment = z.infer<typeof appointmentSchema>;

/** Earliest first, with the past and the cancelled ones. */
export const appointmentListSchema = z.array(appointmentSchema);
