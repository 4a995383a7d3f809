import type { CallReason } from '@mendalong/shared/contracts/alertCalls';
import type { Channel } from '@mendalong/shared/contracts/invites';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';

const CALLS_A_ROUND = 50;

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
      `insert into alert_calls (alert_id, user_id, reason, began_at, push_due_at, fallback_due_at)
       values ($1, $2, $3, $4, $4, $5)
       on conflict (user_id) where reason = 'test' do nothing`,
      [call.alertId, call.userId, call.reason, now, fallbackAt]
    );
  }

  claimPushes(db: Queryable, now: Date, nextTry: Date): Promise<DueCall[]> {
    return db.rows(
      `with due as (
         select id from alert_calls where push_due_at <= $1
         order by push_due_at limit $3 for update skip locked
       )
       update alert_calls call set push_due_at = $2
       from due join alert_call_needs need using (id)
       where call.id = due.id returning need.*`,
      [now, nextTry, CALLS_A_ROUND]
    );
  }

  claimFallbacks(db: Queryable, now: Date, nextTry: Date): Promise<DueCall[]> {
    return db.rows(
      `with due as (
         select id from alert_calls where fallback_due_at <= $1
         order by fallback_due_at limit $3 for update skip locked
       )
       update alert_calls call set fallback_due_at = $2
       from due join alert_call_needs need using (id)
       where call.id = due.id returning need.*`,
      [now, nextTry, CALLS_A_ROUND]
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

  async noteFallbackSent(
    db: Queryable,
    callId: string,
    channel: Channel,
    now: Date
  ): Promise<void> {
    await db.run(
      `update alert_calls set fallback_outcome = $2, fallback_at = $3, fallback_due_at = null
       where id = $1`,
      [callId, channel, now]
    );
  }

  /** Gives up on a call that began before `tooOld`. */
  async noteFallbackFailed(db: Queryable, callId: string, now: Date, tooOld: Date): Promise<void> {
    await db.run(
      `update alert_calls
       set fallback_outcome = 'fallback_failed', fallback_at = $2,
           fallback_due_at = case when began_at > $3 then fallback_due_at end
       where id = $1 and fallback_due_at is not null`,
      [callId, now, tooOld]
    );
  }

  async end(db: Queryable, callId: string): Promise<void> {
    await db.run(
      'update alert_calls set push_due_at = null, fallback_due_at = null where id = $1',
      [callId]
    );
  }

  async endAllFor(tx: Queryable, alertId: string): Promise<void> {
    await tx.run(
      'update alert_calls set push_due_at = null, fallback_due_at = null where alert_id = $1',
      [alertId]
    );
  }

  /** Its push goes too, or a phone that connects later would show every test. */
  async deleteTest(tx: Queryable, userId: string): Promise<void> {
    await tx.run(
      `with test as (delete from alert_calls where user_id = $1 and reason = 'test' returning push_id)
       delete from pushes where id in (select push_id from test)`,
      [userId]
    );
  }
}
