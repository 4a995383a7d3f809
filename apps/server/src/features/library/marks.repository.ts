import type { ContentMarkRecord } from '@mendalong/shared/contracts/library';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';

@Injectable()
export class MarksRepository {
  async isReleased(db: Queryable, record: ContentMarkRecord): Promise<boolean> {
    const release = await db.first(
      'select status from content_releases where enrolment_id = $1 and content_item_id = $2',
      [record.enrolmentId, record.contentItemId]
    );
    return release !== undefined;
  }

  async addReader(tx: Queryable, record: ContentMarkRecord, userId: string): Promise<void> {
    await tx.run(
      `insert into content_reads (enrolment_id, content_item_id, user_id) values ($1, $2, $3)
       on conflict do nothing`,
      [record.enrolmentId, record.contentItemId, userId]
    );
  }

  async noteFirstOpening(tx: Queryable, record: ContentMarkRecord): Promise<void> {
    await tx.run(
      `update content_releases set status = 'opened', status_changed_at = $3
       where enrolment_id = $1 and content_item_id = $2 and status = 'not_opened'`,
      [record.enrolmentId, record.contentItemId, record.changedAt]
    );
  }

  /** What the patient says beats a mere opening, even a later one on another phone. */
  async setStatusIfLatest(tx: Queryable, record: ContentMarkRecord): Promise<void> {
    await tx.run(
      `update content_releases set status = $3, status_changed_at = $4
       where enrolment_id = $1 and content_item_id = $2
         and (status = 'opened' or status_changed_at is null or status_changed_at <= $4)
         and not exists (
           select from content_questions
           where enrolment_id = $1 and content_item_id = $2 and asked_at > $4
         )`,
      [record.enrolmentId, record.contentItemId, record.mark, record.changedAt]
    );
  }

  async addQuestion(tx: Queryable, record: ContentMarkRecord): Promise<void> {
    await tx.run(
      `with question as (
         insert into content_questions (enrolment_id, content_item_id, id, words, asked_at)
         values ($1, $2, $3, $4, $5)
       )
       update content_releases set needs_answer = true
       where enrolment_id = $1 and content_item_id = $2`,
      [record.enrolmentId, record.contentItemId, record.clientId, record.words, record.changedAt]
    );
  }
}
