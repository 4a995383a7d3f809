import { z } from 'zod';
import { alertRuleSchema } from './alertRules';
import { changeSchema } from './change';
import { idSchema, instantSchema } from './fields';

/** A rule's advice, for the latest entry that broke the rule. It stays on Today until it is dismissed. */
export const standingAdviceSchema = z.object({
  /** The rule as it stood when the entry broke it. */
  rule: alertRuleSchema,
  /** The id of the response or reading. If nothing was entered, it is the id of the breach. */
  entryId: idSchema,
  value: z.number().nullable(),
  occurredAt: instantSchema,
  /** When the entry was made or last edited, which may be long after the reading was taken. */
  enteredAt: instantSchema,
  /** The reading has been edited or deleted since. */
  isCorrected: z.boolean(),
  /** Staff have acknowledged the alert with this entry in it. */
  isSeen: z.boolean(),
});
export type StandingAdvice = z.infer<typeof standingAdviceSchema>;

/** Identifies advice with no id from the server. An edited reading has a new value, and so new advice. */
const adviceKeySchema = standingAdviceSchema
  .pick({ entryId: true, value: true })
  .extend({ ruleId: idSchema });
export type AdviceKey = z.infer<typeof adviceKeySchema>;

/** The patient dismisses advice for everyone. A carer dismisses it only for themselves. */
export const adviceDismissalRecordSchema = changeSchema.extend({
  ...adviceKeySchema.shape,
  kind: z.literal('advice_dismissal'),
  hasCalled: z.boolean(),
});
export type AdviceDismissalRecord = z.infer<typeof adviceDismissalRecordSchema>;
