import { z } from 'zod';
import { languageSchema } from '../text/language';
import { alertRuleSchema, readingFieldSchema } from './alertRules';
import {
  idSchema,
  lineSchema,
  listWithIds,
  noteSchema,
  problem,
  requiredLineSchema,
  requiredNoteSchema,
  textSchema,
} from './fields';
import { keyMeasureSchema, MOST_KEY_MEASURES } from './keyMeasures';
import { measurementTypeSchema } from './measurements';
import { MOST_PATIENT_OPTIONS, onlyForSchema, patientOptionSchema } from './patientOptions';
import { amountSchema, questionnaireSchema } from './questions';
import { offsetsSchema, taskTimingSchema } from './taskTiming';
import { translationsSchema } from './translations';
import { uploadedPictureSchema } from './uploads';

/** The start date is day 1, so preparation uses 0 and below. */
export const stageDaySchema = z.int(problem('dayOutOfRange')).min(-364).max(3650);

const longTextSchema = textSchema.max(20_000, problem('articleTooLong'));

export const stageSchema = z.object({
  id: idSchema,
  name: requiredLineSchema,
  startDayOffset: stageDaySchema,
});
export type Stage = z.infer<typeof stageSchema>;

export const MOST_CONTENT_ITEMS = 200;
export const MOST_STEPS = 30;

export const MOST_PICTURES = 6;

/** The reply to its upload, which never changes, and what it shows. */
const pictureSchema = uploadedPictureSchema.extend({ description: requiredLineSchema });
export type Picture = z.infer<typeof pictureSchema>;

/** What an article or video says. A change to any of this makes a new edition. */
export const contentWordsSchema = z.object({
  title: requiredLineSchema,
  /** Markdown. */
  body: longTextSchema,
  /** Empty for an article, as the repetitions are. */
  steps: z.array(requiredNoteSchema).max(MOST_STEPS),
  repetitions: lineSchema,
  pictures: z.array(pictureSchema).max(MOST_PICTURES).optional(),
});

export const contentItemSchema = contentWordsSchema.extend({
  id: idSchema,
  stageId: idSchema,
  kind: z.enum(['article', 'video']),
  releaseDayOffset: stageDaySchema,
  /** The uploaded video file. An article has none, and no captions. */
  mediaId: idSchema.nullable(),
  /** WebVTT. */
  captions: longTextSchema,
  onlyFor: onlyForSchema.optional(),
});
export type ContentItem = z.infer<typeof contentItemSchema>;

export const taskKindSchema = z.enum(['medicine', 'exercise', 'reading', 'other']);
export type TaskKind = z.infer<typeof taskKindSchema>;

/** The fields of a template that each of its tasks shows. */
export const taskWordsSchema = z.object({
  title: requiredLineSchema,
  instructions: noteSchema,
  kind: taskKindSchema.optional(),
  /** What a task of the kind `reading` asks for. */
  reading: measurementTypeSchema.optional(),
});

export const taskTemplateSchema = taskWordsSchema.extend({
  id: idSchema,
  stageId: idSchema,
  contentItemId: idSchema.nullable(),
  ...taskTimingSchema.shape,
  /** For `once`, in place of its days and times. Each is a task of its own. */
  offsets: offsetsSchema.optional(),
  dayFrom: stageDaySchema,
  dayTo: stageDaySchema,
  /** A course of medicine, say, neither shifts nor stops when staff move the stage. */
  keepsDates: z.boolean(),
  onlyFor: onlyForSchema.optional(),
});
export type TaskTemplate = z.infer<typeof taskTemplateSchema>;

export const MOST_TIME_POINTS = 12;

/** Its days count from the start date, both included. A stage move does not shift them. */
export const timePointSchema = z.object({
  id: idSchema,
  name: requiredLineSchema,
  opensDay: stageDaySchema,
  closesDay: stageDaySchema,
});
export type TimePoint = z.infer<typeof timePointSchema>;

export const assessmentSchema = questionnaireSchema.extend({
  id: idSchema,
  stageId: idSchema,
  dueDayOffset: stageDaySchema,
  repeat: z.object({ every: z.enum(['day', 'week']), lastDay: stageDaySchema }).nullable(),
  /** With any, it is asked once in each, in place of `dueDayOffset` and `repeat`. */
  timePoints: listWithIds(timePointSchema, MOST_TIME_POINTS, 'tooManyTimePoints').optional(),
  /** The patient opens it whenever something is wrong, and it is never due. */
  isAnyTime: z.boolean().optional(),
  /** What the patient is told when their answers break no rule. */
  reassurance: noteSchema.optional(),
  onlyFor: onlyForSchema.optional(),
});
export type Assessment = z.infer<typeof assessmentSchema>;

/** A number that staff set for each patient, such as a dry weight. A field has at most one. */
export const targetSchema = z.object({
  id: idSchema,
  label: requiredLineSchema,
  field: readingFieldSchema,
  /** In the stored unit. */
  defaultValue: amountSchema.nullable(),
});
export type Target = z.infer<typeof targetSchema>;

/** Everything in one version of a pathway. An item keeps its id from version to version. */
export const pathwayDefinitionSchema = z.object({
  stages: listWithIds(stageSchema, 30, 'pathwayFull'),
  contentItems: listWithIds(contentItemSchema, MOST_CONTENT_ITEMS, 'pathwayFull'),
  taskTemplates: listWithIds(taskTemplateSchema, 200, 'pathwayFull'),
  assessments: listWithIds(assessmentSchema, 50, 'pathwayFull'),
  alertRules: listWithIds(alertRuleSchema, 100, 'pathwayFull'),
  options: listWithIds(patientOptionSchema, MOST_PATIENT_OPTIONS, 'tooManyOptions').optional(),
  targets: listWithIds(targetSchema, 20, 'itemRepeated').optional(),
  keyMeasures: listWithIds(keyMeasureSchema, MOST_KEY_MEASURES, 'pathwayFull').optional(),
  /** What the pathway is written in. Left out, it is English. */
  language: languageSchema.optional(),
  /** Into the other language. */
  translations: translationsSchema.optional(),
});
export type PathwayDefinition = z.infer<typeof pathwayDefinitionSchema>;

export const pathwaySummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  treatment: z.string(),
  /** A retired pathway keeps its patients and takes no new ones. */
  isRetired: z.boolean(),
  stages: z.array(stageSchema),
  ...pathwayDefinitionSchema.pick({ options: true, targets: true }).shape,
  /** The assessments that can come due. */
  questionnaires: z
    .array(
      z.object({
        id: idSchema,
        title: z.string(),
        timePoints: z.array(z.object({ id: idSchema, name: z.string() })),
      })
    )
    .optional(),
  /** Some of its tasks count from the procedure's time, so enrolling asks for that. */
  countsFromProcedure: z.boolean().optional(),
  /** How many of its texts a reader of its second language gets in the first. */
  secondLanguage: z
    .object({ language: languageSchema, texts: z.int(), untranslated: z.int() })
    .optional(),
});
export type PathwaySummary = z.infer<typeof pathwaySummarySchema>;
