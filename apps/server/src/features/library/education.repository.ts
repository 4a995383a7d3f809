import type { EducationItem } from '@mendalong/shared/contracts/library';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Space } from '#features/spaces/space';

interface StoredQuestion {
  enrolmentId: string;
  id: string;
  contentItemId: string;
  isAnswered: boolean;
  answer: string;
  answeredBy: string | null;
}

@Injectable()
export class EducationRepository {
  list(db: Queryable, space: Space): Promise<EducationItem[]> {
    return db.rows(
      `select item.id, item.kind, item.edition, item.title, item.body, item.steps, item.repetitions,
              education.released_on as "releasedOn", education.status,
              education.changed_at as "statusChangedAt", asked.questions,
              education.is_in_library as "isInLibrary",
              array(
                select carer.name from content_reads reader
                join users carer on carer.id = reader.user_id
                where reader.enrolment_id = $1 and reader.content_item_id = item.id
                  and reader.edition = item.edition and carer.id <> $3
                order by carer.name
              ) as "openedByCarers",
              array(
                select json_build_object(
                  'edition', earlier.edition, 'title', title, 'body', body, 'steps', steps,
                  'repetitions', repetitions, 'status', status, 'statusChangedAt', changed_at
                )
                from content_standings standing
                join content_items earlier on earlier.version_id = standing.version_id and earlier.id = item.id
                where enrolment_id = $1 and content_item_id = item.id and standing.edition < item.edition
                order by standing.edition desc
              ) as "earlierEditions"
       from education_of($1, $2) education
       join content_items item
         on item.version_id = education.version_id and item.id = education.content_item_id
       cross join questions_about($1, item.id) asked
       order by education.needs_answer desc, education.is_in_library desc,
                array_position(array['not_opened', 'opened', 'understood'], education.status),
                item.release_day_offset desc, item.position`,
      [space.enrolmentId, space.versionId, space.patientId]
    );
  }

  findQuestion(
    db: Queryable,
    enrolmentId: string,
    questionId: string
  ): Promise<StoredQuestion | undefined> {
    return db.first(
      `select enrolment_id as "enrolmentId", id, content_item_id as "contentItemId",
              answered_at is not null as "isAnswered", answer, answered_by as "answeredBy"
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
      `update content_standings set status = 'opened'
       where enrolment_id = $1 and content_item_id = $2 and status = 'question' and not exists (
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
