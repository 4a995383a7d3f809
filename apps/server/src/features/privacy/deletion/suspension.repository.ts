import type { EnrolmentStatus } from '@mendalong/shared/contracts/spaces';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

export interface Episode {
  enrolmentId: string;
  status: EnrolmentStatus;
  isPaused: boolean;
}

@Injectable()
export class SuspensionRepository {
  lockRunningEpisodes(tx: Queryable, patientId: string): Promise<Episode[]> {
    return tx.rows(
      `select id as "enrolmentId", status, is_paused as "isPaused" from enrolments
       where patient_id = $1 and status <> 'discharged'
       order by id for no key update nowait`,
      [patientId]
    );
  }
}
