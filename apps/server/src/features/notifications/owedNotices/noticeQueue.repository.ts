import type { Channel } from '@mendalong/shared/contracts/invites';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { CareTeamNumbers } from '../messaging/numbersToCall';
import type { QueuedNotice } from './owedNotices.repository';

type Subject =
  | { topic: 'invite'; inviteId: string }
  | { topic: 'update' | 'library_answer' | 'silence'; userId: string; enrolmentId: string };

export type OwedNotice = Subject &
  CareTeamNumbers & {
    id: string;
    isUrgent: boolean;
    failures: number;
  };

export interface ListedCall {
  providerId: string;
  enrolmentId: string;
}

/** Moves owed notices from waiting to sent, and owed calls onto staff's list. */
@Injectable()
export class NoticeQueueRepository {
  takeDue(tx: Queryable, isUrgent: boolean, now: Date, limit: number): Promise<QueuedNotice[]> {
    return tx.rows(
      `update owed_notices set due_at = null
       where id = any(array(
         select id from owed_notices
         where state = 'waiting' and channel <> 'call' and is_urgent = $1 and due_at <= $2
         order by due_at limit $3 for update skip locked
       ))
       returning id as "noticeId", channel`,
      [isUrgent, now, limit]
    );
  }

  /** Until the transaction ends, no other server decides what this notice's reader is sent. */
  async lockReader(tx: Queryable, noticeId: string): Promise<void> {
    await tx.run(
      'select pg_advisory_xact_lock(hashtextextended(reader_key::text, 0)) from owed_notices where id = $1',
      [noticeId]
    );
  }

  /** A job finds its own urgent notice claimed only if an earlier attempt died before it could finish. */
  async releaseIfUrgent(tx: Queryable, noticeId: string): Promise<void> {
    await tx.run(
      `update owed_notices set state = 'waiting' where id = $1 and is_urgent and state = 'sending'`,
      [noticeId]
    );
  }

  /** Drops whatever waits for this notice's reader and is no longer true, or no longer wanted. */
  async dropUntrue(tx: Queryable, noticeId: string, now: Date): Promise<void> {
    await tx.run(
      `update owed_notices notice set state = 'dropped'
       where reader_key = (select reader_key from owed_notices where id = $1)
         and state = 'waiting' and channel <> 'call'
         and not (
           (is_urgent or not exists (select from update_opt_outs where user_id = notice.user_id))
           and not has_died(notice.user_id)
           and not exists (
             select from users where id = notice.user_id and status in ('deactivated', 'deleted')
           )
           and not exists (
             select from enrolments enrolment join users patient on patient.id = enrolment.patient_id
             where enrolment.id = notice.enrolment_id
               and (enrolment.status = 'discharged' or patient.status = 'deleted')
           )
           and (topic = 'invite' or exists (
             select from space_members where enrolment_id = notice.enrolment_id and user_id = notice.user_id
           ))
           and case topic
             when 'update' then exists (select from unread_update_notices where id = notice.id)
             when 'library_answer' then exists (
               select from enrolment_states, education_of("enrolmentId", "versionId") item
               where "enrolmentId" = notice.enrolment_id
                 and item.content_item_id = notice.content_item_id and item.is_in_library
             ) and not exists (
               select from content_reads
               where enrolment_id = notice.enrolment_id and content_item_id = notice.content_item_id
                 and user_id = notice.user_id
             )
             when 'silence' then exists (
               select from enrolments
               where id = notice.enrolment_id and quiet_since = notice.quiet_since and not is_paused
             )
             when 'invite' then exists (
               select from invites
               where id = notice.invite_id and state = 'sent' and delivery = 'delivered' and expires_at > $2
             )
           end
         )`,
      [noticeId, now]
    );
  }

  /** One that is not urgent waits for 08:00 if it is night, or if its reader has had one today. */
  async holdUntilMorning(tx: Queryable, noticeId: string, now: Date): Promise<void> {
    await tx.run(
      `update owed_notices notice
       set due_at = (local::date + (local::time >= '08:00')::integer + time '08:00') at time zone time_zone
       from providers provider, lateral (select $2::timestamptz at time zone time_zone as local) clock
       where notice.id = $1 and provider.id = notice.provider_id and state = 'waiting' and not is_urgent
         and (local::time < '08:00' or local::time >= '21:00' or exists (
           select from owed_notices earlier
           where earlier.reader_key = notice.reader_key and not earlier.is_urgent
             and earlier.state in ('sending', 'sent')
             and (earlier.tried_at at time zone time_zone)::date = local::date
         ))`,
      [noticeId, now]
    );
  }

