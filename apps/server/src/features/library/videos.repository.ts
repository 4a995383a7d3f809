import { isOnStaff } from '@mendalong/shared/rules/roles';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import type { Queryable } from '#database/database';

@Injectable()
export class VideosRepository {
  /** Staff may watch any of their provider's videos; others, those released in a space of theirs. */
  async mayWatch(db: Queryable, user: SignedInUser, fileName: string, now: Date): Promise<boolean> {
    const media = await db.first(
      `select id from media
       where file_name = $1 and provider_id = $2 and ($3 or exists (
         select from space_members member
         join enrolment_states state on state."enrolmentId" = member.enrolment_id
         join content_items item on item.version_id = state."versionId" and item.media_id = media.id
         join content_releases release
           on release.enrolment_id = member.enrolment_id and release.content_item_id = item.id
          and not release.is_withdrawn
         where member.user_id = $4 and (member.archived_at is null or member.archived_at > $5)
       ))`,
      [fileName, user.providerId, isOnStaff(user.role), user.id, now]
    );
    return media !== undefined;
  }
}
