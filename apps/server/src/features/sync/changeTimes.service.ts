import type { SyncRecord } from '@mendalong/shared/contracts/sync';
import { correctedTime, steadySkew } from '@mendalong/shared/rules/clockSkew';
import { redatedUse } from '@mendalong/shared/rules/taskUses';
import { Injectable } from '@nestjs/common';
import { PhoneClocksRepository, type PhoneClock } from '#access/phoneClocks.repository';
import { Database } from '#database/database';
import { Clock } from '#services/clock';

@Injectable()
export class ChangeTimesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly phoneClocks: PhoneClocksRepository
  ) {}

  /** The records, each dated by the server's clock in place of the phone's. */
  async correct(sessionId: string, sentAt: string, records: SyncRecord[]): Promise<SyncRecord[]> {
    const arrivalMs = this.clock.now().getTime();
    const known = await this.phoneClocks.get(this.database, sessionId);
    const skewMs = steadySkew(known.skewMs, arrivalMs - Date.parse(sentAt));
    if (skewMs !== known.skewMs) await this.phoneClocks.setSkew(this.database, sessionId, skewMs);

    const timeOf = (record: SyncRecord): string =>
      correctedTime(record, Math.max(skewMs, leastSkewKeepingOrder(known, record)), arrivalMs);

    const latest = records.toSorted(byChangeTime).at(-1);
    if (latest) {
      await this.phoneClocks.noteChange(this.database, sessionId, latest.changedAt, timeOf(latest));
    }
    return records.map((record) => redated(record, timeOf(record)));
  }
}

function redated(record: SyncRecord, changedAt: string): SyncRecord {
  return record.kind === 'task_use' ? redatedUse(record, changedAt) : { ...record, changedAt };
}

/** Keeps a phone's changes in order, even if its clock was put forward between two batches. */
function leastSkewKeepingOrder(known: PhoneClock, { changedAt }: SyncRecord): number {
  const { latestPhoneTime, latestCorrectedTime } = known;
  if (latestPhoneTime === null || latestCorrectedTime === null) return -Infinity;
  if (Date.parse(changedAt) < Date.parse(latestPhoneTime)) return -Infinity;
  return Date.parse(latestCorrectedTime) - Date.parse(changedAt);
}

function byChangeTime(first: SyncRecord, second: SyncRecord): number {
  return Date.parse(first.changedAt) - Date.parse(second.changedAt);
}
