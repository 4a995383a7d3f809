import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, noteSchema, problem, timeSchema } from './fields';

export const contactOutcomeSchema = z.enum(
  ['spoke', 'no_answer', 'left_message'],
  problem('choiceRequired')
);
export type ContactOutcome = z.infer<typeof contactOutcomeSchema>;

export const MOST_FOLLOW_UPS_AT_ONCE = 50;

export const FOLLOW_UP_MORNING = '09:00';

/** The server works these out, because the phone may be in another time zone. */
export const quickFollowUpSchema = z.enum(['in_two_hours', 'tomorrow_morning']);

/** A date and time are by the provider's clock. */
const followUpTimeSchema = z.union([
  quickFollowUpSchema,
  z.object({ date: dateSchema, time: timeSchema }),
]);
export type FollowUpTime = z.infer<typeof followUpTimeSchema>;

export const contactNoteRequestSchema = z.object({
  /** Made by the phone, so that a note that is sent again after a lost reply is stored once. */
  id: idSchema,
  outcome: contactOutcomeSchema,
  words: noteSchema,
  followUp: followUpTimeSchema.optional(),
  /** Earlier notes whose follow-up this contact was. */
  followsUp: z.array(idSchema).max(MOST_FOLLOW_UPS_AT_ONCE).default([]),
});
export type ContactNoteRequest = z.infer<typeof contactNoteRequestSchema>;

const followUpSchema = z.object({
  dueAt: instantSchema,
  /** With `time`, the same moment by the provider's clock. */
  date: dateSchema,
  time: timeSchema,
  doneAt: instantSchema.nullable(),
  doneByName: z.string().nullable(),
});
export type FollowUp = z.infer<typeof followUpSchema>;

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

const noteToFollowUpSchema = contactNoteSchema.extend({ followUp: followUpSchema });
export type NoteToFollowUp = z.infer<typeof noteToFollowUpSchema>;

export const contactSummarySchema = z.object({
  latest: contactNoteSchema.nullable(),
  /** Notes whose follow-up is not done, however old they are. The earliest follow-up is first. */
  toFollowUp: z.array(noteToFollowUpSchema),
});
export type ContactSummary = z.infer<typeof contactSummarySchema>;
