import { z } from 'zod';
import { changeSchema } from './change';
import {
  idSchema,
  instantSchema,
  noteSchema,
  personSchema,
  problem,
  requiredNoteSchema,
} from './fields';
import { photoIdsSchema, photoSchema } from './photos';

/** `circle` is the patient and their carers. */
const audienceSchema = z.enum(['patient', 'circle'], problem('choiceRequired'));

/** A reply from the patient or a carer, or staff's answer to one. */
const updateReplySchema = z.object({
  id: idSchema,
  author: personSchema.nullable(),
  /** The reply that staff are answering. */
  answersId: idSchema.nullable(),
  /** Empty where only photos were sent. */
  body: z.string(),
  photos: z.array(photoSchema).optional(),
  writtenAt: instantSchema,
  needsAnswer: z.boolean(),
  isUrgent: z.boolean().optional(),
});
export type UpdateReply = z.infer<typeof updateReplySchema>;

/** What became of a text or an e-mail about a thread. `told` is staff's word that they reached the patient. */
const followUpSchema = z.object({
  readerName: z.string(),
  outcome: z.enum([
    'texted',
    'emailed',
    'textFailed',
    'emailFailed',
    'failed',
    'unconfirmed',
    'told',
  ]),
  at: instantSchema,
});

/** An update as one reader sees it. A carer gets no other person's replies. */
export const updateSchema = z.object({
  id: idSchema,
  authorName: z.string().nullable(),
  audience: audienceSchema,
  /** The carer whose note on a task this answers. They read it as well as the patient. */
  carerName: z.string().nullable().default(null),
  /** The patient or a carer began the thread. It has no body, and their message is its first reply. */
  isFromMember: z.boolean().default(false),
  body: z.string(),
  /** Each of staff's answers has a mark of its own. */
  isUrgent: z.boolean().default(false),
  createdAt: instantSchema,
  /** Oldest first, and empty unless the reader is on the staff. */
  followUps: z.array(followUpSchema).default([]),
  /** Empty unless the reader is on the staff. */
  readBy: z.array(personSchema),
  /** How many of staff's answers this reader has seen. Null until they open the update. */
  seenAnswers: z.int().nullable(),
  /** In the order of their arrival. */
  replies: z.array(updateReplySchema),
});
export type Update = z.infer<typeof updateSchema>;

export const messageFormSchema = z.object({ body: requiredNoteSchema });

/** What is urgent is announced by text and e-mail at once. Left out, it is not urgent. */
export const answerFormSchema = messageFormSchema.extend({ isUrgent: z.boolean().optional() });

export const updateFormSchema = answerFormSchema.extend({ audience: audienceSchema });
export type UpdateForm = z.infer<typeof updateFormSchema>;

/** The server drops a second request with the same client id. */
export const sendUpdateRequestSchema = updateFormSchema.extend({ clientId: idSchema });
export type SendUpdateRequest = z.infer<typeof sendUpdateRequestSchema>;

export const answerReplyRequestSchema = answerFormSchema.extend({ clientId: idSchema });
export type AnswerReplyRequest = z.infer<typeof answerReplyRequestSchema>;

/** What a patient or carer writes needs words, a photo or both. */
const writingSchema = changeSchema
  .extend({ body: noteSchema.default(''), photoIds: photoIdsSchema.optional() })
  .refine(({ body, photoIds = [] }) => body !== '' || photoIds.length > 0, {
    path: ['body'],
    ...problem('required'),
  });

/** A reply is never edited, so its client id becomes its id. */
export const replyRecordSchema = writingSchema.safeExtend({
  kind: z.literal('reply'),
  updateId: idSchema,
});
export type ReplyRecord = z.infer<typeof replyRecordSchema>;

/** Begins a thread. Its client id becomes the id of the thread, and of the thread's first reply. */
export const messageRecordSchema = writingSchema.safeExtend({ kind: z.literal('message') });
export type MessageRecord = z.infer<typeof messageRecordSchema>;

export const updateReadRecordSchema = changeSchema.extend({
  kind: z.literal('update_read'),
  updateId: idSchema,
  seenAnswers: z.int32().min(0),
});
export type UpdateReadRecord = z.infer<typeof updateReadRecordSchema>;

export const notificationSettingsSchema = z.object({ isToldOfUpdates: z.boolean() });
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
