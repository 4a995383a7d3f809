import type { Page } from '@mendalong/shared/contracts/paging';
import type { DatedPhoto } from '@mendalong/shared/contracts/photos';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';
import type { PictureSize } from '#uploads/pictures';

export interface PhotoKey {
  enrolmentId: string;
  photoId: string;
}

export interface StoredPhoto {
  replyId: string;
  updateId: string;
  authorId: string | null;
  /** Null until it has arrived. */
  fileName: string | null;
}

export interface PhotoFile extends PictureSize {
  fileName: string;
}

@Injectable()
export class PhotosRepository {
  find(db: Queryable, { enrolmentId, photoId }: PhotoKey): Promise<StoredPhoto | undefined> {
    return db.first(
      `select reply.id as "replyId", reply.update_id as "updateId", reply.author_id as "authorId",
              photo.file_name as "fileName"
       from photos photo
       join update_replies reply on reply.enrolment_id = $1 and reply.id = photo.reply_id
       where photo.enrolment_id = $1 and photo.id = $2`,
      [enrolmentId, photoId]
    );
  }

  /** Those that have arrived, the latest message's first. */
  async page(db: Queryable, enrolmentId: string, offset: number): Promise<Page<DatedPhoto>> {
    const rows = await db.rows<DatedPhoto>(
      `select photo.id, json_build_object('width', width, 'height', height) as size,
              reply.update_id as "updateId", reply.body, reply.written_at as "writtenAt",
              (select name from users where id = reply.author_id) as "authorName"
       from photos photo
       join update_replies reply on reply.enrolment_id = $1 and reply.id = photo.reply_id
       where photo.enrolment_id = $1 and photo.arrived_at is not null
       order by reply.written_at desc, reply.sequence desc, photo.position
       limit $2 offset $3`,
      [enrolmentId, PAGE_LIMIT, offset]
    );
    return toPage(rows, offset);
  }

  /** The file stops being loose. */
  async attach(tx: Queryable, key: PhotoKey, file: PhotoFile, now: Date): Promise<void> {
    await tx.run(
      `with kept as (delete from loose_photo_files where file_name = $3)
       update photos set file_name = $3, width = $4, height = $5, arrived_at = $6
       where enrolment_id = $1 and id = $2`,
      [key.enrolmentId, key.photoId, file.fileName, file.width, file.height, now]
    );
  }

  async addLoose(db: Queryable, fileName: string, removeAt: Date): Promise<void> {
    await db.run('insert into loose_photo_files values ($1, $2)', [fileName, removeAt]);
  }

  async loosenAllOf(tx: Queryable, patientId: string, now: Date): Promise<void> {
    await tx.run(
      `insert into loose_photo_files
       select photo.file_name, $2
       from enrolments enrolment join photos photo on photo.enrolment_id = enrolment.id
       where enrolment.patient_id = $1 and photo.file_name is not null`,
      [patientId, now]
    );
  }

  /** The lock waits for a transaction that is attaching the file, and may yet commit. */
  isLoose(db: Queryable, fileName: string): Promise<boolean> {
    return db.exists('select file_name from loose_photo_files where file_name = $1 for update', [
      fileName,
    ]);
  }

  dueForRemoval(db: Queryable, now: Date): Promise<string[]> {
    return db.ids('select file_name as id from loose_photo_files where remove_at <= $1', [now]);
  }

  async deleteLoose(db: Queryable, fileName: string): Promise<void> {
    await db.run('delete from loose_photo_files where file_name = $1', [fileName]);
  }
}
