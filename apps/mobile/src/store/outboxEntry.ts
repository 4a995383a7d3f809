import {
  syncRecordSchema,
  type RecordKind,
  type RecordOfKind,
} from '@mendalong/shared/contracts/sync';
import { isHealthStoreImport } from '@mendalong/shared/rules/measurementChanges';
import { isReadMark } from '@mendalong/shared/rules/readMarks';
import { z } from 'zod';

/** The format on disk. Every later release has to read it. */
export const outboxEntrySchema = z.object({
  sequence: z.int(),
  record: syncRecordSchema,
  /** What the user would call the entry, such as the task's title. */
  title: z.string(),
  /** Null until the server has answered for the record. `at` is by the server's clock. */
  answer: z
    .discriminatedUnion('status', [
      z.object({ status: z.literal('saved'), at: z.number() }),
      z.object({ status: z.literal('refused'), code: z.string().optional(), reason: z.string() }),
    ])
    .nullable(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** A record before the outbox has given it its id and time. */
export type Draft = {
  [Kind in RecordKind]: Omit<RecordOfKind<Kind>, 'clientId' | 'changedAt'>;
}[RecordKind];

export function isWaiting({ answer }: OutboxEntry): boolean {
  return answer === null;
}

export function isRefused({ answer }: OutboxEntry): boolean {
  return answer?.status === 'refused';
}

/** Whether the entry has to be laid over a copy of the server's data that was asked for at that time. */
export function isMissingFromCopy({ answer }: OutboxEntry, askedAt: number): boolean {
  return answer === null || (answer.status === 'saved' && answer.at > askedAt);
}

/** Something that the user entered, and that the care team lacks. */
export function isUnsent(entry: OutboxEntry): boolean {
  if (isReadMark(entry.record) || isImportAfterDischarge(entry)) return false;
  return isWaiting(entry) || isRefused(entry);
}

/** An offline phone goes on importing. Nobody asked for these, and the health store still has them. */
function isImportAfterDischarge({ record, answer }: OutboxEntry): boolean {
  return (
    isHealthStoreImport(record) && answer?.status === 'refused' && answer.code === 'episode_ended'
  );
}
