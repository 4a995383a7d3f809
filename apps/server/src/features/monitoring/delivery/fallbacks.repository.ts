import type { DispatchReason } from '@mendalong/shared/contracts/dispatches';
import type { Channel } from '@mendalong/shared/contracts/invites';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

const TURNS_PER_ROUND = 50;

/** One SMS or e-mail that is about to go to one person. It covers all of their waiting dispatches. */
export interface Turn {
  userId: string;
  providerId: string;
  channel: Channel;
  dispatchIds: string[];
  /** Zero where only a test is waiting. */
  alertCount: number;
  /** The reason of the latest dispatch. A real alert's reason wins over a test's. */
  reason: DispatchReason;
  nextAt: string;
}

@Injectable()
export class FallbacksRepository {
  async endUnneeded(db: Queryable, now: Date): Promise<void> {
    await db.run(
      `update alert_messages set due_at = null
       where (dispatch_id, channel) in (
         select message.dispatch_id, message.channel
         from alert_messages message join dispatch_needs need on need.id = message.dispatch_id
         where message.due_at <= $1 and not need."isNeeded"
         for update of message skip locked
       )`,
      [now]
    );
  }

  /** If several processes find the same turn due, only the one that updates `next_at` gets it. */
  claimTurns(db: Queryable, now: Date, nextAt: Date): Promise<Turn[]> {
    return db.rows(
      `with waiting as (
         select need."userId", need."providerId", message.channel,
                array_agg(dispatch.id) as "dispatchIds", count(distinct dispatch.alert_id) as "alertCount",
                (array_agg(dispatch.reason order by dispatch.reason = 'test', dispatch.began_at desc))[1] as reason
         from alert_messages message
         join dispatches dispatch on dispatch.id = message.dispatch_id
         join dispatch_needs need on need.id = dispatch.id
         left join alert_message_turns turn using (user_id, channel)
         where message.due_at <= $1 and need."isNeeded" and (turn.next_at > $1) is not true
         group by need."userId", need."providerId", message.channel
         order by min(message.due_at) limit $3
       ), claimed as (
         insert into alert_message_turns as turn (user_id, channel, next_at)
         select "userId", channel, $2 from waiting order by "userId", channel
         on conflict (user_id, channel) do update set next_at = $2 where turn.next_at <= $1
         returning user_id as "userId", channel, next_at as "nextAt"
       )
       select * from waiting join claimed using ("userId", channel)`,
      [now, nextAt, TURNS_PER_ROUND]
    );
  }

  /** Does nothing if the send took so long that the next turn has been claimed already. */
  async moveNextTurn(db: Queryable, turn: Turn, nextAt: Date): Promise<void> {
    await db.run(
      `update alert_message_turns set next_at = $4
       where user_id = $1 and channel = $2 and next_at = $3`,
      [turn.userId, turn.channel, turn.nextAt, nextAt]
    );
  }

  async noteSent(db: Queryable, turn: Turn, now: Date): Promise<void> {
    await db.run(
      `update alert_messages set sent_at = $3, due_at = null
       where dispatch_id = any($1) and channel = $2 and sent_at is null`,
      [turn.dispatchIds, turn.channel, now]
    );
  }

  /** Gives up on a message that has been due since `tooOld`. */
  async noteFailed(db: Queryable, turn: Turn, now: Date, tooOld: Date): Promise<void> {
    await db.run(
      `update alert_messages set failed_at = $3, due_at = case when due_at > $4 then due_at end
       where dispatch_id = any($1) and channel = $2 and due_at is not null`,
      [turn.dispatchIds, turn.channel, now, tooOld]
    );
  }
}
