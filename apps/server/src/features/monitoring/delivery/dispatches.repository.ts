import type { DispatchReason } from '@mendalong/shared/contracts/dispatches';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

export interface NewDispatch {
  alertId: string | null;
  userId: string;
  reason: DispatchReason;
}

interface NeededDispatch {
  isNeeded: true;
  id: string;
  userId: string;
  providerId: string;
  /** Null for a test. */
  enrolmentId: string | null;
  reason: DispatchReason;
}

export type DueDispatch = NeededDispatch | { isNeeded: false; id: string };

@Injectable()
export class DispatchesRepository {
  async insert(tx: Queryable, dispatch: NewDispatch, now: Date, fallbackAt: Date): Promise<void> {
    await tx.run(
      `with dispatch as (
         insert into dispatches (alert_id, user_id, reason, began_at, push_due_at)
         values ($1, $2, $3, $4, $4)
         on conflict (user_id) where reason = 'test' do nothing
         returning id
       )
       insert into alert_messages (dispatch_id, channel, due_at)
       select id, channel, $5 from dispatch, unnest(array['sms', 'email']) as channel`,
      [dispatch.alertId, dispatch.userId, dispatch.reason, now, fallbackAt]
    );
  }

  wasOnDutyToldSince(db: Queryable, alertId: string, since: Date): Promise<boolean> {
    return db.exists(
      `select from dispatches where alert_id = $1 and reason <> 'escalation' and began_at > $2`,
      [alertId, since]
    );
  }

  /** A push, an escalation, a check of duty, or an SMS or e-mail whose reader's turn has come. */
  isAnythingDue(db: Queryable, now: Date): Promise<boolean> {
    return db.exists(
      `select where $1 >= least(
         (select min(push_due_at) from dispatches),
         (select min(due_at) from alert_escalations),
         (select min(due_at) from duty_checks),
         (select min(greatest(message.due_at, turn.next_at))
          from alert_messages message
          join dispatches dispatch on dispatch.id = message.dispatch_id
          left join alert_message_turns turn using (user_id, channel)
          where message.due_at <= $1)
       )`,
      [now]
    );
  }

  /** A new alert goes ahead of the escalations of old ones. */
  claimPushes(db: Queryable, now: Date, nextTry: Date, limit: number): Promise<DueDispatch[]> {
    return db.rows(
      `with due as (
         select id from dispatches where push_due_at <= $1
         order by reason = 'escalation', push_due_at limit $3 for update skip locked
       )
       update dispatches dispatch set push_due_at = $2
       from due join dispatch_needs need using (id)
       where dispatch.id = due.id returning need.*`,
      [now, nextTry, limit]
    );
  }

  async notePushSent(db: Queryable, dispatchId: string, pushId: string, now: Date): Promise<void> {
    await db.run(
      `update dispatches
       set push_outcome = 'push_sent', push_id = $2, push_at = $3, push_due_at = null
       where id = $1`,
      [dispatchId, pushId, now]
    );
  }

  /** Gives up on a dispatch that began before `tooOld`. */
  async notePushFailed(db: Queryable, dispatchId: string, now: Date, tooOld: Date): Promise<void> {
    await db.run(
      `update dispatches
       set push_outcome = 'push_failed', push_at = $2,
           push_due_at = case when began_at > $3 then push_due_at end
       where id = $1 and push_due_at is not null`,
      [dispatchId, now, tooOld]
    );
  }

  async endPush(db: Queryable, dispatchId: string): Promise<void> {
    await db.run('update dispatches set push_due_at = null where id = $1', [dispatchId]);
  }

  async endAllFor(tx: Queryable, alertId: string): Promise<void> {
    await tx.run(
      `with pushes_ended as (
         update dispatches set push_due_at = null where alert_id = $1 and push_due_at is not null
       )
       update alert_messages set due_at = null
       where due_at is not null and dispatch_id in (select id from dispatches where alert_id = $1)`,
      [alertId]
    );
  }

  /** Returns the id of its push, if one was sent. */
  async deleteTest(tx: Queryable, userId: string): Promise<string | null> {
    const test = await tx.first<{ pushId: string | null }>(
      `delete from dispatches where user_id = $1 and reason = 'test' returning push_id as "pushId"`,
      [userId]
    );
    return test?.pushId ?? null;
  }
}
