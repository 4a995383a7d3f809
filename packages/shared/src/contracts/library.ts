import { z } from 'zod';
import { languageSchema } from '../text/language';
import { changeSchema } from './change';
import { dateSchema, idSchema, instantSchema, noteSchema } from './fields';
import { contentItemSchema, contentWordsSchema, stageSchema } from './pathways';
import { mediaFileSchema } from './uploads';

/** Goes up when a publication changes what an item says, unless that is only a small correction. */
const editionSchema = z.int32().positive();

export const contentQuestionSchema = z.object({
  /** The client id of the record that asked it. */
  id: idSchema,
  edition: editionSchema.optional(),
  /** Empty when the patient would rather talk than type. */
  words: z.string(),
  askedAt: instantSchema,
  answer: z
    .object({ words: z.string(), staffName: z.string().nullable(), answeredAt: instantSchema })
    .nullable(),
});
export type ContentQuestion = z.infer<typeof contentQuestionSchema>;

const contentWordingSchema = contentWordsSchema.extend({ edition: editionSchema });

/** In the reader's language, with `asRead` where the patient had other words on their screen. */
const staffWordingSchema = contentWordingSchema.extend({
  asRead: contentWordsSchema.optional(),
});
export type ContentWording = z.infer<typeof staffWordingSchema>;

/** Which words were on a screen. A mark sends back what its item came with. */
const shownAsSchema = z.object({ versionId: idSchema, language: languageSchema });

const releasedItemSchema = contentItemSchema.pick({ id: true, kind: true }).extend({
  ...contentWordingSchema.shape,
  releasedOn: dateSchema,
  questions: z.array(contentQuestionSchema),
});

/** The marks and questions are the reader's own, so a carer sees none of the patient's. */
export const libraryItemSchema = releasedItemSchema.extend({
  stage: stageSchema,
  /** `seconds` is left out where the file does not give its length. */
  video: mediaFileSchema.extend({ seconds: z.int().positive().optional() }).nullable(),
  captions: contentItemSchema.shape.captions,
  /** Unknown only in a copy that release 0.1.0 of the app stored. */
  edition: editionSchema.optional(),
  /** False again with a new edition, or an answer to a question, until the reader has seen that. */
  isRead: z.boolean(),
  /** The reader last opened an earlier edition. */
  isUpdated: z.boolean().default(false),
  isUnderstood: z.boolean(),
  shownAs: shownAsSchema.optional(),
});
export type LibraryItem = z.infer<typeof libraryItemSchema>;

/** In the order of the pathway. */
export const librarySchema = z.array(libraryItemSchema);

const contentStatusSchema = z.enum(['not_opened', 'opened', 'understood', 'question']);
export type ContentStatus = z.infer<typeof contentStatusSchema>;

const markSchema = contentStatusSchema.exclude(['not_opened']);

export const earlierEditionSchema = staffWordingSchema.extend({
  status: markSchema,
  statusChangedAt: instantSchema,
});
export type EarlierEdition = z.infer<typeof earlierEditionSchema>;

/** A released item as staff see it, with whether the patient has opened and understood it. */
export const educationItemSchema = releasedItemSchema.extend({
  asRead: staffWordingSchema.shape.asRead,
  status: contentStatusSchema,
  statusChangedAt: instantSchema.nullable(),
  /** False for an item that was removed or withdrawn. It has the wording that the patient last read. */
  isInLibrary: z.boolean(),
  openedByCarers: z.array(z.string()),
  /** Those that the patient opened, the latest first. */
  earlierEditions: z.array(earlierEditionSchema),
});
export type EducationItem = z.infer<typeof educationItemSchema>;

/** Waiting questions come first, then what has not been opened. */
export const educationSchema = z.array(educationItemSchema);

/** The text of a question or of its answer. It may be empty, because either can be given by phone. */
export const wordsSchema = z.object({ words: noteSchema.default('') });
export type Words = z.infer<typeof wordsSchema>;

export const contentMarkRecordSchema = changeSchema.extend({
  ...wordsSchema.shape,
  kind: z.literal('content_mark'),
  contentItemId: idSchema,
  /** The edition that was on the screen. Without it, the one that was published at `lastHeardAt`. */
  edition: editionSchema.optional(),
  /** Without it, the item was in the language that the account has when the mark arrives. */
  shownAs: shownAsSchema.optional(),
  mark: markSchema,
});
export type ContentMarkRecord = z.infer<typeof contentMarkRecordSchema>;
