import { z } from 'zod';
import { adviceDismissalRecordSchema } from './advice';
import { taskUseRecordSchema } from './asNeeded';
import { deviceRecordSchema } from './devices';
import { instantSchema, problem } from './fields';
import { contentMarkRecordSchema } from './library';
import { changeConfirmationRecordSchema } from './listedChanges';
import { measurementRecordSchema, outOfRangeRecordSchema } from './measurements';
import { responseRecordSchema } from './responses';
import { taskNoteRecordSchema, taskRecordSchema } from './tasks';
import { messageRecordSchema, replyRecordSchema, updateReadRecordSchema } from './updates';

export const SYNC_BATCH_SIZE = 100;

export const syncRecordSchema = z.discriminatedUnion('kind', [
  taskRecordSchema,
  taskNoteRecordSchema,
  taskUseRecordSchema,
  responseRecordSchema,
  measurementRecordSchema,
  outOfRangeRecordSchema,
  adviceDismissalRecordSchema,
  changeConfirmationRecordSchema,
  deviceRecordSchema,
  contentMarkRecordSchema,
  messageRecordSchema,
  replyRecordSchema,
  updateReadRecordSchema,
]);
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type RecordKind = SyncRecord['kind'];
export type RecordOfKind<Kind extends RecordKind> = Extract<SyncRecord, { kind: Kind }>;

export function isOfKind<Kind extends RecordKind>(
  record: SyncRecord,
  kind: Kind
): record is RecordOfKind<Kind> {
  return record.kind === kind;
}

/** Only the envelope is checked here, so that one bad record cannot fail its batch. */
export const syncRequestSchema = z.object({
  /** By the same clock as each record's `changedAt`. */
  sentAt: instantSchema,
  records: z
    .array(z.looseObject({ clientId: z.string().max(100) }))
    .max(SYNC_BATCH_SIZE, problem('batchTooLarge')),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const syncResultSchema = z.discriminatedUnion('status', [
  z.object({ clientId: z.string(), status: z.literal('saved') }),
  z.object({
    clientId: z.string(),
    status: z.literal('refused'),
    code: z.string(),
    reason: z.string(),
  }),
]);
export type SyncResult = z.infer<typeof syncResultSchema>;

export const syncReplySchema = z.object({ results: z.array(syncResultSchema) });
export type SyncReply = z.infer<typeof syncReplySchema>;
