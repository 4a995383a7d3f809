import {
  contactNoteRequestSchema,
  quickFollowUpSchema,
  type ContactNoteRequest,
} from '@mendalong/shared/contracts/contactNotes';
import { dateSchema, timeSchema } from '@mendalong/shared/contracts/fields';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export const FOLLOW_UP_CHOICES = ['none', ...quickFollowUpSchema.options, 'picked'] as const;

const pickedTimeSchema = z.object({ date: dateSchema, time: timeSchema });

/** The date and time count only while "Pick a time" is chosen. */
export const typedNoteSchema = contactNoteRequestSchema
  .pick({ outcome: true, words: true, followsUp: true })
  .extend({ followUp: z.enum(FOLLOW_UP_CHOICES), date: z.string(), time: z.string() })
  .superRefine((note, context) => {
    if (note.followUp !== 'picked') return;
    for (const { path, message } of pickedTimeSchema.safeParse(note).error?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
  });
type TypedNote = z.output<typeof typedNoteSchema>;

export type NoteForm = UseFormReturn<z.input<typeof typedNoteSchema>, unknown, TypedNote>;

export function noteOf({
  followUp,
  date,
  time,
  ...note
}: TypedNote): Omit<ContactNoteRequest, 'id'> {
  if (followUp === 'none') return note;
  return { ...note, followUp: followUp === 'picked' ? { date, time } : followUp };
}
