import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import { isOnStaff } from '@mendalong/shared/rules/roles';
import { Injectable } from '@nestjs/common';
import type { Actor } from '#access/signedInUser';
import type { Queryable } from '#database/database';
import type { Space } from './space';

interface ListedSpace extends Omit<SpaceSummary, 'pathwayName'> {
  versionId: string;
  isArchived: boolean;
}

@Injectable()
export class SpacesRepository {
  find(db: Queryable, user: Actor, enrolmentId: string, now: Date): Promise<Space | undefined> {
    return db.first(
      `select enrolment.*, today_at(provider, $5) as today,
              coalesce(member.role, 'staff') as role,
              coalesce(member.can_complete_tasks, false) as "canCompleteTasks",
              (select language from users where id = $3) as language,
              (select purge_at from deletion_requests where user_id = enrolment."patientId") as "purgeAt"
       from enrolment_states enrolment
       join providers provider on provider.id = enrolment."providerId"
       left join space_members member
         on member.enrolment_id = $1 and member.user_id = $3
        and (member.archived_at is null or member.archived_at > $5)
       where enrolment."enrolmentId" = $1 and enrolment."providerId" = $2
         and ($4 or member.user_id is not null)`,
      [enrolmentId, user.providerId, user.id, isOnStaff(user.role), now]
    );
  }

  /** One of the patient's own episodes, even if it is archived. */
  findOwn(
    db: Queryable,
    userId: string,
    enrolmentId: string,
    now: Date
  ): Promise<Space | undefined> {
    return db.first(
      `select enrolment.*, today_at(provider, $3) as today,
              member.role, member.can_complete_tasks as "canCompleteTasks", null as "purgeAt",
              (select language from users where id = $2) as language
       from enrolment_states enrolment
       join providers provider on provider.id = enrolment."providerId"
       join space_members member on member.enrolment_id = $1 and member.user_id = $2
       where enrolment."enrolmentId" = $1 and member.role = 'patient'`,
      [enrolmentId, userId, now]
    );
  }

  wasRevoked(db: Queryable, userId: string, enrolmentId: string): Promise<boolean> {
    return db.exists(
      `select id from care_circle_members where enrolment_id = $1 and user_id = $2 and state = 'revoked'`,
      [enrolmentId, userId]
    );
  }

  /** Running episodes come first, and the user's own before those that they help with. */
  listFor(db: Queryable, userId: string, now: Date): Promise<ListedSpace[]> {
    return db.rows(
      `select enrolment.id as "enrolmentId", patient.id as "patientId", patient.name as "patientName",
              state."versionId", enrolment.start_date as "startDate", enrolment.status,
              least(enrolment.held_since, enrolment.start_date + (
                select least(min(start_day_offset), 1) - 1 from stages where version_id = state."versionId"
              )) as "firstDate",
              member.role, member.can_complete_tasks as "canCompleteTasks",
              coalesce(member.archived_at <= $2, false) as "isArchived"
       from space_members member
       join enrolments enrolment on enrolment.id = member.enrolment_id
       join users patient on patient.id = enrolment.patient_id
       join enrolment_states state on state."enrolmentId" = enrolment.id
       where member.user_id = $1
       order by enrolment.status = 'discharged', member.role = 'carer', enrolment.created_at desc`,
      [userId, now]
    );
  }
}
