import { z } from 'zod';
import { dispatchSchema } from './dispatches';
import { alertEventSchema } from './alertHistory';
import { alertRuleSchema } from './alertRules';
import { dateSchema, idSchema, instantSchema, requiredNoteSchema } from './fields';

export const alertBreachSchema = z.object({
  id: idSchema,
  /** Null if a meter gave only `high` or `low`. That word is then in `valueLabel`. */
  value: z.number().nullable(),
  /** The chosen answers in words, where the value is only their points. */
  valueLabel: z.string().nullable(),
  /** The whole blood pressure reading, if the rule watches one of its two numbers. */
  pressure: z.object({ systolic: z.number(), diastolic: z.number() }).nullable(),
  /** The patient's threshold at that time. Null where it was not recorded. */
  threshold: z.number().nullable(),
  /** The patient's target at that time, if the rule watches it. `value` is then the distance from it. */
  target: z.number().nullish(),
  occurredAt: instantSchema,
  /** The date that the reading counts on. Null for other breaches, and once an edit has moved it. */
  date: dateSchema.nullable(),
  /** Whether a measurement or a task that caused the breach has since been edited or deleted. */
  entryChange: z.enum(['edited', 'deleted']).nullable(),
});
export type AlertBreach = z.infer<typeof alertBreachSchema>;

export const LATEST_BREACHES_LISTED = 200;

export const alertSchema = z.object({
  id: idSchema,
  /** The rule as it stood when the alert opened. */
  rule: alertRuleSchema,
  /** The question, assessment, task or target that the rule watches, in its words at that time. */
  subject: z.string().nullable(),
  state: z.enum(['open', 'acknowledged', 'resolved']),
  createdAt: instantSchema,
  /** Newest first: the latest 200, and the lowest and the highest of all. */
  breaches: z.array(alertBreachSchema),
  /** Counts those that are not listed too. */
  breachCount: z.int(),
  /** Dispatches, not phone calls: who was notified and how, oldest first. Only a high alert has any. */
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
  /** The note that staff wrote when they resolved it. */
  note: z.string().nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

/** As much of an alert as it takes to say what raised it. */
export const alertGistSchema = alertSchema.pick({
  rule: true,
  subject: true,
  state: true,
  breaches: true,
  currentAdherencePct: true,
});
export type AlertGist = z.infer<typeof alertGistSchema>;

export const resolveAlertRequestSchema = z.object({
  note: requiredNoteSchema,
  /** How many breaches were on the nurse's screen. */
  seenBreaches: z.int32().min(0),
  /** The alert's `breachCount` at that time. Without it, only listed breaches can be compared. */
  seenBreachCount: z.int32().min(0).optional(),
});
export type ResolveAlertRequest = z.infer<typeof resolveAlertRequestSchema>;

export const acknowledgeAlertRequestSchema = resolveAlertRequestSchema.pick({
  seenBreaches: true,
  seenBreachCount: true,
});
export type AcknowledgeAlertRequest = z.infer<typeof acknowledgeAlertRequestSchema>;

export const alertNoteRequestSchema = resolveAlertRequestSchema.pick({ note: true });
export type AlertNoteRequest = z.infer<typeof alertNoteRequestSchema>;

export const MOST_ALERTS_AT_ONCE = 200;

/** If one is refused, none is handled. An alert that is not listed stays as it is. */
export const acknowledgeAlertsRequestSchema = z.object({
  alerts: z
    .array(acknowledgeAlertRequestSchema.extend({ alertId: idSchema }))
    .min(1)
    .max(MOST_ALERTS_AT_ONCE),
});
export type AcknowledgeAlertsRequest = z.infer<typeof acknowledgeAlertsRequestSchema>;

export const resolveAlertsRequestSchema = acknowledgeAlertsRequestSchema.extend(
  alertNoteRequestSchema.shape
);
export type ResolveAlertsRequest = z.infer<typeof resolveAlertsRequestSchema>;

/** What is left afterwards, so that the nurse hears at once of an alert that arrived meanwhile. */
export const alertsLeftSchema = z.object({ unresolvedIds: z.array(idSchema) });
export type AlertsLeft = z.infer<typeof alertsLeftSchema>;
