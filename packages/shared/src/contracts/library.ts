import { z } from 'zod';
import { changeSchema } from './change';
import { dateSchema, idSchema, instantSchema, noteSchema } from './fields';
import { contentItemSchema, stageSchema } from './pathways';

const contentQuestionSchema = z.object({
  /** The client id of the record that asked it. */
  id: idSchema,
  /** Empty when the patient would rather talk than type. */
  words: z.string(),
  askedAt: instantSchema,
  answer: z
    .object({ words: z.string(), staffName: z.string().nullable(), answeredAt: instantSchema })
    .nullable(),
});
export type ContentQuestion = z.infer<typeof contentQuestionSchema>;

/** Served at `/videos/<fileName>`. A new upload gets a new name. */
export const videoFileSchema = z.object({
  fileName: z.string().regex(/^[\w-]+\.\w+$/),
  bytes: z.int(),
});
export type VideoFile = z.infer<typeof videoFileSchema>;

const releasedItemSchema = contentItemSchema
  .pick({ id: true, kind: true, title: true, body: true, steps: true, repetitions: true })
  .extend({ releasedOn: dateSchema, questions: z.array(contentQuestionSchema) });

/** The marks and questions are the reader's own, so a carer sees none of the patient's. */
const libraryItemSchema = releasedItemSchema.extend({
  stage: stageSchema,
  video: videoFileSchema.nullable(),
  captions: contentItemSchema.shape.captions,
  /** False again once a question has been answered, until the patient has seen the answer. */
  isRead: z.boolean(),
  isUnderstood: z.boolean(),
});
export type LibraryItem = z.infer<typeof libraryItemSchema>;

/** In the order of the pathway. */
export const librarySchema = z.array(libraryItemSchema);

const contentStatusSchema = z.enum(['not_opened', 'opened', 'understood', 'question']);
export type ContentStatus = z.infer<typeof contentStatusSchema>;

/** A released item as staff see it: whether the patient holds the information. */
const educationItemSchema = releasedItemSchema.extend({
  status: contentStatusSchema,
  statusChangedAt: instantSchema.nullable(),
  /** False for an item that the patient has lost, and that is listed only for its question. */
  isInLibrary: z.boolean(),
  openedByCarers: z.array(z.string()),
});
export type EducationItem = z.infer<typeof educationItemSchema>;

/** Waiting questions come first, then what has not been opened. */
export const educationSchema = z.array(educationItemSchema);

/** What is typed with a question, or with its answer. Either may be made by phone instead. */
export const wordsSchema = z.object({ words: noteSchema.default('') });
export type Words = z.infer<typeof wordsSchema>;

const contentMarkRecordSchema = changeSchema.extend({
  ...wordsSchema.shape,
  kind: z.literal('content_mark'),
  contentItemId: idSchema,
  mark: contentStatusSchema.exclude(['not_opened']),
});
export type ContentMarkRecord = z.infer<typeof contentMarkRecordSchema>;

export const libraryRecordSchemas = [contentMarkRecordSchema] as const;
