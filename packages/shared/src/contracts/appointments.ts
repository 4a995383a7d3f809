import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantSchema,
  lineSchema,
  noteSchema,
  requiredLineSchema,
  timeSchema,
} from './fields';

export const appointmentDetailsSchema = z.object({
  title: requiredLineSchema,
  /** The date and the time are those of the provider's zone. */
  date: dateSchema,
  time: timeSchema,
  place: lineSchema,
  note: noteSchema,
});

/** Nothing records whether the patient came. */
export const appointmentSchema = appointmentDetailsSchema.extend({
  id: idSchema,
  startsAt: instantSchema,
  isCancelled: z.boolean(),
});
export type Appointment = z.infer<typeof appointmentSchema>;

/** Earliest first, with the past and the cancelled ones. */
export const appointmentListSchema = z.array(appointmentSchema);
