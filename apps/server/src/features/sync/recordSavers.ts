import {
  isOfKind,
  type RecordKind,
  type RecordOfKind,
  type SyncRecord,
} from '@mendalong/shared/contracts/sync';
import { isByPerson } from '@mendalong/shared/rules/measurementChanges';
import { timeMeasured } from '@mendalong/shared/rules/measurementLimits';
import { isReadMark } from '@mendalong/shared/rules/readMarks';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import type { Queryable } from '#database/database';
import type { Reason } from '#errors/refusal';
import type { Space } from '#features/spaces/space';
import { episodeEnded } from '#features/spaces/spaces.reasons';
import { noTaskPermission } from './sync.reasons';

/** Who sent a batch, into which locked space. */
export interface Delivery {
  tx: Queryable;
  user: SignedInUser;
  space: Space;
}

export interface RefusedRecord {
  clientId: string;
  reason: Reason;
}

interface Saver<Entry> {
  /** Whether a carer needs "can complete tasks" to send this kind. */
  needsTaskPermission: boolean;
  /** Gets only new records, in the phone's order and with corrected times. Returns those it refuses. */
  save(delivery: Delivery, records: Entry[]): Promise<RefusedRecord[]>;
}

/** Each feature registers how its kinds of record are saved. */
@Injectable()
export class RecordSavers {
  private readonly savers = new Map<RecordKind, Saver<SyncRecord>>();

  register<Kind extends RecordKind>(kind: Kind, saver: Saver<RecordOfKind<Kind>>): void {
    this.savers.set(kind, saver);
  }

  async save(delivery: Delivery, records: SyncRecord[]): Promise<RefusedRecord[]> {
    const refused: RefusedRecord[] = [];
    for (const kind of new Set(records.map((record) => record.kind))) {
      const saver = this.savers.get(kind);
      if (!saver) throw new Error(`No feature saves records of kind ${kind}`);

      const allowed: SyncRecord[] = [];
      for (const record of records.filter((candidate) => isOfKind(candidate, kind))) {
        const reason = whyNotAllowed(delivery.space, saver, record);
        if (reason) refused.push({ clientId: record.clientId, reason });
        else allowed.push(record);
      }
      if (allowed.length > 0) refused.push(...(await saver.save(delivery, allowed)));
    }
    return refused;
  }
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

/** A discharged space can still be read, and an entry made before then counts, however late. */
function whyNotAllowed(space: Space, saver: Saver<SyncRecord>, record: SyncRecord): Reason | null {
  if (saver.needsTaskPermission && !space.canCompleteTasks) return noTaskPermission;
  if (isReadMark(record) || record.kind === 'advice_dismissal') return null;
  const isTooLate =
    space.dischargedAt !== null && timeMade(record) > Date.parse(space.dischargedAt);
  return isTooLate ? episodeEnded : null;
}

/** A watch or a cuff made its entry when it measured, however much later the phone collected it. */
function timeMade(record: SyncRecord): number {
  const changedMs = Date.parse(record.changedAt);
  if (record.kind !== 'measurement' || isByPerson(record)) return changedMs;
  return Math.min(changedMs, timeMeasured(record));
}
