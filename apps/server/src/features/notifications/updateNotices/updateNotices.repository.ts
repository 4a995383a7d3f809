import type { LibraryItem } from '@mendalong/shared/contracts/library';
import type { NotificationSettings } from '@mendalong/shared/contracts/updates';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { LibraryAnswer } from './updateNotices.jobs';

export interface Reader {
  enrolmentId: string;
  updateId: string;
  userId: string;
}

@Injectable()
export class UpdateNoticesRepository {
  /** Those who may read each update and want to be told of it. If it is urgent, all who may read it. */
  readersToNotify(db: Queryable, updateIds: string[], isUrgent = false): Promise<Reader[]> {
    return db.rows(
      `select updates.enrolment_id as "enrolmentId", updates.id as "updateId", reader.id as "userId"
       from updates
       cross join lateral (
         -- The offset keeps this a look-up by index. As a plain join it reads every enrolment.
         select user_id, role from space_members where enrolment_id = updates.enrolment_id offset 0
       ) member
       join users reader on reader.id = member.user_id
       where updates.id = any($1::uuid[])
         and (member.role = 'patient' or updates.audience = 'circle' or updates.carer_id = reader.id)
         and reader.status = 'active'
         and ($2 or not exists (select from update_opt_outs where user_id = reader.id))`,
      [updateIds, isUrgent]
    );
  }

  /** Returns nothing if the patient does not want to be told, or the item has left the pathway. */
  askerToNotify(
    db: Queryable,
    { enrolmentId, itemId }: LibraryAnswer
  ): Promise<{ patientId: string; kind: LibraryItem['kind'] } | undefined> {
    return db.first(
      `select "patientId", item.document ->> 'kind' as kind
       from enrolment_states
       join content_items item on item.version_id = "versionId" and item.id = $2
       where "enrolmentId" = $1
         and not exists (select from update_opt_outs where user_id = "patientId")`,
      [enrolmentId, itemId]
    );
  }

  settings(db: Queryable, userId: string): Promise<NotificationSettings> {
    return db.one(
      'select not exists (select from update_opt_outs where user_id = $1) as "isToldOfUpdates"',
      [userId]
    );
  }

  async optIn(db: Queryable, userId: string): Promise<void> {
    await db.run('delete from update_opt_outs where user_id = $1', [userId]);
  }

  async optOut(db: Queryable, userId: string): Promise<void> {
    await db.run('insert into update_opt_outs values ($1) on conflict do nothing', [userId]);
  }
}
