import type { EducationItem } from '@mendalong/shared/contracts/library';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';
import type { Space } from '../spaces/space';

interface StoredQuestion {
  enrolmentId: string;
  id: string;
  contentItemId: string;
  isAnswered: boolean;
}

@Injectable()
export class EducationRepository {
  /** An item that has left the pathway stays, in its last wording, while a question about it waits. */
  list(db: Queryable, space: Space): Promise<EducationItem[]> {
    return db.rows(
      `select item.id, item.kind, item.title, item.body, item.steps, item.repetitions,
              release.released_on as "releasedOn", release.status,
              release.status_changed_at as "statusChangedAt", asked.questions,
              item.version_id = $3 and not release.is_withdrawn as "isInLibrary",
              array(
                select carer.name from content_reads reader
                join users carer on carer.id = reader.user_id
                where reader.enrolment_id = $1 and reader.content_item_id = item.id and carer.id <> $4
                order by carer.name
              ) as "openedByCarers"
       from content_releases release
       cross join lateral (
         select wording.* from pathway_versions version
         join content_items wording
           on wording.version_id = version.id and wording.id = release.content_item_id
         where version.pathway_id = $2 and (version.id = $3 or release.needs_answer)
         order by version.published_at desc limit 1
       ) item
       cross join questions_about($1, item.id) asked
       where release.enrolment_id = $1 and (not release.is_withdrawn or release.needs_answer)
       order by release.needs_answer desc,
                array_position(array['not_opened', 'opened', 'understood'], release.status),
                item.release_day_offset desc, item.position`,
      [space.enrolmentId, space.pathwayId, space.versionId, space.patientId]
    );
  }

  findQuestion(
    db: Queryable,
    enrolmentId: string,
    questionId: string
  ): Promise<StoredQuestion | undefined> {
    return db.first(
      `select enrolment_id as "enrolmentId", id, content_item_id as "contentItemId",
              answered_at is not null as "isAnswered"
       from content_questions where enrolment_id = $1 and id = $2`,
      [enrolmentId, questionId]
    );
  }

  async saveAnswer(
    tx: Queryable,
    question: StoredQuestion,
    words: string,
    staffId: string,
    now: Date
  ): Promise<void> {
    await tx.run(
      `update content_questions set answer = $3, answered_by = $4, answered_at = $5
       where enrolment_id = $1 and id = $2`,
      [question.enrolmentId, question.id, words, staffId, now]
    );
  }

  /** The item goes back to "opened": only the patient can say that the answer made it clear. */
  async closeIfAllAnswered(tx: Queryable, question: StoredQuestion): Promise<void> {
    await tx.run(
      `update content_releases
       set needs_answer = false, status = case status when 'question' then 'opened' else status end
       where enrolment_id = $1 and content_item_id = $2 and not exists (
         select from content_questions
         where enrolment_id = $1 and content_item_id = $2 and answered_at is null
       )`,
      [question.enrolmentId, question.contentItemId]
    );
  }

  /** Brings the item back to the patient's Today, so that they see the answer. */
  async markUnread(tx: Queryable, question: StoredQuestion, patientId: string): Promise<void> {
    await tx.run(
      'delete from content_reads where enrolment_id = $1 and content_item_id = $2 and user_id = $3',
      [question.enrolmentId, question.contentItemId, patientId]
    );
  }
}
