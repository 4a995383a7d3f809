import type { EnrolmentStatus } from '@mendalong/shared/contracts/spaces';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';

export interface Episode {
  enrolmentId: string;
  status: EnrolmentStatus;
  isPaused: boolean;
  /** The assigned member of staff, or their cover while they are away. */
  staffId: string;
}

@Injectable()
export class SuspensionRepository {
  lockRunningEpisodes(tx: Queryable, patientId: string): Promise<Episode[]> {
    return tx.rows(
      `select enrolment.id as "enrolmentId", enrolment.status, enrolment.is_paused as "isPaused",
              coalesce(cover.id, staff.id) as "staffId"
       from enrolments enrolment
       join users staff on staff.id = enrolment.assigned_staff_id
       left join users cover on cover.id = staff.cover_id and staff.is_away and cover.status = 'active'
       where enrolment.patient_id = $1 and enrolment.status <> 'discharged'
       order by enrolment.id
       for no key update of enrolment`,
      [patientId]
    );
  }
}
