import { z } from 'zod';
import { alertEventSchema } from './alertHistory';
import { alertBreachSchema, alertSchema } from './alerts';
import { contactNoteSchema } from './contactNotes';
import { episodeEntrySchema } from './episodeHistory';
import { dateSchema, idSchema, instantSchema } from './fields';

const momentSchema = z.object({
  /** Unique in the timeline. */
  key: z.string(),
  /** The provider's date. */
  date: dateSchema,
  /** Null where only the date was recorded. */
  at: instantSchema.nullable(),
});

const aboutAlertSchema = momentSchema.extend({
  alert: alertSchema.pick({ id: true, rule: true, subject: true }),
});

/** Null where no person did it, or that person has been purged. */
const nameSchema = z.string().nullable();

/** One thing that happened in an episode, as staff see it. */
export const timelineItemSchema = z.discriminatedUnion('kind', [
  momentSchema.extend({ kind: z.literal('episode'), entry: episodeEntrySchema }),
  aboutAlertSchema.extend({ kind: z.literal('breach'), breach: alertBreachSchema }),
  aboutAlertSchema.extend({ kind: z.literal('alert_step'), step: alertEventSchema }),
  momentSchema.extend({ kind: z.literal('contact'), note: contactNoteSchema }),
  momentSchema.extend({
    kind: z.literal('response'),
    title: z.string(),
    score: z.number().nullable(),
    authorName: nameSchema,
  }),
  // An update, a reply or a message that began a thread.
  momentSchema.extend({
    kind: z.literal('message'),
    threadId: idSchema,
    isFromStaff: z.boolean(),
    words: z.string(),
    photoCount: z.int(),
    authorName: nameSchema,
  }),
  momentSchema.extend({
    kind: z.literal('task_note'),
    taskTitle: z.string(),
    words: z.string(),
    authorName: nameSchema,
  }),
]);
export type TimelineItem = z.infer<typeof timelineItemSchema>;
