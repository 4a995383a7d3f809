import type { ContentMarkRecord } from '@mendalong/shared/contracts/library';
import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Space } from '#features/spaces/space';

interface WordingRead {
  edition: number;
  versionId: string;
}

type Mark = ContentMarkRecord & WordingRead & { language: Language };

@Injectable()
export class MarksRepository {
  /**
   * Finds the version that the patient read: the one that their phone names, or the latest one
   * published before it last heard from the server, or else the earliest. Undefined if they never got
   * the item, or it has no such edition.
   */
  findWordingRead(
    db: Queryable,
    space: Space,
    { contentItemId, edition, shownAs, lastHeardAt, changedAt }: ContentMarkRecord
  ): Promise<WordingRead | undefined> {
    return db.first(
      `select item.edition, item.version_id as "versionId"
       from pathway_versions followed
       join pathway_versions version
         on version.pathway_id = followed.pathway_id and version.published_at <= followed.published_at
       join content_items item on item.version_id = version.id and item.id = $3
       join content_releases release on release.enrolment_id = $1 and release.content_item_id = $3
       where followed.id = $2 and ($4::integer is null or item.edition = $4)
       order by version.id = $6 desc,
                case when version.published_at <= $5 then version.published_at end desc nulls last,
                version.published_at
       limit 1`,
      [
        space.enrolmentId,
        space.versionId,
        contentItemId,
        edition,
        lastHeardAt ?? changedAt,
        shownAs?.versionId,
      ]
    );
  }

  async addReader(tx: Queryable, mark: Mark, userId: string): Promise<void> {
    await tx.run(
      `insert into content_reads (enrolment_id, content_item_id, edition, user_id) values ($1, $2, $3, $4)
       on conflict (enrolment_id, content_item_id, user_id) do update set edition = $3
       where content_reads.edition < $3`,
      [mark.enrolmentId, mark.contentItemId, mark.edition, userId]
    );
  }

  async noteFirstOpening(tx: Queryable, mark: Mark): Promise<void> {
    await tx.run(
      `insert into content_standings
         (enrolment_id, content_item_id, edition, version_id, changed_at, language, status)
       values ($1, $2, $3, $4, $5, $6, 'opened') on conflict do nothing`,
      [
        mark.enrolmentId,
        mark.contentItemId,
        mark.edition,
        mark.versionId,
        mark.changedAt,
        mark.language,
      ]
    );
  }

  /** "Understood" or a question replaces "opened", even if another phone opened the item later. */
  async setStatusIfLatest(tx: Queryable, { mark: status, ...mark }: Mark): Promise<void> {
    await tx.run(
      `insert into content_standings as standing
         (enrolment_id, content_item_id, edition, version_id, changed_at, status, language)
       values ($1, $2, $3, $4, $5, $6, $7)
       on conflict (enrolment_id, content_item_id, edition) do update
       set version_id = $4, changed_at = $5, status = $6, language = $7
       where (standing.status = 'opened' or standing.changed_at <= $5) and not exists (
         select from content_questions
         where enrolment_id = $1 and content_item_id = $2 and edition = $3 and asked_at > $5
       )`,
      [
        mark.enrolmentId,
        mark.contentItemId,
        mark.edition,
        mark.versionId,
        mark.changedAt,
        status,
        mark.language,
      ]
    );
  }

  async addQuestion(tx: Queryable, { clientId, words, ...mark }: Mark): Promise<void> {
    await tx.run(
      `insert into content_questions (enrolment_id, content_item_id, edition, asked_at, id, words)
       values ($1, $2, $3, $4, $5, $6)`,
      [mark.enrolmentId, mark.contentItemId, mark.edition, mark.changedAt, clientId, words]
    );
  }
}
