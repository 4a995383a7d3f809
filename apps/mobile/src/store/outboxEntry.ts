import { standingAdviceSchema } from '@mendalong/shared/contracts/advice';
import { instantSchema } from '@mendalong/shared/contracts/fields';
import { providerSchema } from '@mendalong/shared/contracts/profile';
import {
  syncRecordSchema,
  type RecordKind,
  type RecordOfKind,
} from '@mendalong/shared/contracts/sync';
import { isByPerson, isHealthStoreImport } from '@mendalong/shared/rules/measurementChanges';
import { isReadMark } from '@mendalong/shared/rules/readMarks';
import { z } from 'zod';

const helpPhonesSchema = providerSchema.pick({
  careTeamPhone: true,
  emergencyPhone: true,
  outOfHours: true,
});
export type HelpPhones = z.infer<typeof helpPhonesSchema>;

/** Null until the server has answered. `at` is by the server's clock. */
const answerSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('saved'), at: z.number() }),
    z.object({ status: z.literal('refused'), code: z.string().optional(), reason: z.string() }),
  ])
  .nullable();

/** A photo on this phone. It is a file in the vault, named by its id. */
export const sealedPhotoSchema = z.object({
  id: z.string(),
  size: z.object({ width: z.number(), height: z.number() }),
});
export type SealedPhoto = z.infer<typeof sealedPhotoSchema>;

const entryPhotoSchema = sealedPhotoSchema.extend({ answer: answerSchema });
type EntryPhoto = z.infer<typeof entryPhotoSchema>;

/** The phone's own refusal of a photo whose file it can no longer read. */
export const PHOTO_LOST = 'photo_lost';

/** The format on disk. Every later release has to read it. */
export const outboxEntrySchema = z.object({
  sequence: z.int(),
  record: syncRecordSchema,
  /** What the user would call the entry, such as the task's title. */
  title: z.string(),
  /** For the record alone. */
  answer: answerSchema,
  /** Each is sent after the record, and gets an answer of its own. */
  photos: z.array(entryPhotoSchema).optional(),
  /**
   * What the rules said as the entry was made, and whom to call. It is kept here, because the plan
   * and the profile may be gone before the entry is sent. If it cannot be read, the entry still opens.
   */
  warning: z
    .object({ advice: z.array(standingAdviceSchema), phones: helpPhonesSchema })
    .optional()
    .catch(undefined),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

const textIfAny = z.string().optional().catch(undefined);

const remainsSchema = z
  .object({
    title: textIfAny,
    record: z
      .object({
        enrolmentId: textIfAny,
        changedAt: instantSchema.optional().catch(undefined),
        note: textIfAny,
        body: textIfAny,
        words: textIfAny,
        photoIds: z.array(z.string()).optional().catch(undefined),
      })
      .catch({}),
  })
  .catch({ record: {} });

/** Whatever is known of an entry that cannot be decrypted or parsed. `name` is its key on disk. */
export type UnreadableEntry = z.infer<typeof remainsSchema> & { name: string };

export function salvage({ name, json }: { name: string; json: unknown }): UnreadableEntry {
  return { name, ...remainsSchema.parse(json) };
}

/** A record before the outbox has given it its id and time. */
export type Draft = {
  [Kind in RecordKind]: Omit<RecordOfKind<Kind>, 'clientId' | 'changedAt'>;
}[RecordKind];

export function photosOf({ photos = [] }: OutboxEntry): EntryPhoto[] {
  return photos;
}

export function waitingPhotosOf(entry: OutboxEntry): EntryPhoto[] {
  return photosOf(entry).filter(({ answer }) => answer === null);
}

/** Whether the record itself is still to be sent. Its photos may wait longer. */
export function isWaiting({ answer }: OutboxEntry): boolean {
  return answer === null;
}

/** Whether the record was refused, or one of its photos. */
export function isRefused(entry: OutboxEntry): boolean {
  return [entry, ...photosOf(entry)].some(({ answer }) => answer?.status === 'refused');
}

/** Whether the record or a photo is still to be sent, with nothing for the user to decide. */
export function isOnItsWay(entry: OutboxEntry): boolean {
  return !isRefused(entry) && (isWaiting(entry) || waitingPhotosOf(entry).length > 0);
}

/** Whether a copy of the server's data that was requested at `askedAt` may lack this entry. */
export function isMissingFromCopy(entry: OutboxEntry, askedAt: number): boolean {
  if (entry.answer?.status === 'refused') return false;
  return [entry, ...photosOf(entry)].some(
    ({ answer }) => answer === null || (answer.status === 'saved' && answer.at > askedAt)
  );
}

/** Whether this is something that the user entered and the care team has not received. */
export function isUnsent(entry: OutboxEntry): boolean {
  const { record } = entry;
  if (isReadMark(record) || isImportAfterDischarge(entry)) return false;
  if (record.kind === 'advice_dismissal' && !record.hasCalled) return false;
  return isOnItsWay(entry) || isRefused(entry);
}

/** The entries that can leave the outbox, once every copy was asked for at that time or later. */
export function finishedEntries(entries: OutboxEntry[], askedAt: number): OutboxEntry[] {
  // The latest is enough to tell the user. The others are still in the health store or the device.
  const surplus = new Set(entries.filter(isHarmlessImportPastCap).slice(0, -1));
  const stays = (entry: OutboxEntry): boolean =>
    !surplus.has(entry) && (isUnsent(entry) || isMissingFromCopy(entry, askedAt));
  // Without its dismissal, the advice on a refused entry would come back.
  const advisedIds = new Set(
    entries
      .filter(stays)
      .flatMap(({ warning }) => warning?.advice.map(({ entryId }) => entryId) ?? [])
  );
  return entries
    .filter((entry) => !stays(entry))
    .filter(({ record }) => record.kind !== 'advice_dismissal' || !advisedIds.has(record.entryId));
}

/** An offline phone goes on importing after a discharge. The user is not told of those refusals. */
function isImportAfterDischarge({ record, answer }: OutboxEntry): boolean {
  return (
    isHealthStoreImport(record) && answer?.status === 'refused' && answer.code === 'episode_ended'
  );
}

function isHarmlessImportPastCap({ record, answer, warning }: OutboxEntry): boolean {
  if (record.kind !== 'measurement' || isByPerson(record) || warning) return false;
  return answer?.status === 'refused' && answer.code === 'too_many_entries';
}
