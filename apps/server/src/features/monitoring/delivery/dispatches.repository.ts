import type { CallReason } from '@mendalong/shared/contracts/alertCalls';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

export interface NewCall {
  alertId: string | null;
  userId: string;
  reason: CallReason;
}

interface NeededCall {
  isNeeded: true;
  id: string;
  userId: string;
  providerId: string;
  /** Null for a test. */
  enrolmentId: string | null;
  reason: CallReason;
}

export type DueCall = NeededCall | { isNeeded: false; id: string };

@Injectable()
export class CallsRepository {
  async insert(tx: Queryable, call: NewCall, now: Date, fallbackAt: Date): Promise<void> {
    await tx.run(
      `with call as (
         insert into alert_calls (alert_id, user_id, reason, began_at, push_due_at)
         values ($1, $2, $3, $4, $4)
         on conflict (user_id) where reason = 'test' do nothing
         returning id
       )
       insert into alert_messages (call_id, channel, due_at)
       select id, channel, $5 from call, unnest(array['sms', 'email']) as channel`,
      [call.alertId, call.userId, call.reason, now, fallbackAt]
    );
  }

  async wasOnDutyCalledSince(db: Queryable, alertId: string, since: Date): Promise<boolean> {
    const call = await db.first(
      `select from alert_calls where alert_id = $1 and reason <> 'escalation' and began_at > $2`,
      [alertId, since]
    );
    return call !== undefined;
  }

  /** A new alert goes ahead of the escalations of old ones. */
  claimPushes(db: Queryable, now: Date, nextTry: Date, limit: number): Promise<DueCall[]> {
    return db.rows(
      `with due as (
         select id from alert_calls where push_due_at <= $1
         order by reason = 'escalation', push_due_at limit $3 for update skip locked
       )
       update alert_calls call set push_due_at = $2
       from due join alert_call_needs need using (id)
       where call.id = due.id returning need.*`,
      [now, nextTry, limit]
    );
  }

  async notePushSent(db: Queryable, callId: string, pushId: string, now: Date): Promise<void> {
    await db.run(
      `update alert_calls
       set push_outcome = 'push_sent', push_id = $2, push_at = $3, push_due_at = null
       where id = $1`,
      [callId, pushId, now]
    );
  }

  /** Gives up on a call that began before `tooOld`. */
  async notePushFailed(db: Queryable, callId: string, now: Date, tooOld: Date): Promise<void> {
    await db.run(
      `update alert_calls
       set push_outcome = 'push_failed', push_at = $2,
           push_due_at = case when began_at > $3 then push_due_at end
       where id = $1 and push_due_at is not null`,
      [callId, now, tooOld]
    );
  }

  async endPush(db: Queryable, callId: string): Promise<void> {
    await db.run('update alert_calls set push_due_at = null where id = $1', [callId]);
  }

  async endAllFor(tx: Queryable, alertId: string): Promise<void> {
    await tx.run(
      `with pushes_ended as (
         update alert_calls set push_due_at = null where alert_id = $1 and push_due_at is not null
       )
       update alert_messages set due_at = null
       where due_at is not null and call_id in (select id from alert_calls where alert_id = $1)`,
      [alertId]
    );
  }

  /** Returns the id of its push, if one was sent. */
  async deleteTest(tx: Queryable, userId: string): Promise<string | null> {
    const test = await tx.first<{ pushId: string | null }>(
      `delete from alert_calls where user_id = $1 and reason = 'test' returning push_id as "pushId"`,
      [userId]
    );
    return test?.pushId ?? null;
  }
}
