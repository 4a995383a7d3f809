import type { AnswerReplyRequest, ReplyRecord } from '@mendalong/shared/contracts/updates';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

/** A reply from the patient or a carer. */
export interface StoredReply {
  id: string;
  enrolmentId: string;
  updateId: string;
  authorId: string | null;
  sequence: number;
}

@Injectable()
export class RepliesRepository {
  find(db: Queryable, enrolmentId: string, replyId: string): Promise<StoredReply | undefined> {
    return db.first(
      `select id, enrolment_id as "enrolmentId", update_id as "updateId", author_id as "authorId", sequence
       from update_replies where enrolment_id = $1 and id = $2 and answers_id is null`,
      [enrolmentId, replyId]
    );
  }

  async countBy(db: Queryable, updateId: string, authorId: string): Promise<number> {
    const { count } = await db.one<{ count: number }>(
      'select count(*) from update_replies where update_id = $1 and author_id = $2',
      [updateId, authorId]
    );
    return count;
  }

  async add(tx: Queryable, authorId: string, record: ReplyRecord): Promise<void> {
    await tx.run(
      `with reply as (
         insert into update_replies (enrolment_id, id, update_id, author_id, body, written_at, needs_answer)
         values ($1, $2, $3, $4, $5, $6, true)
       )
       insert into photos (enrolment_id, reply_id, id, position)
       select $1, $2, * from unnest($7::uuid[]) with ordinality`,
      [
        record.enrolmentId,
        record.clientId,
        record.updateId,
        authorId,
        record.body,
        record.changedAt,
        record.photoIds ?? [],
      ]
    );
  }

  /** False for a repeated request. */
  async addAnswer(
    tx: Queryable,
    reply: StoredReply,
    staffId: string,
    { clientId, body, isUrgent = false }: AnswerReplyRequest,
    now: Date
  ): Promise<boolean> {
    const added = await tx.run(
      `insert into update_replies
         (enrolment_id, id, update_id, answers_id, author_id, body, written_at, needs_answer, is_urgent)
       values ($1, $2, $3, $4, $5, $6, $7, false, $8)
       on conflict do nothing`,
      [reply.enrolmentId, clientId, reply.updateId, reply.id, staffId, body, now, isUrgent]
    );
    return added > 0;
  }

  /** False if it was waiting already. */
  async reopen(tx: Queryable, enrolmentId: string, replyId: string): Promise<boolean> {
    const reopened = await tx.run(
      'update update_replies set needs_answer = true where enrolment_id = $1 and id = $2 and not needs_answer',
      [enrolmentId, replyId]
    );
    return reopened > 0;
  }

  /** At least one reply must be waiting. */
  async longestWaitingId(db: Queryable, enrolmentId: string): Promise<string> {
    const { id } = await db.one<{ id: string }>(
      'select id from update_replies where enrolment_id = $1 and needs_answer order by sequence limit 1',
      [enrolmentId]
    );
    return id;
  }

  /** Also marks the same person's earlier replies, but not later ones, which staff may not have seen. */
  async markAnswered(tx: Queryable, reply: StoredReply): Promise<void> {
    await tx.run(
      `update update_replies set needs_answer = false
       where update_id = $1 and author_id is not distinct from $2 and sequence <= $3 and needs_answer`,
      [reply.updateId, reply.authorId, reply.sequence]
    );
  }
}
