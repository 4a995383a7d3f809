import type { UploadedPicture, UploadedVideo } from '@mendalong/shared/contracts/uploads';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { StoredFile } from './mediaFiles';
import type { PictureSize } from './pictures';

interface DeletedMedia {
  kind: 'video' | 'picture';
  fileName: string;
}

@Injectable()
export class MediaRepository {
  insertVideo(
    db: Queryable,
    providerId: string,
    file: StoredFile & { seconds: number | null },
    now: Date
  ): Promise<UploadedVideo> {
    return db.one(
      `insert into media (kind, provider_id, file_name, bytes, seconds, created_at)
       values ('video', $1, $2, $3, $4, $5)
       returning id as "mediaId", file_name as "fileName", bytes`,
      [providerId, file.fileName, file.bytes, file.seconds, now]
    );
  }

  async fileNameOf(db: Queryable, mediaId: string): Promise<string | undefined> {
    const [media] = await db.rows<{ fileName: string }>(
      'select file_name as "fileName" from media where id = $1',
      [mediaId]
    );
    return media?.fileName;
  }

  async setLength(db: Queryable, mediaId: string, seconds: number | null): Promise<void> {
    await db.run('update media set seconds = $2 where id = $1', [mediaId, seconds]);
  }

  insertPicture(
    db: Queryable,
    providerId: string,
    file: StoredFile & PictureSize,
    now: Date
  ): Promise<UploadedPicture> {
    return db.one(
      `insert into media (kind, provider_id, file_name, bytes, width, height, created_at)
       values ('picture', $1, $2, $3, $4, $5, $6)
       returning id as "mediaId", file_name as "fileName", bytes, width, height`,
      [providerId, file.fileName, file.bytes, file.width, file.height, now]
    );
  }

  /** Deletes those that no draft and no version uses. */
  deleteUnused(db: Queryable, uploadedBefore: Date): Promise<DeletedMedia[]> {
    return db.rows(
      `delete from media
       where created_at < $1
         and not exists (select from content_items where media_ids_in(document) ? media.id::text)
         and not exists (
           select from pathways pathway
           join pathway_drafts draft on draft.pathway_id = pathway.id
           where pathway.provider_id = media.provider_id
             and media_ids_in(draft.document #> '{definition,contentItems}') ? media.id::text
         )
       returning kind, file_name as "fileName"`,
      [uploadedBefore]
    );
  }
}
