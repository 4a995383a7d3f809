import { z } from 'zod';
import { dateSchema, idSchema } from './fields';
import { stageSchema } from './pathways';

/** The stage is a copy, with the name that it had at the time. */
const inStageSchema = z.object({ stage: stageSchema });

/** The episode is older than its history. Of its earlier days, only this plan is known. */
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
  z.object({ kind: z.literal('enrolled'), startDate: dateSchema }),
  inStageSchema.extend({ kind: z.literal('joined') }),
  inStageSchema.extend({ kind: z.literal('stage_entered') }),
  inStageSchema.extend({ kind: z.literal('stage_renamed'), formerName: z.string() }),
  inStageSchema.extend({ kind: z.literal('stage_moved') }),
  inStageSchema.extend({ kind: z.literal('returned_to_schedule') }),
  z.object({ kind: z.literal('start_date_changed'), from: dateSchema, to: dateSchema }),
  z.object({ kind: z.literal('paused'), isForDeletion: z.boolean() }),
  z.object({ kind: z.literal('resumed') }),
  z.object({ kind: z.literal('handed_over') }),
  z.object({ kind: z.literal('discharged') }),
]);
export type EpisodeEvent = z.infer<typeof episodeEventSchema>;

const episodeEntrySchema = z.object({
  id: z.int(),
  event: episodeEventSchema,
  date: dateSchema,
  /** Null where the schedule brought it about, or that person has been purged. */
  actorName: z.string().nullable(),
  /** Whom the patient was assigned to after it. Null in the same cases. */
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
