import { z } from 'zod';
import { standingAdviceSchema } from './advice';
import { alertRuleSchema } from './alertRules';
import { appointmentSchema } from './appointments';
import { asNeededTaskSchema, taskUseSchema } from './asNeeded';
import { journeySoFarSchema } from './episodeHistory';
import { dateSchema, idSchema, instantSchema, timeSchema } from './fields';
import { toldChangeSchema } from './listedChanges';
import { stageSchema } from './pathways';
import { datedTimePointSchema, pendingAssessmentSchema } from './responses';
import { taskSchema } from './tasks';

/** A day in the provider's time zone. The phone only compares instants, and needs no zone data. */
const daySpanSchema = z.object({
  date: dateSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
});
export type DaySpan = z.infer<typeof daySpanSchema>;

/** The evening's times, from `from` on, can be ticked after midnight until `until`. */
const nightSchema = z.object({
  from: instantSchema,
  until: instantSchema,
  /** Staff have stopped these by the new day, so their times are left out. */
  stoppedTemplateIds: z.array(idSchema),
});
export type Night = z.infer<typeof nightSchema>;

const daySchema = daySpanSchema.extend({
  /** A copy that an earlier release of the app stored has none. */
  nightBefore: nightSchema.optional(),
  stageDay: z.int(),
  stage: stageSchema,
  tasks: z.array(taskSchema),
  asNeeded: z.array(asNeededTaskSchema).default([]),
  assessments: z.array(pendingAssessmentSchema),
});
export type Day = z.infer<typeof daySchema>;

/** `words` is the `reassurance` of the latest assessment with one that was answered today. */
const allClearSchema = z.object({ words: z.string().nullable() });
export type AllClear = z.infer<typeof allClearSchema>;

export const todaySchema = daySchema.extend({
  enrolmentId: idSchema,
  stages: z.array(stageSchema),
  isPaused: z.boolean(),
  /** After a discharge nobody is monitoring, and the space can be read until this instant. */
  archivesAt: instantSchema.nullable(),
  /** The patient has died, so nothing is advised or asked. The app must not be the one to say why. */
  isQuiet: z.boolean().default(false),
  adherencePct: z.int().nullable(),
  /** For showing advice, with the patient's own thresholds. A built-in limit is here only if it has one. */
  rules: z.array(alertRuleSchema),
  /** By the id of a rule with `inARow`: how many of the latest responses broke it. For the patient alone. */
  responseRuns: z.record(idSchema, z.int()).optional(),
  // The defaults are for a copy that an earlier release of the app stored.
  /** The patient sees all of it. A carer sees the advice on their own entries. */
  advice: z.array(standingAdviceSchema).default([]),
  /** For a carer: someone else's entry has emergency advice. Its cause is not theirs to see. */
  hasEmergencyAdvice: z.boolean().default(false),
  /** For the patient alone. Null while an alert or an answer could contradict a reassurance. */
  allClear: allClearSchema.nullable().default(null),
  /** The last week's uses of as-needed tasks, latest first. No limit looks further back. */
  uses: z.array(taskUseSchema).default([]),
  /** Until `nightBefore.until`, the times of yesterday's evening, settled or not. */
  lastNight: z.array(taskSchema).default([]),
  /** All that are still to come, earliest first, so that the next one is right with no signal. */
  appointments: z.array(appointmentSchema).default([]),
  /** The procedure's time, on day 1. */
  startTime: timeSchema.nullable().default(null),
  /** What the care team has changed and this reader has yet to confirm, oldest first. */
  changes: z.array(toldChangeSchema).default([]),
  /** The assessment for whenever something is wrong. It is never due, and its `dueDate` is today. */
  anyTime: pendingAssessmentSchema.nullable().default(null),
});
export type Today = z.infer<typeof todaySchema>;

export const PLAN_DAYS = 7;

/** What the phone needs to carry on with no signal. */
export const planSchema = z.object({
  /** The days after today, and their rules. */
  days: z.array(daySchema),
  // A copy that release 0.1.0 of the app stored has only the days.
  rules: todaySchema.shape.rules.optional(),
  journey: journeySoFarSchema.optional(),
  /** Whether staff hold the patient in their stage. If so, the later stages have no dates. */
  isHeld: z.boolean().default(false),
  /** Those that open after today, earliest first. */
  timePoints: z.array(datedTimePointSchema).default([]),
});
export type Plan = z.infer<typeof planSchema>;
