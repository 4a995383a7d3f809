import type { UploadedVideo } from '@mendalong/shared/contracts/uploads';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { StoredFile } from './mediaFiles';

@Injectable()
export class UploadedVideosRepository {
  insert(db: Queryable, providerId: string, file: StoredFile, now: Date): Promise<UploadedVideo> {
    return db.one(
      `insert into media (provider_id, file_name, bytes, created_at) values ($1, $2, $3, $4)
       returning id as "mediaId", file_name as "fileName", bytes`,
      [providerId, file.fileName, file.bytes, now]
    );
  }

  /** Deletes those that no draft and no version uses, and returns their file names. */
  async deleteUnused(db: Queryable, uploadedBefore: Date): Promise<string[]> {
    const rows = await db.rows<{ fileName: string }>(
      `delete from media
       where created_at < $1
         and not exists (select from content_items where media_id = media.id)
         and not exists (
           select from pathways pathway
           join pathway_drafts draft on draft.pathway_id = pathway.id
           where pathway.provider_id = media.provider_id
             and draft.document #> '{definition,contentItems}'
                 @> jsonb_build_array(jsonb_build_object('mediaId', media.id))
         )
       returning file_name as "fileName"`,
      [uploadedBefore]
    );
    return rows.map((row) => row.fileName);
  }
}
