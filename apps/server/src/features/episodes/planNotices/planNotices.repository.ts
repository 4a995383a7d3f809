import type { Channel } from '@mendalong/shared/contracts/invites';
import type { EnrolmentStatus } from '@mendalong/shared/contracts/spaces';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { CareTeamNumbers } from '#features/notifications/messaging/numbersToCall';
import type { PlanNotice } from './planNotices.jobs';

export interface PlanStanding extends CareTeamNumbers {
  emergencyPhone: string;
  patientId: string;
  status: EnrolmentStatus;
  isPaused: boolean;
}

@Injectable()
export class PlanNoticesRepository {
  /** The patient, once joined, and the carers who complete tasks. After a discharge, every carer. */
  followerIds(db: Queryable, enrolmentId: string): Promise<string[]> {
    return db.ids(
      `select users.id from space_members member
       join users on users.id = member.user_id
       where member.enrolment_id = $1 and users.status = 'active'
         and (member.can_complete_tasks or member.archived_at is not null)`,
      [enrolmentId]
    );
  }

  /** Returns nothing once the reader has lost their place in the space, or closed their account. */
  standing(db: Queryable, { enrolmentId, userId }: PlanNotice): Promise<PlanStanding | undefined> {
    return db.first(
      `select enrolment.patient_id as "patientId", enrolment.status, enrolment.is_paused as "isPaused",
              provider.country, provider.care_team_phone as "careTeamPhone",
              out_of_hours_phone_in_use(provider) as "outOfHoursPhone",
              provider.emergency_phone as "emergencyPhone"
       from enrolments enrolment
       join providers provider on provider.id = enrolment.provider_id
       join space_members member on member.enrolment_id = $1 and member.user_id = $2
       join users reader on reader.id = $2
       where enrolment.id = $1 and reader.status = 'active'`,
      [enrolmentId, userId]
    );
  }

  /** Notes that the patient must be told of a change, unless they have not joined yet. */
  async markOwed(tx: Queryable, enrolmentId: string): Promise<void> {
    await tx.run(
      `insert into owed_plan_notices (enrolment_id)
       select id from enrolments where id = $1 and joined_at is not null
       on conflict do nothing`,
      [enrolmentId]
    );
  }

  /** Returns true only at the moment when the second of the two channels fails. */
  async markFailedOn(tx: Queryable, enrolmentId: string, channel: Channel): Promise<boolean> {
    const owed = await tx.first<{ hasFailed: boolean }>(
      `update owed_plan_notices
       set failed_channel = $2, has_failed = (failed_channel <> $2) is true
       where enrolment_id = $1 and not has_failed
       returning has_failed as "hasFailed"`,
      [enrolmentId, channel]
    );
    return owed?.hasFailed ?? false;
  }

  /** Returns whether staff had been asked to call. */
  async markTold(db: Queryable, enrolmentId: string): Promise<boolean> {
    const owed = await db.first<{ hasFailed: boolean }>(
      'delete from owed_plan_notices where enrolment_id = $1 returning has_failed as "hasFailed"',
      [enrolmentId]
    );
    return owed?.hasFailed ?? false;
  }
}
