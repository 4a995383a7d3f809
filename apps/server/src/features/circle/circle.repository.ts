import type { CarerInviteRequest, CircleMember } from '@mendalong/shared/contracts/circle';
import type { Channel } from '@mendalong/shared/contracts/invites';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

/** One person's place in one patient's circle. */
export interface Place {
  enrolmentId: string;
  memberId: string;
}

export interface HeldPlace {
  state: 'pending' | 'active';
  channel: Channel;
  address: string;
}

interface ListedMember extends CircleMember {
  isAccountClosed: boolean;
}

export interface CarersPlace extends Place {
  patientId: string;
  /** False once the plan has ended, or the patient has closed their own account. */
  isRunning: boolean;
}

@Injectable()
export class CircleRepository {
  list(db: Queryable, enrolmentId: string, now: Date): Promise<ListedMember[]> {
    return db.rows(
      `select member.id, coalesce(carer.name, member.invited_name) as name, member.relation,
              member.address, member.can_complete_tasks as "canCompleteTasks",
              carer.status is not distinct from 'deleted' as "isAccountClosed",
              (
                select invite_status(invite, $2) from invites invite
                where invite.member_id = member.id and member.state = 'pending'
                order by invite.sequence desc limit 1
              ) as invite
       from care_circle_members member
       left join users carer on carer.id = member.user_id
       where member.enrolment_id = $1 and member.state <> 'revoked'
       order by member.state = 'pending', member.sequence`,
      [enrolmentId, now]
    );
  }

  find(db: Queryable, { enrolmentId, memberId }: Place): Promise<HeldPlace | undefined> {
    return db.first(
      `select state, channel, address from care_circle_members
       where enrolment_id = $1 and id = $2 and state <> 'revoked'`,
      [enrolmentId, memberId]
    );
  }

  async countActive(db: Queryable, enrolmentId: string): Promise<number> {
    const { count } = await db.one<{ count: number }>(
      `select count(*) from care_circle_members member join users carer on carer.id = member.user_id
       where member.enrolment_id = $1 and member.state = 'active' and carer.status = 'active'`,
      [enrolmentId]
    );
    return count;
  }

  /** Locks the enrolment of every circle that the user is in. */
  lockPlacesOf(tx: Queryable, carerId: string): Promise<CarersPlace[]> {
    return tx.rows(
      `select enrolment.id as "enrolmentId", member.id as "memberId", patient.id as "patientId",
              enrolment.status = 'active' and patient.status = 'active' as "isRunning"
       from care_circle_members member
       join enrolments enrolment on enrolment.id = member.enrolment_id
       join users patient on patient.id = enrolment.patient_id
       where member.user_id = $1 and member.state = 'active'
       order by enrolment.id for no key update of enrolment nowait`,
      [carerId]
    );
  }

  isInSpace(db: Queryable, enrolmentId: string, userId: string): Promise<boolean> {
    return db.exists('select role from space_members where enrolment_id = $1 and user_id = $2', [
      enrolmentId,
      userId,
    ]);
  }

  /** Returns nothing if the circle already has someone at that address. */
  async insertPending(
    tx: Queryable,
    enrolmentId: string,
    { name, channel, relation, canCompleteTasks }: CarerInviteRequest,
    address: string
  ): Promise<string | undefined> {
    const member = await tx.first<{ id: string }>(
      `insert into care_circle_members
         (enrolment_id, invited_name, channel, address, relation, can_complete_tasks)
       values ($1, $2, $3, $4, $5, $6)
       on conflict do nothing returning id`,
      [enrolmentId, name, channel, address, relation, canCompleteTasks]
    );
    return member?.id;
  }

  /** Also deletes any earlier place in this circle from which the person was revoked. */
  async activate(tx: Queryable, { enrolmentId, memberId }: Place, userId: string): Promise<void> {
    await tx.run(
      `delete from care_circle_members where enrolment_id = $1 and user_id = $2 and state = 'revoked'`,
      [enrolmentId, userId]
    );
    await tx.run(
      `update care_circle_members set state = 'active', user_id = $2,
         joined_revision = (select revision from enrolments where id = enrolment_id)
       where id = $1`,
      [memberId, userId]
    );
  }

  async setCanCompleteTasks(tx: Queryable, memberId: string, isAllowed: boolean): Promise<void> {
    await tx.run('update care_circle_members set can_complete_tasks = $2 where id = $1', [
      memberId,
      isAllowed,
    ]);
  }

  async revoke(tx: Queryable, memberId: string): Promise<void> {
    await tx.run(`update care_circle_members set state = 'revoked' where id = $1`, [memberId]);
  }

  async revokeCarer(tx: Queryable, enrolmentId: string, carerId: string): Promise<void> {
    await tx.run(
      `update care_circle_members set state = 'revoked' where enrolment_id = $1 and user_id = $2`,
      [enrolmentId, carerId]
    );
  }

  async delete(tx: Queryable, memberId: string): Promise<void> {
    await tx.run('delete from care_circle_members where id = $1', [memberId]);
  }
}
