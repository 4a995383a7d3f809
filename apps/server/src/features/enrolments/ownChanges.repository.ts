import type { CheckedDecision } from '@mendalong/shared/contracts/ownChanges';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Enrolment } from './enrolment';
import { HistoryRepository } from './history.repository';

interface NewChange {
  id: string;
  decision: CheckedDecision;
  staffId: string;
}

/** What staff decide for one patient. It is read with the enrolment, as `schedule.ownChanges`. */
@Injectable()
export class OwnChangesRepository {
  constructor(private readonly history: HistoryRepository) {}

  /** Also gives the change its place in the episode's history. */
  async add(
    tx: Queryable,
    enrolment: Enrolment,
    { id, decision, staffId }: NewChange,
    now: Date
  ): Promise<void> {
    const { revision } = await tx.one<{ revision: number }>(
      `with counted as (
         update enrolments set revision = revision + 1 where id = $1 returning revision
       )
       insert into own_changes (enrolment_id, revision, id, version_id, decision, made_at, made_by)
       select $1, revision, $2, $3, $4, $5, $6 from counted returning revision`,
      [enrolment.enrolmentId, id, enrolment.versionId, decision, now, staffId]
    );
    await this.history.record(tx, enrolment, staffId, { kind: 'plan_changed', revision });
  }
}
