import type { AuditDeed } from '@mendalong/shared/contracts/audit';
import type { ErrorReply } from '@mendalong/shared/contracts/errors';
import {
  syncRecordSchema,
  type SyncRecord,
  type SyncReply,
  type SyncRequest,
  type SyncResult,
} from '@mendalong/shared/contracts/sync';
import { isReadMark } from '@mendalong/shared/rules/readMarks';
import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { isDataFault, LockUnavailable } from '#database/failures';
import { describeInvalidInput, describeReason } from '#errors/errorReply';
import { InvalidInput, Refusal, type Reason } from '#errors/refusal';
import { StandingsRepository } from '#features/enrolments/standings.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import type { SyncContext, RefusedRecord } from '#features/spaces/syncedRecords';
import { Logger } from '#services/logger';
import { ChangeTimesService } from './changeTimes.service';
import { ReceiptsRepository } from './receipts.repository';
import { SaversService } from './savers.service';
import { recordUnstorable } from './sync.reasons';

@Injectable()
export class SyncService {
  constructor(
    private readonly logger: Logger,
    private readonly changeTimes: ChangeTimesService,
    private readonly receipts: ReceiptsRepository,
    private readonly savers: SaversService,
    private readonly spaces: SpacesService,
    private readonly standings: StandingsRepository
  ) {}

  async receive(user: SignedInUser, request: SyncRequest, language: Language): Promise<SyncReply> {
    const refusals = new Map<string, ErrorReply>();
    const valid: SyncRecord[] = [];
    for (const sent of request.records) {
      const { data, error } = syncRecordSchema.safeParse(sent);
      if (data) {
        valid.push(data);
      } else {
        const refusal = describeInvalidInput(new InvalidInput(error.issues), language);
        refusals.set(sent.clientId.toLowerCase(), refusal);
      }
    }

    const records = await this.changeTimes.correct(user.sessionId, request.sentAt, valid);
    for (const { clientId, reason } of await this.saveByPatient(user, records)) {
      refusals.set(clientId, describeReason(reason, language));
    }

    return {
      results: request.records.map(({ clientId }) =>
        resultOf(clientId, refusals.get(clientId.toLowerCase()))
      ),
    };
  }

  /** A patient who stays locked fails the request, but only after the others' records are saved. */
  private async saveByPatient(user: SignedInUser, records: SyncRecord[]): Promise<RefusedRecord[]> {
    const refused: RefusedRecord[] = [];
    let lockFailure: LockUnavailable | undefined;
    for (const enrolmentId of new Set(records.map((record) => record.enrolmentId))) {
      const batch = records.filter((record) => record.enrolmentId === enrolmentId);
      try {
        refused.push(...(await this.saveBatch(user, enrolmentId, batch)));
      } catch (error) {
        if (!(error instanceof LockUnavailable)) throw error;
        lockFailure = error;
      }
    }
    if (lockFailure) throw lockFailure;
    return refused;
  }

  private async saveBatch(
    user: SignedInUser,
    enrolmentId: string,
    records: SyncRecord[]
  ): Promise<RefusedRecord[]> {
    const deed = deedOf(records);
    try {
      return await this.spaces.change(user, enrolmentId, deed, (tx, space) =>
        this.saveUnseen({ tx, user, space }, records)
      );
    } catch (error) {
      if (error instanceof Refusal) return refuseAll(records, error.reason);
      if (!isDataFault(error)) throw error;
      if (records.length > 1) return this.saveOneByOne(user, enrolmentId, records);
      this.logger.error('A record passed its contract but could not be stored', error);
      return refuseAll(records, recordUnstorable);
    }
  }

  /** Finds the record that the database will not take, so that it holds no other back. */
  private async saveOneByOne(
    user: SignedInUser,
    enrolmentId: string,
    records: SyncRecord[]
  ): Promise<RefusedRecord[]> {
    const refused: RefusedRecord[] = [];
    for (const record of records) {
      refused.push(...(await this.saveBatch(user, enrolmentId, [record])));
    }
    return refused;
  }

  private async saveUnseen(context: SyncContext, records: SyncRecord[]): Promise<RefusedRecord[]> {
    const { tx, space } = context;
    const byId = new Map(records.map((record) => [record.clientId, record]));
    const { unseenIds, ...held } = await this.receipts.claim(tx, space, [...byId.values()]);
    const unseen = [...byId.values()].filter((record) => unseenIds.includes(record.clientId));

    // A carer who only reads something does not count as hearing from the patient.
    const isHeardFrom = unseen.some((record) => space.role === 'patient' || !isOnlyReading(record));
    if (isHeardFrom && space.quietSince !== space.today) {
      await this.standings.markHeardFrom(tx, space.enrolmentId, space.today);
    }

    const refused = await this.savers.save(context, unseen, held);
    if (refused.length > 0) {
      const released = refused.flatMap(({ clientId }) => byId.get(clientId) ?? []);
      await this.receipts.release(tx, space.enrolmentId, released);
    }
    return refused;
  }
}

function refuseAll(records: SyncRecord[], reason: Reason): RefusedRecord[] {
  return records.map(({ clientId }) => ({ clientId, reason }));
}

function resultOf(clientId: string, refusal: ErrorReply | undefined): SyncResult {
  if (!refusal) return { clientId, status: 'saved' };
  return { clientId, status: 'refused', code: refusal.code, reason: refusal.reason };
}

function isOnlyReading(record: SyncRecord): boolean {
  return isReadMark(record) || record.kind === 'change_confirmation';
}

function deedOf(records: SyncRecord[]): AuditDeed {
  if (records.every(isReadMark)) return 'markedRead';
  return records.every(isOnlyReading) ? 'confirmedChanges' : 'sentEntries';
}
