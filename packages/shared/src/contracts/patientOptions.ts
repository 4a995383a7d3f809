import { z } from 'zod';
import { idSchema, problem, requiredLineSchema } from './fields';

export const MOST_PATIENT_OPTIONS = 30;

/** A question that staff answer about each patient, such as "Has a stoma". */
export const patientOptionSchema = z.object({ id: idSchema, label: requiredLineSchema });
export type PatientOption = z.infer<typeof patientOptionSchema>;

/** Keeps an item to the patients who have any of these options, or none of them. */
export const onlyForSchema = z.object({
  match: z.enum(['any', 'none']),
  optionIds: z.array(idSchema).max(MOST_PATIENT_OPTIONS),
});
export type OnlyFor = z.infer<typeof onlyForSchema>;

/** By option id. Null, like no entry, is unanswered. */
export const optionAnswersSchema = z
  .record(z.uuid(), z.boolean().nullable())
  .refine((answers) => Object.keys(answers).length <= MOST_PATIENT_OPTIONS, problem('invalid'));
export type OptionAnswers = z.infer<typeof optionAnswersSchema>;
