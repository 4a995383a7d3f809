import type { LibraryItem } from '@mendalong/shared/contracts/library';
import { isOnStaff } from '@mendalong/shared/rules/roles';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../../access/signedInUser';
import type { Queryable } from '../../database/database';
import type { Space } from '../spaces/space';

@Injectable()
export class LibraryRepository {
  /** In the published wording, so a correction reaches everyone and a removed item goes. */
  list(db: Queryable, space: Space, readerId: string): Promise<LibraryItem[]> {
    return db.rows(
      `select item.id, item.kind, item.title, item.body, item.steps, item.repetitions, item.captions,
              json_build_object(
                'id', stage.id, 'name', stage.name, 'startDayOffset', stage.start_day_offset
              ) as stage,
              (select json_build_object('fileName', file_name, 'bytes', bytes)
               from media where id = item.media_id) as video,
              release.released_on as "releasedOn",
              reader.user_id is not null as "isRead",
              release.status = 'understood' as "isUnderstood",
              asked.questions
       from content_releases release
       join content_items item on item.version_id = $2 and item.id = release.content_item_id
       join stages stage on stage.version_id = $2 and stage.id = item.stage_id
       left join content_reads reader
         on reader.enrolment_id = $1 and reader.content_item_id = item.id and reader.user_id = $3
       cross join questions_about($1, item.id) asked
       where release.enrolment_id = $1 and not release.is_withdrawn
       order by stage.start_day_offset, item.release_day_offset, item.position`,
      [space.enrolmentId, space.versionId, readerId]
    );
  }

  /** Staff may watch any of their provider's videos; others, those released in a space of theirs. */
  async mayWatch(db: Queryable, user: SignedInUser, fileName: string, now: Date): Promise<boolean> {
    const media = await db.first(
      `select id from media
       where file_name = $1 and provider_id = $2 and ($3 or exists (
         select from space_members member
         join enrolments enrolment on enrolment.id = member.enrolment_id
         join pathways pathway on pathway.id = enrolment.pathway_id
         join content_items item on item.version_id = pathway.version_id and item.media_id = media.id
         join content_releases release
           on release.enrolment_id = enrolment.id and release.content_item_id = item.id
          and not release.is_withdrawn
         where member.user_id = $4 and (member.archived_at is null or member.archived_at > $5)
       ))`,
      [fileName, user.providerId, isOnStaff(user.role), user.id, now]
    );
    return media !== undefined;
  }
}
