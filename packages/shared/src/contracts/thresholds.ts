import { z } from 'zod';
import { alertRuleSchema } from './alertRules';
import { problem } from './fields';
import { optionIdsSchema, questionSchema } from './questions';

const patientRuleSchema = z.object({
  /** As the pathway has it, or one of the built-in limits. */
  rule: alertRuleSchema,
  /** The question, assessment, task or target that the rule watches. */
  subject: z.string().nullable(),
  question: questionSchema.nullable(),
  /** The assessment that holds the question, since several may ask the same one. */
  assessmentTitle: z.string().nullable(),
  stageName: z.string().nullable(),
  ownThreshold: z.number().nullable(),
  ownOptionIds: optionIdsSchema.nullable(),
  /** For a question with choices, those that break the rule for this patient. */
  choices: z.array(z.string()),
});
export type PatientRule = z.infer<typeof patientRuleSchema>;

export const patientRulesSchema = z.array(patientRuleSchema);

/** A question with choices takes `optionIds`. Null returns the patient to the pathway's rule. */
export const setThresholdRequestSchema = z
  .object({
    /** In the stored unit. */
    threshold: alertRuleSchema.shape.threshold.nullish(),
    optionIds: optionIdsSchema.nullish(),
  })
  .refine(({ threshold, optionIds }) => threshold !== undefined || optionIds !== undefined, {
    path: ['threshold'],
    ...problem('required'),
  });
export type SetThresholdRequest = z.infer<typeof setThresholdRequestSchema>;
