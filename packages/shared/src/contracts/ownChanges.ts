import { z } from 'zod';
import { readingFieldSchema } from './alertRules';
import { appointmentDetailsSchema } from './appointments';
import { dateSchema, idSchema, noteSchema } from './fields';
import { taskWordsSchema } from './pathways';
import { optionAnswersSchema } from './patientOptions';
import { amountSchema } from './questions';
import { taskTimingSchema, timesSchema } from './taskTiming';

export const MOST_OWN_CHANGES = 500;

/** How many changes staff have made to one patient's plan. It is also the number of the latest. */
export const planRevisionSchema = z.int32().min(0);

/** Calendar dates, both included. With no `until`, the change has no end. */
const spanSchema = z.object({ from: dateSchema, until: dateSchema.nullable() });

/** Something that staff decide for one patient. Every free text is a field of the top level. */
export const decisionSchema = z.discriminatedUnion('action', [
  // The id of this change becomes the id of the task's template.
  spanSchema.extend({
    action: z.literal('add_task'),
    ...taskWordsSchema.shape,
    ...taskTimingSchema.shape,
  }),
  // With an `until`, the task is only held.
  spanSchema.extend({ action: z.literal('stop_task'), templateId: idSchema }),
  spanSchema.extend({
    action: z.literal('amend_task'),
    templateId: idSchema,
    instructions: noteSchema.optional(),
    times: timesSchema.optional(),
  }),
  // Here the dates are the task's new first and last day.
  spanSchema.extend({ action: z.literal('redate_task'), templateId: idSchema }),
  // Takes back one of the changes above, from today on.
  z.object({ action: z.literal('undo'), changeId: idSchema }),
  // Options that are left out keep their answers.
  z.object({ action: z.literal('answer_options'), answers: optionAnswersSchema }),
  // In the stored unit. Null returns the patient to the pathway's default.
  z.object({
    action: z.literal('set_target'),
    field: readingFieldSchema,
    value: amountSchema.nullable(),
  }),
  // Adds an appointment, or replaces the one with this id.
  z.object({
    action: z.literal('set_appointment'),
    appointmentId: idSchema,
    ...appointmentDetailsSchema.shape,
  }),
  z.object({ action: z.literal('cancel_appointment'), appointmentId: idSchema }),
]);
export type Decision = z.infer<typeof decisionSchema>;

/** How much of a task is asked for, and how often. */
export const regimenSchema = taskTimingSchema.extend({ instructions: noteSchema });
export type Regimen = z.infer<typeof regimenSchema>;

/** To a change of a pathway's instructions or times, the server adds the regimen that it was made on. */
export type CheckedDecision = Decision & { madeFor?: Regimen };

/** A decision as it is stored. Changes are only ever added, so the past keeps its wording. */
export type OwnChange = CheckedDecision & { id: string; revision: number };
export type OwnChangeOf<Action extends OwnChange['action']> = Extract<
  OwnChange,
  { action: Action }
>;

export const ownChangeRequestSchema = z.object({
  /** A second request with the same id changes nothing. */
  clientId: idSchema.optional(),
  /** The plan's revision on the nurse's screen. If it has changed since, the request is refused. */
  seenRevision: planRevisionSchema.optional(),
  /** The same for the pathway's version, since a dose is written for how often it was then taken. */
  seenVersionId: idSchema.optional(),
  decision: decisionSchema,
});
export type OwnChangeRequest = z.infer<typeof ownChangeRequestSchema>;
