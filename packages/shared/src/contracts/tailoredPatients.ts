import { z } from 'zod';
import { idSchema } from './fields';

export const MOST_TAILORED_PATIENTS_NAMED = 50;

const touchedTaskSchema = z.object({
  templateId: idSchema,
  /** As it is published. */
  title: z.string(),
  /** With `kept`, the patient stays on the old instructions and timing while their change lasts. */
  effect: z.enum(['altered', 'kept', 'removed']),
});
export type TouchedTask = z.infer<typeof touchedTaskSchema>;

/** The patients who have a change of their own on a task that a draft alters or removes. */
export const tailoredPatientsSchema = z.object({
  total: z.int(),
  /** The first by name. */
  patients: z.array(
    z.object({ enrolmentId: idSchema, name: z.string(), tasks: z.array(touchedTaskSchema) })
  ),
});
export type TailoredPatients = z.infer<typeof tailoredPatientsSchema>;
