import { fieldsIn } from '@mendalong/shared/contracts/fieldsIn';
import { libraryItemSchema, type LibraryItem } from '@mendalong/shared/contracts/library';
import type { ContentItem } from '@mendalong/shared/contracts/pathways';
import { isOnStaff } from '@mendalong/shared/rules/roles';
import { itemOf } from '@mendalong/shared/rules/versions';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import type { Queryable } from '#database/database';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';

type Release = Omit<LibraryItem, keyof ContentItem | 'stage' | 'shownAs'> & { id: string };

@Injectable()
export class LibraryRepository {
  constructor(private readonly versions: VersionsRepository) {}

  /** Uses the patient's current version, so corrections show and removed items do not. */
  async list(db: Queryable, space: Space, readerId: string): Promise<LibraryItem[]> {
    const releases = await db.rows<Release>(
      `select item.id, item.edition,
              (select json_strip_nulls(json_build_object('fileName', file_name, 'bytes', bytes, 'seconds', seconds))
               from media where id = item.media_id) as video,
              release.released_on as "releasedOn",
              (reader.edition = item.edition) is true as "isRead",
              (greatest(reader.edition, standing.edition) < item.edition) is true as "isUpdated",
              (standing.edition = item.edition and standing.status = 'understood') is true as "isUnderstood",
              asked.questions
       from content_releases release
       join content_items item on item.version_id = $2 and item.id = release.content_item_id
       join stages stage on stage.version_id = $2 and stage.id = item.stage_id
       left join content_reads reader
         on reader.enrolment_id = $1 and reader.content_item_id = item.id and reader.user_id = $3
       left join lateral (
         select edition, status from content_standings
         where enrolment_id = $1 and content_item_id = item.id order by edition desc limit 1
       ) standing on $4 = 'patient'
       cross join questions_about($1, item.id) asked
       where release.enrolment_id = $1 and not release.is_withdrawn
       order by stage.start_day_offset, item.document -> 'releaseDayOffset', item.position`,
      [space.enrolmentId, space.versionId, readerId, space.role]
    );
    const { contentItems, stages } = await this.versions.getFor(db, space);
    const shownAs = { versionId: space.versionId, language: space.language };
    return releases.map((release) => {
      const item = itemOf(contentItems, release.id);
      const stage = itemOf(stages, item.stageId);
      return fieldsIn(libraryItemSchema, { ...item, ...release, stage, shownAs });
    });
  }

  /** Staff may see any of their provider's files; others, those released in a space of theirs. */
  maySee(db: Queryable, user: SignedInUser, fileName: string, now: Date): Promise<boolean> {
    return db.exists(
      `select id from media
       where file_name = $1 and provider_id = $2 and ($3 or exists (
         select from space_members member
         join enrolment_states state on state."enrolmentId" = member.enrolment_id
         join content_items item on item.version_id = state."versionId"
          and media_ids_in(item.document) ? media.id::text
         join content_releases release
           on release.enrolment_id = member.enrolment_id and release.content_item_id = item.id
          and not release.is_withdrawn
         where member.user_id = $4 and (member.archived_at is null or member.archived_at > $5)
       ))`,
      [fileName, user.providerId, isOnStaff(user.role), user.id, now]
    );
  }
}
