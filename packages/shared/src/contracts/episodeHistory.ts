import { z } from 'zod';
import { dischargeReasonSchema, readmissionSchema, reasonCorrectionSchema } from './endings';
import { dateSchema, idSchema, timeSchema } from './fields';
import { planRevisionSchema } from './ownChanges';
import { stageSchema } from './pathways';

/** `stage` is a copy, so it keeps the name that the stage had at the time. */
const inStageSchema = z.object({ stage: stageSchema });

/** The first event of an episode that began before histories were kept. It holds the plan at that time. */
const recordingBeganSchema = z.object({
  kind: z.literal('recording_began'),
  stages: z.array(stageSchema),
  schedule: z.object({
    startDate: dateSchema,
    hold: z.object({ stageId: idSchema, since: dateSchema }).nullable(),
    isPaused: z.boolean(),
  }),
  joinedOn: dateSchema.nullable(),
});
export type RecordingBegan = z.infer<typeof recordingBeganSchema>;

const episodeEventSchema = z.discriminatedUnion('kind', [
  recordingBeganSchema,
  z.object({
    kind: z.literal('enrolled'),
    startDate: dateSchema,
    startTime: timeSchema.optional(),
  }),
  inStageSchema.extend({ kind: z.literal('joined') }),
  inStageSchema.extend({ kind: z.literal('stage_entered') }),
  inStageSchema.extend({ kind: z.literal('stage_renamed'), formerName: z.string() }),
  inStageSchema.extend({ kind: z.literal('stage_moved') }),
  inStageSchema.extend({ kind: z.literal('returned_to_schedule') }),
  z.object({
    kind: z.literal('start_date_changed'),
    from: dateSchema,
    to: dateSchema,
    fromTime: timeSchema.optional(),
    toTime: timeSchema.optional(),
  }),
  z.object({
    kind: z.literal('start_time_changed'),
    fromTime: timeSchema.optional(),
    toTime: timeSchema.optional(),
  }),
  // It names one of the patient's own changes, which are listed apart.
  z.object({ kind: z.literal('plan_changed'), revision: planRevisionSchema }),
  z.object({ kind: z.literal('paused'), isForDeletion: z.boolean() }),
  z.object({ kind: z.literal('resumed') }),
  z.object({ kind: z.literal('handed_over') }),
  z.object({ kind: z.literal('discharged'), reason: dischargeReasonSchema.optional() }),
  reasonCorrectionSchema.extend({ kind: z.literal('discharge_reason_changed') }),
  readmissionSchema.extend({ kind: z.literal('readmitted') }),
  readmissionSchema.extend({ kind: z.literal('readmission_taken_back') }),
]);
export type EpisodeEvent = z.infer<typeof episodeEventSchema>;

export const episodeEntrySchema = z.object({
  id: z.int(),
  event: episodeEventSchema,
  date: dateSchema,
  /** Null if the schedule caused the event, or if the person who did has been purged. */
  actorName: z.string().nullable(),
  /** Who the patient was assigned to after the event. Null in the same cases as `actorName`. */
  assigneeName: z.string().nullable(),
});
export type EpisodeEntry = z.infer<typeof episodeEntrySchema>;
export type DatedEvent = Pick<EpisodeEntry, 'event' | 'date'>;

/** Oldest first. */
export const episodeHistorySchema = z.array(episodeEntrySchema);

/** Days that a patient spent in one stage, both ends included. */
const stageSpanSchema = inStageSchema.extend({
  from: dateSchema,
  /** Null while they are still in it. */
  to: dateSchema.nullable(),
  /** It began and ended within one pause. */
  wasPaused: z.boolean(),
});
export type StageSpan = z.infer<typeof stageSpanSchema>;

export const journeySoFarSchema = z.object({
  /** The stage in which the patient joined. It has no span if they left it on the same day. */
  firstStageId: idSchema.nullable(),
  spans: z.array(stageSpanSchema),
});
export type JourneySoFar = z.infer<typeof journeySoFarSchema>;
