import { z } from 'zod';
import { changeSchema } from './change';
import { dateSchema, idSchema, instantSchema } from './fields';
import { decisionSchema, planRevisionSchema } from './ownChanges';

/** One of a patient's own changes, with all that its wording needs. Titles are as they were then. */
export const toldChangeSchema = z.object({
  id: idSchema,
  revision: planRevisionSchema,
  madeAt: instantSchema,
  /** The day on which it was made, in the provider's time zone. */
  date: dateSchema,
  /** A patient or a carer gets an `answer_options` with no answers. */
  decision: decisionSchema,
  /** The change that it takes back, or the appointment that it replaces or cancels. */
  earlier: decisionSchema.nullable(),
  /** The title of the task, or the label of the target, that it is about. Otherwise empty. */
  subject: z.string(),
  /** The options that it answers. They are written for staff, so a patient or a carer gets none. */
  answers: z.array(z.object({ label: z.string(), answer: z.boolean().nullable() })),
  /** The titles that those answers bring into the plan, and take out of it. */
  starts: z.array(z.string()),
  stops: z.array(z.string()),
});
export type ToldChange = z.infer<typeof toldChangeSchema>;

const confirmationSchema = z.object({
  role: z.enum(['patient', 'carer']),
  /** Null once the carer has been purged. */
  name: z.string().nullable(),
  confirmedAt: instantSchema,
});
export type Confirmation = z.infer<typeof confirmationSchema>;

export const listedChangeSchema = toldChangeSchema.extend({
  /** Null once that member of staff has been purged. */
  madeByName: z.string().nullable(),
  /** Oldest first. Nobody confirms a change from before they joined, or one with nothing to tell. */
  confirmations: z.array(confirmationSchema),
  /** The patient has been asked to confirm it, and has not. */
  isUnconfirmed: z.boolean(),
});
export type ListedChange = z.infer<typeof listedChangeSchema>;

/** Oldest first. */
export const listedChangesSchema = z.array(listedChangeSchema);

/** The reader has seen every change up to this revision. It counts for nobody else. */
export const changeConfirmationRecordSchema = changeSchema.extend({
  kind: z.literal('change_confirmation'),
  revision: planRevisionSchema,
});
export type ChangeConfirmationRecord = z.infer<typeof changeConfirmationRecordSchema>;
