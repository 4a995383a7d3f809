import { fieldsIn } from '@mendalong/shared/contracts/fieldsIn';
import {
  earlierEditionSchema,
  educationItemSchema,
  type EarlierEdition,
  type EducationItem,
} from '@mendalong/shared/contracts/library';
import { contentWordsSchema, type ContentItem } from '@mendalong/shared/contracts/pathways';
import { itemOf } from '@mendalong/shared/rules/versions';
import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';

interface Reading {
  versionId: string;
  language: Language | null;
}

interface EducationRow extends Omit<EducationItem, keyof ContentItem | 'earlierEditions'> {
  id: string;
  versionId: string;
  /** Null until the patient has opened this edition. */
  reading: Reading | null;
  earlier: (Omit<EarlierEdition, keyof ContentItem> & Reading)[];
}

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
  constructor(private readonly versions: VersionsRepository) {}

  async list(db: Queryable, space: Space): Promise<EducationItem[]> {
    const rows = await db.rows<EducationRow>(
      `select item.id, item.version_id as "versionId", item.edition,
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
              (select json_build_object('versionId', version_id, 'language', language)
               from content_standings
               where enrolment_id = $1 and content_item_id = item.id and edition = item.edition) as reading,
              array(
                select json_build_object(
                  'edition', edition, 'versionId', version_id, 'status', status, 'statusChangedAt', changed_at,
                  'language', language
                )
                from content_standings
                where enrolment_id = $1 and content_item_id = item.id and edition < item.edition
                order by edition desc
              ) as earlier
       from education_of($1, $2) education
       join content_items item
         on item.version_id = education.version_id and item.id = education.content_item_id
       cross join questions_about($1, item.id) asked
       order by education.needs_answer desc, education.is_in_library desc,
                array_position(array['not_opened', 'opened', 'understood'], education.status),
                item.document -> 'releaseDayOffset' desc, item.position`,
      [space.enrolmentId, space.versionId, space.patientId]
    );
    return this.versions.buildEachFor(db, space, rows, async (version, row) => {
      const earlierEditions = await this.versions.buildEachFor(
        db,
        space,
        row.earlier,
        async (earlier, standing) => {
          const wording = await this.withWordsRead(
            db,
            itemOf(earlier.contentItems, row.id),
            standing
          );
          return fieldsIn(earlierEditionSchema, { ...wording, ...standing });
        }
      );
      const item = await this.withWordsRead(db, itemOf(version.contentItems, row.id), row.reading);
      return fieldsIn(educationItemSchema, { ...item, ...row, earlierEditions });
    });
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

  private async withWordsRead(
    db: Queryable,
    item: ContentItem,
    reading: Reading | null
  ): Promise<ContentItem & Pick<EducationItem, 'asRead'>> {
    if (!reading) return item;
    const { contentItems } = await this.versions.getAsRead(db, reading);
    const asRead = fieldsIn(contentWordsSchema, itemOf(contentItems, item.id));
    const isSame = JSON.stringify(asRead) === JSON.stringify(fieldsIn(contentWordsSchema, item));
    return isSame ? item : { ...item, asRead };
  }
}
