import { z } from 'zod';
import { alertRuleSchema } from './alertRules';
import { dateSchema, idSchema, instantSchema } from './fields';
import { toldChangeSchema } from './listedChanges';
import { decisionSchema, regimenSchema } from './ownChanges';
import { planPreviewSchema } from './planChanges';
import { offsetsSchema } from './taskTiming';

export const decisionPreviewRequestSchema = z.object({ decision: decisionSchema });
export type DecisionPreviewRequest = z.infer<typeof decisionPreviewRequestSchema>;

const askedSchema = regimenSchema.extend({ offsets: offsetsSchema.optional() });
export type Asked = z.infer<typeof askedSchema>;

/** The days on which a decision changes one task in the same way. Other days may lie between them. */
const taskEffectSchema = z.object({
  templateId: idSchema,
  title: z.string(),
  firstDate: dateSchema,
  /** Null where there is no end in sight. */
  lastDate: dateSchema.nullable(),
  days: z.int(),
  /** Null where the task is not asked for. */
  before: askedSchema.nullable(),
  after: askedSchema.nullable(),
});
export type TaskEffect = z.infer<typeof taskEffectSchema>;

/** What becomes of one of today's instances of a changed task. */
const effectTodaySchema = z.object({
  title: z.string(),
  dueAt: instantSchema.nullable(),
  outcome: z.enum(['taken', 'done', 'skipped', 'asked', 'passed', 'withdrawn']),
});
export type EffectToday = z.infer<typeof effectTodaySchema>;

const namedRuleSchema = z.object({
  rule: alertRuleSchema,
  subject: z.string().nullable(),
  choices: z.array(z.string()).optional(),
});
export type PreviewedRule = z.infer<typeof namedRuleSchema>;

/** What a decision would do. `stops` and `starts` hold only content and assessments. */
export const decisionPreviewSchema = planPreviewSchema.extend({
  change: toldChangeSchema,
  tasks: z.array(taskEffectSchema),
  /** Empty for a patient who has not joined, or is paused. */
  tasksToday: z.array(effectTodaySchema),
  stoppingRules: z.array(namedRuleSchema),
  startingRules: z.array(namedRuleSchema),
});
export type DecisionPreview = z.infer<typeof decisionPreviewSchema>;
