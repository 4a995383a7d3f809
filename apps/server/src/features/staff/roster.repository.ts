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

@Injectable()
export class RosterRepository {
  async lock(tx: Queryable, providerId: string): Promise<void> {
    await tx.run('select from providers where id = $1 for no key update', [providerId]);
  }

  /** Those at work come first, then the longest-serving. */
  async activeAdminIds(db: Queryable, providerId: string): Promise<string[]> {
    const admins = await db.rows<{ id: string }>(
      `select id from users where provider_id = $1 and role = 'admin' and status = 'active'
       order by is_away, created_at, id`,
      [providerId]
    );
    return admins.map((admin) => admin.id);
  }

  async activeCoverId(db: Queryable, staffId: string): Promise<string | undefined> {
    const cover = await db.first<{ id: string }>(
      `select cover.id from users staff join users cover on cover.id = staff.cover_id
       where staff.id = $1 and cover.status = 'active'`,
      [staffId]
    );
    return cover?.id;
  }

  /** Passes over the enrolments that are locked. */
  reassign(tx: Queryable, { fromId, toId, enrolmentIds }: HandOver): Promise<Reassignment> {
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
}
