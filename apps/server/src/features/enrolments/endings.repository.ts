import type { DischargeReason } from '@mendalong/shared/contracts/endings';
import type { EnrolmentStatus } from '@mendalong/shared/contracts/spaces';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

export interface Ending {
  enrolmentId: string;
  status: EnrolmentStatus;
  reason: DischargeReason | null;
}

/** Why each of a patient's episodes ended. */
@Injectable()
export class EndingsRepository {
  /** Includes the episodes that are still running. */
  of(db: Queryable, patientId: string): Promise<Ending[]> {
    return db.rows(
      `select id as "enrolmentId", status, discharge_reason as reason from enrolments
       where patient_id = $1 order by id`,
      [patientId]
    );
  }

  async setReason(
    tx: Queryable,
    enrolmentId: string,
    reason: DischargeReason | null
  ): Promise<void> {
    await tx.run(
      `update enrolments
       set discharge_reason = $2, reason_before_death = case when $2 = 'died' then discharge_reason end
       where id = $1`,
      [enrolmentId, reason]
    );
  }

  hasDied(db: Queryable, userId: string): Promise<boolean> {
    return db.exists('select 1 where has_died($1)', [userId]);
  }
}
