import type { DischargeReason } from '@mendalong/shared/contracts/endings';
import type { EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import type { EnrolmentStatus } from '@mendalong/shared/contracts/spaces';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

export interface HandOver {
  fromId: string;
  toId: string;
  /** With none, every patient that `fromId` has. */
  enrolmentIds?: string[];
}

export interface Reassignment {
  movedIds: string[];
  lockedIds: string[];
}

export interface Episode {
  enrolmentId: string;
  status: EnrolmentStatus;
  isPaused: boolean;
}

/** An enrolment from its beginning to its end, and who looks after it. */
@Injectable()
export class EnrolmentsRepository {
  /** Returns nothing if the patient is enrolled already. */
  async insert(
    tx: Queryable,
    assignee: { id: string; providerId: string },
    patientId: string,
    { pathwayId, startDate, startTime }: EnrolRequest,
    now: Date
  ): Promise<string | undefined> {
    const enrolment = await tx.first<{ id: string }>(
      `insert into enrolments (provider_id, assigned_staff_id, patient_id, pathway_id, start_date,
                               created_at, planned_through, start_time)
       select id, $2, $3, $4, $5, $6, today_at(providers, $6), $7
       from providers where id = $1
       on conflict do nothing returning id`,
      [assignee.providerId, assignee.id, patientId, pathwayId, startDate, now, startTime]
    );
    return enrolment?.id;
  }

  async markJoined(db: Queryable, enrolmentId: string, now: Date): Promise<void> {
    await db.run(
      `update enrolments set status = 'active', joined_at = $2, quiet_since = planned_through,
         joined_revision = revision
       where id = $1 and status = 'invited'`,
      [enrolmentId, now]
    );
  }

  /** Returns false if the patient is theirs already. */
  async assign(tx: Queryable, enrolmentId: string, staffId: string): Promise<boolean> {
    const changed = await tx.run(
      'update enrolments set assigned_staff_id = $2 where id = $1 and assigned_staff_id <> $2',
      [enrolmentId, staffId]
    );
    return changed > 0;
  }

  /** Skips the enrolments that are locked, and lists them in `lockedIds`. */
  handOver(tx: Queryable, { fromId, toId, enrolmentIds }: HandOver): Promise<Reassignment> {
    return tx.one(
      `with theirs as (
         select id from enrolments
         where assigned_staff_id = $1 and ($3::uuid[] is null or id = any($3))
       ), unlocked as (
         select id from enrolments where id in (select id from theirs) and assigned_staff_id = $1
         for no key update skip locked
       ), moved as (
         update enrolments set assigned_staff_id = $2 where id in (select id from unlocked)
         returning id
       )
       select array(select id from moved) as "movedIds",
              array(select id from theirs except select id from moved) as "lockedIds"`,
      [fromId, toId, enrolmentIds]
    );
  }

  async markDischarged(
    tx: Queryable,
    enrolmentId: string,
    reason: DischargeReason | undefined,
    now: Date
  ): Promise<void> {
    await tx.run(
      `update enrolments
       set status = 'discharged', discharge_reason = $2, discharged_at = $3, is_paused = false
       where id = $1`,
      [enrolmentId, reason, now]
    );
  }

  lockRunningEpisodes(tx: Queryable, patientId: string): Promise<Episode[]> {
    return tx.rows(
      `select id as "enrolmentId", status, is_paused as "isPaused" from enrolments
       where patient_id = $1 and status <> 'discharged'
       order by id for no key update nowait`,
      [patientId]
    );
  }

  deleteAllOf(tx: Queryable, patientId: string): Promise<string[]> {
    return tx.ids('delete from enrolments where patient_id = $1 returning id', [patientId]);
  }
}
