import { z } from 'zod';
import { spanFault } from '../rules/openSpans';
import { idSchema, instantSchema, lineSchema, problem, timeSchema } from './fields';

export const MOST_OPEN_SPANS = 21;

/** A night shift is two spans, one on each side of midnight. */
const openSpanSchema = z.object({
  /** Monday is 1. */
  weekday: z.int().min(1).max(7),
  opensAt: timeSchema,
  /** `00:00` is the end of the day. */
  closesAt: timeSchema,
});
export type OpenSpan = z.infer<typeof openSpanSchema>;

export const openingHoursSchema = z.object({
  /** With none, the provider is always open. */
  spans: z
    .array(openSpanSchema)
    .max(MOST_OPEN_SPANS, problem('hoursTooMany'))
    .superRefine((spans, context) => {
      const fault = spanFault(spans);
      if (!fault) return;
      const path = [spans.indexOf(fault.span), 'closesAt'];
      context.addIssue({ code: 'custom', path, message: fault.problem });
    }),
  /** Who is on duty for every patient at other times. */
  onCallId: idSchema.nullable(),
  /** What patients dial at other times, as typed. Empty if that is the care team's usual number. */
  outOfHoursPhone: lineSchema,
});
export type OpeningHours = z.infer<typeof openingHoursSchema>;

/** What a phone needs to choose a number with no signal, and with no knowledge of time zones. */
export const outOfHoursSchema = z.object({
  phone: z.string(),
  /** The spans cover the days from here. After them, the last week repeats. */
  from: instantSchema,
  until: instantSchema,
  open: z.array(z.object({ opensAt: instantSchema, closesAt: instantSchema })),
});
export type OutOfHours = z.infer<typeof outOfHoursSchema>;
