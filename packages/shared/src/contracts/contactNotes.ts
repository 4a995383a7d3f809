import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, noteSchema, problem, timeSchema } from './fields';

export const contactOutcomeSchema = z.enum(
  ['spoke', 'no_answer', 'left_message'],
  problem('choiceRequired')
);
export type ContactOutcome = z.infer<typeof contactOutcomeSchema>;

export const MOST_FOLLOW_UPS_AT_ONCE = 50;

export const contactNoteRequestSchema = z.object({
  /** Made by the phone, so that a note that is sent again after a lost reply is stored once. */
  id: idSchema,
  outcome: contactOutcomeSchema,
  words: noteSchema,
  /** By the provider's clock. */
  followUp: z.object({ date: dateSchema, time: timeSchema }).optional(),
  /** Earlier notes whose follow-up this contact was. */
  followsUp: z.array(idSchema).max(MOST_FOLLOW_UPS_AT_ONCE).default([]),
});
export type ContactNoteRequest = z.infer<typeof contactNoteRequestSchema>;

const followUpSchema = z.object({
  dueAt: instantSchema,
  doneAt: instantSchema.nullable(),
  doneByName: z.string().nullable(),
});

/** Only staff can read one, and nobody can edit it. */
export const contactNoteSchema = z.object({
  id: idSchema,
  outcome: contactOutcomeSchema,
  words: z.string(),
  /** Null once that member of staff has been purged. */
  authorName: z.string().nullable(),
  writtenAt: instantSchema,
  followUp: followUpSchema.nullable(),
});
export type ContactNote = z.infer<typeof contactNoteSchema>;