  /**
   * Claims the notice, if it is still due, with all the reader's others that can share its message.
   * The one that the message should speak of comes first.
   */
  claim(tx: Queryable, { noticeId, channel }: QueuedNotice, now: Date): Promise<OwedNotice[]> {
    return tx.rows(
      `with claimed as (
         update owed_notices notice set state = 'sending', channel = $2, tried_at = $3
         from owed_notices due
         where due.id = $1 and due.state = 'waiting' and due.channel = $2
           and (due.due_at is null or due.due_at <= $3)
           and notice.reader_key = due.reader_key and notice.state = 'waiting'
           and (notice.id = due.id or not (
             notice.is_urgent or due.is_urgent or 'invite' in (notice.topic, due.topic)
           ))
         returning notice.*, due.failures as due_failures
       )
       select claimed.id, topic, user_id as "userId", enrolment_id as "enrolmentId", invite_id as "inviteId",
              is_urgent as "isUrgent", due_failures as failures, country, care_team_phone as "careTeamPhone",
              out_of_hours_phone_in_use(provider) as "outOfHoursPhone"
       from claimed join providers provider on provider.id = claimed.provider_id
       order by array_position(array['update', 'library_answer', 'silence'], topic), claimed.created_at`,
      [noticeId, channel, now]
    );
  }

  async settle(db: Queryable, ids: string[], state: 'sent' | 'dropped'): Promise<void> {
    await db.run('update owed_notices set state = $2 where id = any($1)', [ids, state]);
  }

  /** With no `retryAt`, they are given up. */
  async markFailed(
    tx: Queryable,
    ids: string[],
    nextChannel: Channel,
    retryAt: Date | null
  ): Promise<void> {
    await tx.run(
      `update owed_notices
       set failures = failures + 1, channel = $2, due_at = greatest(due_at, $3),
           state = case when $3::timestamptz is null then 'dropped' else 'waiting' end
       where id = any($1)`,
      [ids, nextChannel, retryAt]
    );
  }

  /** Returns the providers whose list has become shorter. */
  dropCallsOnceRead(tx: Queryable): Promise<string[]> {
    return tx.ids(
      `with dropped as (
         update owed_notices call set state = 'dropped'
         where channel = 'call' and state in ('waiting', 'listed')
           and not exists (select from unread_update_notices where id = call.id)
         returning provider_id
       )
       select distinct provider_id as id from dropped`
    );
  }

  /** A call is due after its hour, or as soon as neither the text nor the e-mail could be sent. */
  listDueCalls(tx: Queryable, now: Date): Promise<ListedCall[]> {
    return tx.rows(
      `update owed_notices call set state = 'listed'
       where channel = 'call' and state = 'waiting'
         and (select status from users where id = call.user_id) <> 'deleted'
         and (due_at <= $1 or not exists (
           select from owed_notices message
           where message.update_id = call.update_id and message.answers = call.answers
             and message.user_id = call.user_id and message.channel <> 'call'
             and (message.state in ('sending', 'sent') or message.state = 'waiting' and message.failures = 0)
         ))
       returning provider_id as "providerId", enrolment_id as "enrolmentId"`,
      [now]
    );
  }

  async dropCallsAbout(tx: Queryable, enrolmentId: string): Promise<void> {
    await tx.run(
      `update owed_notices set state = 'dropped'
       where enrolment_id = $1 and channel = 'call' and state in ('waiting', 'listed')`,
      [enrolmentId]
    );
  }

  /** Returns whether the patient had been listed. */
  async markTold(tx: Queryable, enrolmentId: string, now: Date): Promise<boolean> {
    const told = await tx.run(
      `update owed_notices set state = 'told', tried_at = $2
       where enrolment_id = $1 and channel = 'call' and state = 'listed'`,
      [enrolmentId, now]
    );
    return told > 0;
  }
}
