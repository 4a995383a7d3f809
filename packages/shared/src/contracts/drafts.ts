import { z } from 'zod';
import { alertRuleSchema, MOST_RULE_DAYS } from './alertRules';
import { idSchema, lineSchema, problem, requiredLineSchema } from './fields';
import { measurementTypeSchema } from './measurements';
import { MOST_CONTENT_ITEMS, pathwayDefinitionSchema } from './pathways';
import { uploadedVideoSchema } from './uploads';

export const pathwayNamingSchema = z.object({ name: requiredLineSchema, treatment: lineSchema });
export type PathwayNaming = z.infer<typeof pathwayNamingSchema>;

/** All that an administrator edits, and that takes effect on Publish. */
export const pathwayDocumentSchema = pathwayNamingSchema.extend({
  definition: pathwayDefinitionSchema,
});
export type PathwayDocument = z.infer<typeof pathwayDocumentSchema>;

export const ruleDaysSchema = z.int(problem('daysOutOfRange')).min(1).max(MOST_RULE_DAYS);

const pathwayPartSchema = z.object({
  kind: z.enum([
    'pathway',
    'stage',
    'article',
    'video',
    'task',
    'assessment',
    'rule',
    'option',
    'target',
    'keyMeasure',
    'languages',
  ]),
  /** Null for the pathway as a whole. */
  id: idSchema.nullable(),
  /** For a rule, the question or the assessment that it watches, if that exists. */
  title: z.string().nullable(),
  rule: alertRuleSchema.optional(),
  /** For a key measure that is a reading, in place of a title. */
  reading: measurementTypeSchema.optional(),
  /** For a rule about one question, its assessment: several may ask the same question. */
  askedIn: z.string().optional(),
  /** For a rule about a question with choices, those that break it. Empty if it adds up their points. */
  choices: z.array(z.string()).optional(),
});
export type PathwayPart = z.infer<typeof pathwayPartSchema>;

/** Something that stands in the way of publishing. */
const pathwayProblemSchema = pathwayPartSchema.extend({
  /** A name that `describeProblem` puts into words. */
  problem: z.string(),
  questionId: idSchema.optional(),
  scaleId: idSchema.optional(),
  /** The key of the text whose translation is at fault. */
  textKey: z.string().optional(),
  /** The sums that a conversion table lacks, or repeats. */
  sums: z.array(z.number()).optional(),
  /** The first day that has too many tasks, or the day that has the most words. */
  day: z.int().optional(),
  /** How far a part is past the size that a phone keeps. */
  excessKilobytes: z.int().optional(),
});
export type PathwayProblem = z.infer<typeof pathwayProblemSchema>;

const pathwayChangeSchema = pathwayPartSchema.extend({
  change: z.enum(['added', 'changed', 'moved', 'removed']),
  /** Whether an article or video says something else now, and so will be new to its readers again. */
  isRewritten: z.boolean().optional(),
  /** A changed rule as it is published. The fields from here on are only for rules. */
  before: pathwayPartSchema.optional(),
  /** Whether the answer or the score that it watches will be worked out differently. */
  isRescored: z.boolean().optional(),
  /** How many patients lose a threshold that staff set for them. */
  droppedThresholds: z.int().optional(),
  /** How many patients get their own threshold back, because a built-in limit applies again. */
  restoredThresholds: z.int().optional(),
  /** New choices of its question, on which no rule alerts. */
  unwatchedChoices: z.array(z.string()).optional(),
});
export type PathwayChange = z.infer<typeof pathwayChangeSchema>;

export const draftSummarySchema = pathwayNamingSchema.extend({
  id: idSchema,
  isPublished: z.boolean(),
  hasChanges: z.boolean(),
  isRetired: z.boolean(),
  /** Begun from a model-written starter, and not yet reviewed by the provider. */
  isSample: z.boolean(),
  /** Invited or active. */
  patients: z.int(),
});
export type DraftSummary = z.infer<typeof draftSummarySchema>;

/** A change names the revision that it was made on, and is refused if there is a later one. */
export const revisionSchema = z.object({ revision: z.int32() });
export type Revision = z.infer<typeof revisionSchema>;

/** With no unpublished changes, the draft is a copy of the published version. */
export const draftSchema = draftSummarySchema.extend({
  ...revisionSchema.shape,
  definition: pathwayDefinitionSchema,
  problems: z.array(pathwayProblemSchema),
  changes: z.array(pathwayChangeSchema),
  heldStageIds: z.array(idSchema),
  videos: z.array(uploadedVideoSchema),
});
export type Draft = z.infer<typeof draftSchema>;

export const saveDraftRequestSchema = pathwayDocumentSchema.extend(revisionSchema.shape);
export type SaveDraftRequest = z.infer<typeof saveDraftRequestSchema>;

export const publishRequestSchema = revisionSchema.extend({
  /** Confirms that a clinician has reviewed the content. Only a sample pathway needs this. */
  isReviewed: z.boolean().default(false),
  /** Rewritten articles and videos whose meaning is the same. They stay read and understood. */
  smallCorrectionIds: z.array(idSchema).max(MOST_CONTENT_ITEMS).default([]),
});
export type PublishRequest = z.infer<typeof publishRequestSchema>;

export const starterSchema = z.enum(['blank', 'kneeReplacement', 'heartFailure', 'colonoscopy']);
export type Starter = z.infer<typeof starterSchema>;

export const duplicateRequestSchema = pathwayNamingSchema.extend({
  /** A second request with the same id gets the first one's pathway. */
  clientId: idSchema.optional(),
});
export type DuplicateRequest = z.infer<typeof duplicateRequestSchema>;

export const newPathwayRequestSchema = duplicateRequestSchema.extend({
  starter: starterSchema.default('blank'),
});
export type NewPathwayRequest = z.infer<typeof newPathwayRequestSchema>;

export const createdPathwaySchema = z.object({ pathwayId: idSchema });
export type CreatedPathway = z.infer<typeof createdPathwaySchema>;

export const retirementSchema = z.object({ isRetired: z.boolean() });
export type Retirement = z.infer<typeof retirementSchema>;
