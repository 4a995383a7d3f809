import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Invite } from './invite';

@Injectable()
export class JoinRepository {
  findByCode(db: Queryable, codeHash: Buffer): Promise<Invite | undefined> {
    return db.first(
      `select invite.id, invite.purpose, invite.state, invite.channel,
              invite.enrolment_id as "enrolmentId", invite.member_id as "memberId",
              invite.expires_at as "expiresAt", invite.wrong_birth_dates as "wrongBirthDates",
              subject.date_of_birth as "provingBirthDate",
              subject.name as "patientName", subject.language as "patientLanguage",
              subject.status in ('invited', 'active')
                and enrolment.status is distinct from 'discharged' as "isStillWanted",
              exists (
                select from invites later
                where (later.user_id = invite.user_id or later.member_id = invite.member_id)
                  and later.enrolment_id is not distinct from invite.enrolment_id
                  and later.sequence > invite.sequence and later.state <> 'revoked'
              ) as "isReplaced",
              coalesce(member.invited_name, subject.name) as "inviteeName",
              coalesce(
                member.address, case invite.channel when 'sms' then subject.phone end, subject.email, subject.phone
              ) as address,
              to_json(branding) as provider,
              (
                select json_build_object(
                  'id', id, 'providerId', provider_id, 'role', role, 'status', status,
                  'hasEpisodeToJoin',
                    exists (select from enrolments where patient_id = users.id and status = 'invited')
                )
                from users
                where provider_id = subject.provider_id
                  and (id = invite.user_id or email = member.address or phone = member.address)
              ) as account
       from invites invite
       left join enrolments enrolment on enrolment.id = invite.enrolment_id
       left join care_circle_members member on member.id = invite.member_id
       join users subject on subject.id = coalesce(enrolment.patient_id, invite.user_id)
       join provider_brandings branding on branding.id = subject.provider_id
       where invite.code_hash = $1 or invite.second_code_hash = $1`,
      [codeHash]
    );
  }

  async lock(tx: Queryable, inviteId: string): Promise<void> {
    await tx.run('select from invites where id = $1 for update', [inviteId]);
  }
}
