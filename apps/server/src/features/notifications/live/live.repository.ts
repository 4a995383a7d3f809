import type { Push } from '@mendalong/shared/contracts/pushes';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { LIVE_CHANNEL, type LiveEvent } from './liveEvents';

@Injectable()
export class LiveRepository {
  /** Announces, with its id and target, each push that was prepared with these words. */
  async announcePushes(
    db: Queryable,
    { userId, title, body }: Pick<Push, 'userId' | 'title' | 'body'>,
    now: Date
  ): Promise<void> {
    await db.run(
      `with push as (
         update pushes set sent_at = $5
         where user_id = $2 and title = $3 and body = $4 and sent_at is null
         returning id, user_id as "userId", title, body, target
       )
       select pg_notify($1, json_build_object('kind', 'push', 'push', push)::text) from push`,
      [LIVE_CHANNEL, userId, title, body, now]
    );
  }

  async announce(db: Queryable, event: LiveEvent): Promise<void> {
    await db.run('select pg_notify($1, $2)', [LIVE_CHANNEL, event]);
  }

  async announceToAllStaff(db: Queryable): Promise<void> {
    await db.run(
      `select pg_notify($1, json_build_object('kind', 'changed', 'providerId', id)::text)
       from providers`,
      [LIVE_CHANNEL]
    );
  }

  async announceChangeTo(db: Queryable, enrolmentId: string): Promise<void> {
    await db.run(
      `select pg_notify($1, json_build_object('kind', 'changed', 'providerId', provider_id)::text)
       from enrolments where id = $2`,
      [LIVE_CHANNEL, enrolmentId]
    );
  }

  async announceToMembers(
    db: Queryable,
    enrolmentIds: string[],
    exceptId: string | null
  ): Promise<void> {
    await db.run(
      `select pg_notify($1, json_build_object('kind', 'changedForMember', 'userId', user_id)::text)
       from space_members where enrolment_id = any($2) and user_id is distinct from $3`,
      [LIVE_CHANNEL, enrolmentIds, exceptId]
    );
  }

  /** Those of the users who are a patient on this pathway, or the carer of one. */
  followersAmong(db: Queryable, userIds: string[], pathwayId: string): Promise<string[]> {
    return db.ids(
      `select member.user_id as id from space_members member
       join enrolments enrolment on enrolment.id = member.enrolment_id
       where member.user_id = any($1) and enrolment.pathway_id = $2`,
      [userIds, pathwayId]
    );
  }

  /**
   * Leaves out a push whose alert has since been acknowledged, or pushed to them again, and any other
   * that a death has silenced.
   */
  unshownPushes(db: Queryable, userIds: string[], sentSince: Date): Promise<Push[]> {
    return db.rows(
      `select id, user_id as "userId", title, body, target from pushes
       where user_id = any($1) and sent_at > $2 and shown_at is null
         and coalesce((
           select bool_or(alert.state = 'open' and later.id is null) from dispatches dispatch
           join alerts alert on alert.id = dispatch.alert_id
           left join dispatches later
             on later.alert_id = dispatch.alert_id and later.user_id = dispatch.user_id
             and later.began_at > dispatch.began_at and later.push_id <> dispatch.push_id
           where dispatch.push_id = pushes.id
         ), not is_silenced(user_id, (target ->> 'enrolmentId')::uuid))
       order by sent_at`,
      [userIds, sentSince]
    );
  }

  /** False where the push is someone else's, or had been confirmed before. */
  async markShown(db: Queryable, userId: string, pushId: string, now: Date): Promise<boolean> {
    const marked = await db.run(
      'update pushes set shown_at = $3 where id = $2 and user_id = $1 and shown_at is null',
      [userId, pushId, now]
    );
    return marked > 0;
  }

  /** Pushes to staff stay, because alerts show whether they appeared. */
  async deleteMembersPushes(db: Queryable, sentBefore: Date): Promise<void> {
    await db.run(
      `delete from pushes
       where sent_at <= $1 and target ->> 'screen' in ('update', 'today', 'libraryItem')`,
      [sentBefore]
    );
  }

  async stillSignedIn(db: Queryable, sessionIds: string[], now: Date): Promise<Set<string>> {
    const sessions = await db.rows<{ id: string }>(
      `select sessions.id from sessions join users on users.id = sessions.user_id
       where sessions.id = any($1) and sessions.expires_at > $2 and users.status = 'active'`,
      [sessionIds, now]
    );
    return new Set(sessions.map((session) => session.id));
  }
}
