import { type SyncRecord } from '@mendalong/shared/contracts/sync';
import type { SignedInUser } from '#access/signedInUser';
import type { Queryable } from '#database/database';
import type { Reason } from '#errors/refusal';
import type { Space } from './space';

/** Who sent a batch, into which locked space. */
export interface SyncContext {
  tx: Queryable;
  user: SignedInUser;
  space: Space;
}

export interface RefusedRecord {
  clientId: string;
  reason: Reason;
}

/** For a saver that takes its records one at a time. `save` returns a reason to refuse, or null. */
export async function saveEach<Entry extends SyncRecord>(
  records: Entry[],
  save: (record: Entry) => Promise<Reason | null>
): Promise<RefusedRecord[]> {
  const refused: RefusedRecord[] = [];
  for (const record of records) {
    const reason = await save(record);
    if (reason) refused.push({ clientId: record.clientId, reason });
  }
  return refused;
}
