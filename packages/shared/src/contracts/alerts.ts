import { z } from 'zod';
import { dispatchSchema } from './dispatches';
import { alertEventSchema } from './alertHistory';
import { alertRuleSchema } from './alertRules';
import { dateSchema, idSchema, instantSchema, requiredNoteSchema } from './fields';

const alertBreachSchema = z.object({
  id: idSchema,
  /** Null where a meter said only `high` or `low`, which is then the label. */
  value: z.number().nullable(),
  /** The chosen answers in words, where the value is only their points. */
  valueLabel: z.string().nullable(),
  /** Both numbers, where the value is one side of a blood pressure or its rise. */
  pressure: z.object({ systolic: z.number(), diastolic: z.number() }).nullable(),
  /** The patient's threshold at that time. Null where it was not recorded. */
  threshold: z.number().nullable(),
  occurredAt: instantSchema,
  /** The date that the reading counts on. Null for other breaches, and once an edit has moved it. */
  date: dateSchema.nullable(),
  /** What has happened since to a measurement that the breach rests on. */
  entryChange: z.enum(['edited', 'deleted']).nullable(),
});
export type AlertBreach = z.infer<typeof alertBreachSchema>;

export const alertSchema = z.object({
  id: idSchema,
  /** The rule as it stood when the alert opened. */
  rule: alertRuleSchema,
  /** The question or the assessment that the rule watches, in its words at that time. */
  subject: z.string().nullable(),
  state: z.enum(['open', 'acknowledged', 'resolved']),
  createdAt: instantSchema,
  /** Newest first. */
  breaches: z.array(alertBreachSchema),
  /** Who was told, oldest first. Only a high alert has any. */
  /** Who was told of the alert, and how. These are dispatches, not phone calls. */
  calls: z.array(dispatchSchema),
  /** Oldest first. */
  history: z.array(alertEventSchema),
  /** False for an alert that may have been acknowledged before each step was recorded. */
  hasWholeHistory: z.boolean(),
  /** The patient's adherence as it now stands. */
  currentAdherencePct: z.number().nullable(),
  /** Who put it in its present state, and when. Null while it is open, or if it closed itself. */
  handledByName: z.string().nullable(),
  handledAt: instantSchema.nullable(),
  /** What it was resolved with. */
  note: z.string().nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const resolveAlertRequestSchema = z.object({
  note: requiredNoteSchema,
  /** How many breaches were on the nurse's screen. */
  seenBreaches: z.int32().min(0),
});
export type ResolveAlertRequest = z.infer<typeof resolveAlertRequestSchema>;

export const acknowledgeAlertRequestSchema = resolveAlertRequestSchema.pick({ seenBreaches: true });
export type AcknowledgeAlertRequest = z.infer<typeof acknowledgeAlertRequestSchema>;

export const alertNoteRequestSchema = resolveAlertRequestSchema.pick({ note: true });
export type AlertNoteRequest = z.infer<typeof alertNoteRequestSchema>;
