import type { InvitePreview } from '@mendalong/shared/contracts/invites';
import type { Role } from '@mendalong/shared/contracts/profile';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';

export interface Invite extends InvitePreview {
  id: string;
  user: { id: string; role: Role };
  enrolmentId: string | null;
  state: 'sent' | 'accepted' | 'revoked';
  expiresAt: string;
  /** The patient's, for them and their carers. Staff give their own. */
  provingBirthDate: string | null;
  wrongBirthDates: number;
}

@Injectable()
export class JoinRepository {
  lockByCode(db: Queryable, codeHash: Buffer): Promise<Invite | undefined> {
    return db.first(
      `select invite.id, invite.purpose, invite.state, invite.enrolment_id as "enrolmentId",
              invite.expires_at as "expiresAt", invite.wrong_birth_dates as "wrongBirthDates",
              json_build_object('id', invitee.id, 'role', invitee.role) as "user",
              coalesce(patient.date_of_birth, invitee.date_of_birth) as "provingBirthDate",
              to_json(branding) as provider
       from invites invite
       join users invitee on invitee.id = invite.user_id
       join provider_brandings branding on branding.id = invitee.provider_id
       left join enrolments enrolment on enrolment.id = invite.enrolment_id
       left join users patient on patient.id = enrolment.patient_id
       where invite.code_hash = $1
       for update of invite`,
      [codeHash]
    );
  }

  async countWrongBirthDate(
    db: Queryable,
    inviteId: string,
    state: Invite['state']
  ): Promise<void> {
    await db.run(
      'update invites set wrong_birth_dates = wrong_birth_dates + 1, state = $2 where id = $1',
      [inviteId, state]
    );
  }

  async markAccepted(db: Queryable, inviteId: string): Promise<void> {
    await db.run(`update invites set state = 'accepted' where id = $1`, [inviteId]);
  }

  async activateEnrolment(db: Queryable, enrolmentId: string, now: Date): Promise<void> {
    await db.run(
      `update enrolments set status = 'active', joined_at = $2, quiet_since = planned_through
       where id = $1 and status = 'invited'`,
      [enrolmentId, now]
    );
  }
}
