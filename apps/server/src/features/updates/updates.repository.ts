import type { Reach } from '@mendalong/shared/contracts/broadcasts';
import type { Page } from '@mendalong/shared/contracts/paging';
import type {
  MessageRecord,
  SendUpdateRequest,
  Update,
  UpdateReadRecord,
} from '@mendalong/shared/contracts/updates';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';
import type { Space } from '#features/spaces/space';

export interface Sending extends SendUpdateRequest {
  /** One carer who reads it as well as the patient. */
  carerId?: string | null;
}

interface NewUpdate {
  id: string;
  enrolmentId: string;
}

@Injectable()
export class UpdatesRepository {
  /** The latest activity comes first, though staff get what needs an answer before that. */
  async page(db: Queryable, space: Space, readerId: string, offset: number): Promise<Page<Update>> {
    const rows = await db.rows<Update>(
      `select updates.id, sender.name as "authorName", updates.audience, updates.body,
              updates.is_from_member as "isFromMember", updates.created_at as "createdAt",
              thread.replies, updates.is_urgent as "isUrgent",
              (select coalesce(json_agg(sent order by at, "readerName", outcome), '[]') from (
                 select distinct reader.name as "readerName", tried_at as at, outcome
                 from notice_outcomes join users reader on reader.id = user_id
                 where update_id = updates.id and $3 = 'staff'
               ) sent) as "followUps",
              (select name from users where id = updates.carer_id) as "carerName",
              (select seen_answers from update_reads
               where update_id = updates.id and user_id = $2) as "seenAnswers",
              (select coalesce(json_agg(json_build_object('id', id, 'name', name) order by name), '[]')
               from update_reads join users on users.id = user_id
               where update_id = updates.id and $3 = 'staff') as "readBy"
       from updates
       left join users sender on sender.id = updates.author_id
       cross join lateral (
         select max(reply.written_at) as last_written_at,
                coalesce(bool_or(reply.needs_answer), false) as needs_answer,
                coalesce(json_agg(json_build_object(
                  'id', reply.id,
                  'author', (select json_build_object('id', id, 'name', name) from users where id = reply.author_id),
                  'answersId', reply.answers_id,
                  'body', reply.body,
                  'photos', array(
                    select json_build_object('id', id, 'size', case when arrived_at is not null
                      then json_build_object('width', width, 'height', height) end)
                    from photos where enrolment_id = $1 and reply_id = reply.id order by position
                  ),
                  'writtenAt', reply.written_at, 'isUrgent', reply.is_urgent,
                  'needsAnswer', reply.needs_answer
                ) order by reply.sequence), '[]') as replies
         from update_replies reply
         left join update_replies answered
           on answered.enrolment_id = $1 and answered.id = reply.answers_id
         where reply.update_id = updates.id
           and ($3 <> 'carer' or $2 in (reply.author_id, answered.author_id))
       ) thread
       where updates.enrolment_id = $1
         and ($3 <> 'carer' or updates.audience = 'circle' or updates.carer_id = $2)
       order by $3 = 'staff' and thread.needs_answer desc,
                greatest(updates.created_at, thread.last_written_at) desc, updates.sequence desc
       limit $4 offset $5`,
      [space.enrolmentId, readerId, space.role, PAGE_LIMIT, offset]
    );
    return toPage(rows, offset);
  }

  isVisible(db: Queryable, space: Space, readerId: string, updateId: string): Promise<boolean> {
    return db.exists(
      `select id from updates
       where id = $1 and enrolment_id = $2 and ($3 <> 'carer' or audience = 'circle' or carer_id = $4)`,
      [updateId, space.enrolmentId, space.role, readerId]
    );
  }

  /** Each patient of a list gets an update of their own, under the same client id. */
  wentToList(db: Queryable, updateId: string): Promise<boolean> {
    return db.exists(
      `select other.id from updates join updates other using (client_id)
       where updates.id = $1 and other.id <> $1 limit 1`,
      [updateId]
    );
  }

  /** Returns the updates that are new. A repeated request makes none. */
  add(
    tx: Queryable,
    enrolmentIds: string[],
    authorId: string,
    { clientId, audience, body, carerId, isUrgent = false }: Sending,
    now: Date
  ): Promise<NewUpdate[]> {
    return tx.rows(
      `insert into updates (enrolment_id, client_id, author_id, audience, body, created_at, carer_id, is_urgent)
       select unnest($1::uuid[]), $2, $3, $4, $5, $6, $7, $8
       on conflict (client_id, enrolment_id) do nothing
       returning id, enrolment_id as "enrolmentId"`,
      [enrolmentIds, clientId, authorId, audience, body, now, carerId, isUrgent]
    );
  }

  /** A carer's thread is read by them and the patient, and by no other carer. */
  async addFromMember(
    tx: Queryable,
    { clientId, enrolmentId, changedAt }: MessageRecord,
    carerId: string | null
  ): Promise<void> {
    await tx.run(
      `insert into updates (id, client_id, enrolment_id, audience, body, created_at, carer_id, is_from_member)
       values ($1, $1, $2, 'patient', '', $3, $4, true)`,
      [clientId, enrolmentId, changedAt, carerId]
    );
  }

  /** A mark from a phone that had an older copy never undoes a later one. */
  async markRead(tx: Queryable, readerId: string, record: UpdateReadRecord): Promise<void> {
    await tx.run(
      `insert into update_reads (update_id, user_id, seen_answers) values ($1, $2, $3)
       on conflict (update_id, user_id) do update
       set seen_answers = greatest(update_reads.seen_answers, excluded.seen_answers)`,
      [record.updateId, readerId, record.seenAnswers]
    );
  }

  countBroadcast(db: Queryable, authorId: string, clientId: string): Promise<Reach> {
    return db.one(
      `select count(*) as patients, count(*) filter (where enrolment.status = 'invited') as "notJoined"
       from updates join enrolments enrolment on enrolment.id = updates.enrolment_id
       where updates.client_id = $1 and updates.author_id = $2`,
      [clientId, authorId]
    );
  }
}
