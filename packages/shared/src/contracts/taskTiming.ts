import { z } from 'zod';
import { problem, timeSchema } from './fields';
import { slotSchema } from './taskKey';

export const MOST_TIMES = 16;
const MOST_CYCLE_DAYS = 365;
/** Two weeks. */
const FURTHEST_OFFSET_MINUTES = 20_160;
/** One week. */
export const LONGEST_GAP_MINUTES = 10_080;
const MOST_USES_IN_A_DAY = 48;

export const timesSchema = z
  .array(z.object({ slot: slotSchema, at: timeSchema }))
  .max(MOST_TIMES, problem('tooManyTimes'));
export type Times = z.infer<typeof timesSchema>;

/** Minutes after the procedure's time. Before it, they are negative. */
export const offsetsSchema = z
  .array(
    z.object({
      slot: slotSchema,
      minutes: z
        .int(problem('offsetOutOfRange'))
        .min(-FURTHEST_OFFSET_MINUTES)
        .max(FURTHEST_OFFSET_MINUTES),
    })
  )
  .max(MOST_TIMES, problem('tooManyTimes'));
export type Offsets = z.infer<typeof offsetsSchema>;

export const useLimitsSchema = z.object({
  leastGapMinutes: z.int(problem('gapOutOfRange')).min(1).max(LONGEST_GAP_MINUTES).optional(),
  mostIn24Hours: z.int(problem('usesOutOfRange')).min(1).max(MOST_USES_IN_A_DAY).optional(),
});
export type UseLimits = z.infer<typeof useLimitsSchema>;

const cycleDaysSchema = z.int(problem('cycleOutOfRange')).min(0).max(MOST_CYCLE_DAYS);

/** On which of its days a task falls, and when. A field that its frequency does not use is ignored. */
export const taskTimingSchema = z.object({
  frequency: z.enum(['once', 'daily', 'weekdays', 'chosen_days', 'cycle', 'as_needed']),
  /** For `chosen_days`. Monday is 1, and Sunday is 7. */
  daysOfWeek: z.array(z.int().min(1).max(7)).max(7).optional(),
  /** For `cycle`, counted from the task's first day. Every other day is 1 and 1. */
  cycle: z.object({ daysOn: cycleDaysSchema, daysOff: cycleDaysSchema }).optional(),
  /** For `as_needed`. */
  limits: useLimitsSchema.optional(),
  /** Each is a task of its own. With none, the task is for any time of its day. */
  times: timesSchema.optional(),
});
export type TaskTiming = z.infer<typeof taskTimingSchema>;
