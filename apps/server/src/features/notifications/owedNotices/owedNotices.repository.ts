import type { Channel } from '@mendalong/shared/contracts/invites';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { LibraryAnswer } from '../updateNotices/updateNotices.jobs';

export interface QueuedNotice {
  noticeId: string;
  channel: Channel;
}

/** What staff have just written: new updates, or an answer to one person in an update's thread. */
export interface Writing {
  updateIds: string[];
  answeredId?: string;
  isUrgent: boolean;
}

/** Notes what is owed. `NoticeQueueRepository` takes it from there. */
@Injectable()
export class OwedNoticesRepository {
  /**
   * The patient reads every answer, so an urgent one is also owed to them. Returns the messages that
   * are to go at once.
   */
  oweForWriting(
    tx: Queryable,
    { updateIds, answeredId, isUrgent }: Writing,
    now: Date,
    dueAt: Date
  ): Promise<QueuedNotice[]> {
    return tx.rows(
      `with owed as (
         insert into owed_notices (provider_id, enrolment_id, user_id, reader_key, topic, update_id,
                                   answers, is_urgent, channel, due_at, created_at)
         select reader.provider_id, updates.enrolment_id, reader.id, reader.id, 'update', updates.id,
                (select count(*) from update_replies answer
                 join update_replies reply
                   on reply.enrolment_id = answer.enrolment_id and reply.id = answer.answers_id
                 where answer.update_id = updates.id and (member.is_patient or reply.author_id = reader.id)),
                $3, channel, case when not $3 or channel = 'call' then $5::timestamptz end, $4
         from updates
         cross join lateral (
           select patient_id as user_id, true as is_patient from enrolments where id = updates.enrolment_id
           union all
           select user_id, false from care_circle_members
           where enrolment_id = updates.enrolment_id and state = 'active'
             and (updates.audience = 'circle' or updates.carer_id = user_id)
           -- The offset keeps these look-ups by index.
           offset 0
         ) member
         join users reader on reader.id = member.user_id
         cross join unnest(case
           when not $3::boolean then array[first_channel(reader)]
           when member.is_patient then array['sms', 'email', 'call']
           else array['sms', 'email']
         end) as channel
         where updates.id = any($1::uuid[])
           and ($2::uuid is null or reader.id = $2 or ($3 and member.is_patient))
         returning id, channel, due_at
       )
       select id as "noticeId", channel from owed where due_at is null`,
      [updateIds, answeredId, isUrgent, now, dueAt]
    );
  }

  async oweForLibraryAnswer(
    tx: Queryable,
    { enrolmentId, itemId }: LibraryAnswer,
    now: Date,
    dueAt: Date
  ): Promise<void> {
    await tx.run(
      `insert into owed_notices (provider_id, enrolment_id, user_id, reader_key, topic, content_item_id,
                                 channel, due_at, created_at)
       select patient.provider_id, $1, patient.id, patient.id, 'library_answer', $2,
              first_channel(patient), $4, $3
       from enrolments enrolment join users patient on patient.id = enrolment.patient_id
       where enrolment.id = $1`,
      [enrolmentId, itemId, now, dueAt]
    );
  }

  /** For those of the patients who were last heard from on or before `quietSince`. */
  async oweForSilence(
    tx: Queryable,
    enrolmentIds: string[],
    quietSince: string,
    now: Date
  ): Promise<void> {
    await tx.run(
      `insert into owed_notices (provider_id, enrolment_id, user_id, reader_key, topic, quiet_since,
                                 channel, due_at, created_at)
       select patient.provider_id, enrolment.id, patient.id, patient.id, 'silence', quiet_since,
              first_channel(patient), $3, $3
       from enrolments enrolment join users patient on patient.id = enrolment.patient_id
       where enrolment.id = any($1) and quiet_since <= $2 and not is_paused
       on conflict (enrolment_id, quiet_since) do nothing`,
      [enrolmentIds, quietSince, now]
    );
  }

  async oweForInvite(tx: Queryable, inviteId: string, now: Date, dueAt: Date): Promise<void> {
    await tx.run(
      `insert into owed_notices (provider_id, enrolment_id, user_id, reader_key, topic, invite_id,
                                 channel, due_at, created_at)
       select coalesce(enrolment.provider_id, reader.provider_id), invite.enrolment_id, reader.id,
              coalesce(reader.id, md5(enrolment.provider_id || member.address)::uuid), 'invite', invite.id,
              invite.channel, $3, $2
       from invites invite
       left join enrolments enrolment on enrolment.id = invite.enrolment_id
       left join care_circle_members member on member.id = invite.member_id
       left join users reader on reader.id = coalesce(invite.user_id, (
         select id from users
         where provider_id = enrolment.provider_id and (email = member.address or phone = member.address)
       ))
       where invite.id = $1`,
      [inviteId, now, dueAt]
    );
  }
}
