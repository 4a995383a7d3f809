import type { LibraryItem } from '@mendalong/shared/contracts/library';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Space } from '#features/spaces/space';

@Injectable()
export class LibraryRepository {
  /** In the published wording, so a correction reaches everyone and a removed item goes. */
  list(db: Queryable, space: Space, readerId: string): Promise<LibraryItem[]> {
    return db.rows(
      `select item.id, item.kind, item.title, item.body, item.steps, item.repetitions, item.captions,
              item.edition,
              json_build_object(
                'id', stage.id, 'name', stage.name, 'startDayOffset', stage.start_day_offset
              ) as stage,
              (select json_build_object('fileName', file_name, 'bytes', bytes)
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
       order by stage.start_day_offset, item.release_day_offset, item.position`,
      [space.enrolmentId, space.versionId, readerId, space.role]
    );
  }
}
