import { z } from 'zod';
import { alertEventSchema } from './alertHistory';
import { alertBreachSchema, alertSchema } from './alerts';
import { contactNoteSchema } from './contactNotes';
import { episodeEntrySchema } from './episodeHistory';
import { dateSchema, idSchema, instantSchema } from './fields';
import { contentQuestionSchema } from './library';
import { listedChangeSchema } from './listedChanges';
import { assessmentResponseSchema } from './responses';
import { listedNoteSchema } from './taskNotes';

const momentSchema = z.object({
  /** Unique in the timeline. */
  key: z.string(),
  /** The provider's date. */
  date: dateSchema,
  /** Null where only the date was recorded. Such items come last in their day. */
  at: instantSchema.nullable(),
});

const namedAlertSchema = alertSchema.pick({ id: true, rule: true, subject: true });

/** An update, a reply, or a message that began a thread. */
const timelineMessageSchema = z.object({
  /** The thread that it is in. */
  updateId: idSchema,
  isFromStaff: z.boolean(),
  words: z.string(),
  photoCount: z.int(),
  /** Null once that person has been purged. */
  authorName: z.string().nullable(),
});
export type TimelineMessage = z.infer<typeof timelineMessageSchema>;

/** One thing that happened in an episode, as staff see it. */
export const timelineItemSchema = z.discriminatedUnion('kind', [
  momentSchema.extend({
    kind: z.literal('episode'),
    entry: episodeEntrySchema,
    /** The patient's own change that the entry names, if it names one. */
    change: listedChangeSchema.nullable(),
  }),
  // A watch can break one rule all afternoon, so a day has only the last breach of each alert.
  momentSchema.extend({
    kind: z.literal('breach'),
    alert: namedAlertSchema,
    breach: alertBreachSchema,
    timesThatDay: z.int(),
  }),
  // One step may have been taken for several alerts at once.
  momentSchema.extend({
    kind: z.literal('alert_step'),
    alerts: z.array(namedAlertSchema),
    step: alertEventSchema,
  }),
  momentSchema.extend({ kind: z.literal('contact'), note: contactNoteSchema }),
  momentSchema.extend({ kind: z.literal('response'), response: assessmentResponseSchema }),
  momentSchema.extend({ kind: z.literal('message'), message: timelineMessageSchema }),
  // A question about a library item has one line for its asking, and one for its answer.
  momentSchema.extend({
    kind: z.enum(['question', 'question_answer']),
    itemTitle: z.string(),
    question: contentQuestionSchema,
  }),
  momentSchema.extend({ kind: z.literal('task_note'), note: listedNoteSchema }),
]);
export type TimelineItem = z.infer<typeof timelineItemSchema>;
