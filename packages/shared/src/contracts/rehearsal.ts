import { z } from 'zod';
import { alertRuleSchema } from './alertRules';

export const REHEARSAL_DAYS = 30;

const ruleConditionSchema = alertRuleSchema.pick({
  watch: true,
  operator: true,
  threshold: true,
  optionIds: true,
  inARow: true,
});
export type RuleCondition = z.infer<typeof ruleConditionSchema>;

/** A query string is flat, so the fields of `watch` are sent beside the operator and the threshold. */
export const rehearsalQuerySchema = z
  .object({
    operator: alertRuleSchema.shape.operator,
    threshold: z.coerce.number(),
    /** With commas between them. */
    optionIds: z.string().optional(),
    inARow: z.coerce.number().optional(),
    kind: z.string(),
    templateId: z.string().optional(),
    direction: z.string().optional(),
    assessmentId: z.string().optional(),
    questionId: z.string().optional(),
    scaleId: z.string().optional(),
    field: z.string().optional(),
    days: z.coerce.number().optional(),
    type: z.string().optional(),
  })
  .transform(({ operator, threshold, optionIds, inARow, ...watch }): unknown => ({
    inARow,
    operator,
    threshold,
    optionIds: optionIds?.split(','),
    watch,
  }))
  .pipe(ruleConditionSchema);

export function toRehearsalQuery(condition: RuleCondition): object {
  const { watch, operator, threshold, optionIds, inARow } = condition;
  return { ...watch, operator, threshold, inARow, optionIds: optionIds?.join(',') };
}

export const rehearsalSchema = z.object({
  /** How many alerts the rule would have raised, if staff had resolved each on the day that it opened. */
  alerts: z.int(),
  alertedPatients: z.int(),
  /** Fewer than `patients` on a large pathway, where the rule is tried on a sample. */
  triedPatients: z.int(),
  patients: z.int(),
});
export type Rehearsal = z.infer<typeof rehearsalSchema>;
