import { z } from 'zod';
import { alertRuleSchema } from './alertRules';

const patientRuleSchema = z.object({
  /** As the pathway has it. */
  rule: alertRuleSchema,
  /** The question or the assessment that the rule watches. */
  subject: z.string().nullable(),
  /** The assessment that holds the question, since several may ask the same one. */
  assessmentTitle: z.string().nullable(),
  stageName: z.string().nullable(),
  ownThreshold: z.number().nullable(),
  /** For a question with choices, those that break the rule for this patient. */
  choices: z.array(z.string()),
});
export type PatientRule = z.infer<typeof patientRuleSchema>;

export const patientRulesSchema = z.array(patientRuleSchema);

export const setThresholdRequestSchema = z.object({
  /** In the stored unit. Null returns the patient to the pathway's threshold. */
  threshold: alertRuleSchema.shape.threshold.nullable(),
});
export type SetThresholdRequest = z.infer<typeof setThresholdRequestSchema>;
