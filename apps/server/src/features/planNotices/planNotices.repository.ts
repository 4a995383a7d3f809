import type { Provider } from '@mendalong/shared/contracts/profile';
import type { EnrolmentStatus } from '@mendalong/shared/contracts/spaces';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';

export interface PlanStanding extends Pick<
  Provider,
  'country' | 'careTeamPhone' | 'emergencyPhone'
> {
  status: EnrolmentStatus;
  isPaused: boolean;
}

@Injectable()
export class PlanNoticesRepository {
  /** The patient, once they have joined, and the carers who complete tasks for them. */
  async followerIds(db: Queryable, enrolmentId: string): Promise<string[]> {
    const rows = await db.rows<{ id: string }>(
      `select users.id from space_members member
       join users on users.id = member.user_id
       where member.enrolment_id = $1 and member.can_complete_tasks and users.status = 'active'`,
      [enrolmentId]
    );
    return rows.map((row) => row.id);
  }

  standing(db: Queryable, enrolmentId: string): Promise<PlanStanding | undefined> {
    return db.first(
      `select enrolment.status, enrolment.is_paused as "isPaused", provider.country,
              provider.care_team_phone as "careTeamPhone", provider.emergency_phone as "emergencyPhone"
       from enrolments enrolment
       join providers provider on provider.id = enrolment.provider_id
       join users patient on patient.id = enrolment.patient_id
       where enrolment.id = $1 and patient.status <> 'deleted'`,
      [enrolmentId]
    );
  }
}
