import { z } from 'zod';
import { alertRuleSchema } from './alertRules';

export const REHEARSAL_DAYS = 30;

const ruleConditionSchema = alertRuleSchema.pick({ watch: true, operator: true, threshold: true });
export type RuleCondition = z.infer<typeof ruleConditionSchema>;

/** In an address, the fields of the watch stand beside the operator and the threshold. */
export const rehearsalQuerySchema = z
  .object({
    operator: alertRuleSchema.shape.operator,
    threshold: z.coerce.number(),
    kind: z.string(),
    assessmentId: z.string().optional(),
    questionId: z.string().optional(),
    field: z.string().optional(),
    days: z.coerce.number().optional(),
    type: z.string().optional(),
  })
  .transform(({ operator, threshold, ...watch }): unknown => ({ operator, threshold, watch }))
  .pipe(ruleConditionSchema);

export const rehearsalSchema = z.object({
  /** Had staff resolved each alert on the day that it opened. */
  alerts: z.int(),
  alertedPatients: z.int(),
  /** Fewer than `patients` on a large pathway, where the rule is tried on a sample. */
  triedPatients: z.int(),
  patients: z.int(),
});
export type Rehearsal = z.infer<typeof rehearsalSchema>;
