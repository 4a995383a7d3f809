import type { Channel, InvitePurpose, InviteStatus } from '@mendalong/shared/contracts/invites';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Envelope } from '#features/notifications/messaging/recipients.repository';

export interface InviteTarget {
  userId: string;
  /** Null for a member of staff. */
  enrolmentId: string | null;
}

export interface NewInvite extends InviteTarget {
  channel: Channel;
}

export interface NewCarerInvite {
  enrolmentId: string;
  memberId: string;
  channel: Channel;
  address: string;
}

interface InviteEnvelope extends Envelope {
  invitedBy: string | null;
}

@Injectable()
export class InvitesRepository {
  async insert(db: Queryable, invite: NewInvite, expiresAt: Date): Promise<string> {
    const purpose: InvitePurpose = invite.enrolmentId ? 'patient' : 'staff';
    const { id } = await db.one<{ id: string }>(
      `insert into invites (user_id, enrolment_id, purpose, channel, expires_at)
       values ($1, $2, $3, $4, $5) returning id`,
      [invite.userId, invite.enrolmentId, purpose, invite.channel, expiresAt]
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

  async insertForCarer(db: Queryable, invite: NewCarerInvite, expiresAt: Date): Promise<string> {
    const { id } = await db.one<{ id: string }>(
      `insert into invites (member_id, enrolment_id, purpose, channel, expires_at)
       values ($1, $2, 'carer', $3, $4) returning id`,
      [invite.memberId, invite.enrolmentId, invite.channel, expiresAt]
    );
    return id;
  }

  async revokeUnusedForCarer(db: Queryable, memberId: string): Promise<void> {
    await db.run(`update invites set state = 'revoked' where member_id = $1 and state = 'sent'`, [
      memberId,
    ]);
  }

  /** Revokes the patient's unused invites, and their carers'. */
  async revokeAllInto(db: Queryable, enrolmentId: string): Promise<void> {
    await db.run(
      `update invites set state = 'revoked' where enrolment_id = $1 and state = 'sent'`,
      [enrolmentId]
    );
  }

  async revokeSentBy(db: Queryable, userId: string, channel: Channel): Promise<void> {
    await db.run(
      `update invites set state = 'revoked' where user_id = $1 and channel = $2 and state = 'sent'`,
      [userId, channel]
    );
  }

  async latest(db: Queryable, target: InviteTarget, now: Date): Promise<InviteStatus | undefined> {
    const invite = await db.first<{ status: InviteStatus }>(
      `select invite_status(invite, $3) as status from invites invite
       where user_id = $1 and enrolment_id is not distinct from $2
       order by sequence desc limit 1`,
      [target.userId, target.enrolmentId, now]
    );
    return invite?.status;
  }

  async setCodeIfUnsent(
    db: Queryable,
    inviteId: string,
    channel: Channel,
    codeHash: Buffer
  ): Promise<boolean> {
    const changed = await db.run(
      `update invites set code_hash = $3
       where id = $1 and channel = $2 and state = 'sent' and delivery <> 'delivered'`,
      [inviteId, channel, codeHash]
    );
    return changed === 1;
  }

  async setSecondCode(db: Queryable, inviteId: string, codeHash: Buffer): Promise<void> {
    await db.run('update invites set second_code_hash = $2 where id = $1', [inviteId, codeHash]);
  }

  /** A carer has no account yet, so they are written to in the patient's language. */
  envelope(db: Queryable, inviteId: string): Promise<InviteEnvelope> {
    return db.one(
      `select invite.channel, patient.name as "invitedBy",
              coalesce(
                member.address,
                case invite.channel when 'email' then invitee.email else invitee.phone end
              ) as address,
              coalesce(patient.language, invitee.language) as language,
              provider.name as "providerName"
       from invites invite
       left join users invitee on invitee.id = invite.user_id
       left join care_circle_members member on member.id = invite.member_id
       left join enrolments enrolment on enrolment.id = member.enrolment_id
       left join users patient on patient.id = enrolment.patient_id
       join providers provider on provider.id = coalesce(patient.provider_id, invitee.provider_id)
       where invite.id = $1`,
      [inviteId]
    );
  }

  async setDelivery(
    db: Queryable,
    inviteId: string,
    delivery: InviteStatus['delivery']
  ): Promise<void> {
    await db.run('update invites set delivery = $2 where id = $1', [inviteId, delivery]);
  }

  async countWrongBirthDate(
    db: Queryable,
    inviteId: string,
    state: 'sent' | 'revoked'
  ): Promise<void> {
    await db.run(
      'update invites set wrong_birth_dates = wrong_birth_dates + 1, state = $2 where id = $1',
      [inviteId, state]
    );
  }

  async markAccepted(db: Queryable, inviteId: string): Promise<void> {
    await db.run(`update invites set state = 'accepted' where id = $1`, [inviteId]);
  }

  async deleteForCarer(tx: Queryable, memberId: string): Promise<void> {
    await tx.run('delete from invites where member_id = $1', [memberId]);
  }
}
