import type { Channel, InvitePurpose, InviteStatus } from '@mendalong/shared/contracts/invites';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';

export interface InviteTarget {
  userId: string;
  /** Null for a member of staff. */
  enrolmentId: string | null;
}

export interface NewInvite extends InviteTarget {
  purpose: InvitePurpose;
  channel: Channel;
}

@Injectable()
export class InvitesRepository {
  async insert(db: Queryable, invite: NewInvite, expiresAt: Date): Promise<string> {
    const { id } = await db.one<{ id: string }>(
      `insert into invites (user_id, enrolment_id, purpose, channel, expires_at)
       values ($1, $2, $3, $4, $5) returning id`,
      [invite.userId, invite.enrolmentId, invite.purpose, invite.channel, expiresAt]
    );
    return id;
  }

  async revokeUnused(db: Queryable, { userId, enrolmentId }: InviteTarget): Promise<void> {
    await db.run(
      `update invites set state = 'revoked'
       where user_id = $1 and enrolment_id is not distinct from $2 and state = 'sent'`,
      [userId, enrolmentId]
    );
  }

  latest(db: Queryable, target: InviteTarget, now: Date): Promise<InviteStatus | undefined> {
    return db.first(
      `select channel, delivery, expires_at as "expiresAt",
              case when state = 'sent' and expires_at <= $3 then 'expired' else state end as state
       from invites
       where user_id = $1 and enrolment_id is not distinct from $2
       order by sequence desc limit 1`,
      [target.userId, target.enrolmentId, now]
    );
  }

  setCodeIfUnsent(
    db: Queryable,
    inviteId: string,
    codeHash: Buffer
  ): Promise<{ userId: string; channel: Channel } | undefined> {
    return db.first(
      `update invites set code_hash = $2
       where id = $1 and state = 'sent' and delivery <> 'delivered'
       returning user_id as "userId", channel`,
      [inviteId, codeHash]
    );
  }

  async setDelivery(
    db: Queryable,
    inviteId: string,
    delivery: InviteStatus['delivery']
  ): Promise<void> {
    await db.run('update invites set delivery = $2 where id = $1', [inviteId, delivery]);
  }
}
