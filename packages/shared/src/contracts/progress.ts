import { z } from 'zod';
import { readingFieldSchema } from './alertRules';
import { dateSchema, idSchema } from './fields';
import { historyEntrySchema } from './measurements';

/** This far back there is a point a day. It is also as far as a rule can look for a rise. */
export const DAILY_POINT_DAYS = 90;
/** Earlier days are grouped into at most this many points. */
export const OLDER_POINTS = 40;
export const RECENT_ENTRIES_OF_A_TYPE = 14;
export const RECENT_DELETIONS = 30;

/** The values of one day, or of several. `low` and `high` keep the extremes that a mean hides. */
const pointSchema = z.object({
  date: dateSchema,
  /** How many days it covers, from `date` on. */
  days: z.int(),
  count: z.int(),
  low: z.number(),
  high: z.number(),
  mean: z.number(),
  last: z.number(),
});
export type Point = z.infer<typeof pointSchema>;

/** Oldest first. A day with no value has no point. */
const pointsSchema = z.array(pointSchema);

export const progressSchema = z.object({
  today: dateSchema,
  /** The percentage of each day's tasks that were done. */
  completion: pointsSchema,
  scores: z.array(z.object({ assessmentId: idSchema, title: z.string(), points: pointsSchema })),
  /** In the stored units. Steps and sleep have one value a day: its total. */
  readings: z.partialRecord(readingFieldSchema, pointsSchema),
  /** Newest first. A phone with no signal shows and edits these. */
  recent: z.array(historyEntrySchema),
  /** The latest deletions, so that a phone can tell which of its imports will change nothing. */
  deleted: z.array(historyEntrySchema).optional(),
});
export type Progress = z.infer<typeof progressSchema>;
