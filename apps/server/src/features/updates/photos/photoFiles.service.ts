import { PHOTO_LIMIT_MEGABYTES } from '@mendalong/shared/contracts/photos';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { Database, type Queryable } from '#database/database';
import { Clock } from '#services/clock';
import { Logger } from '#services/logger';
import { LONGEST_UPLOAD_MS, MediaFiles, type FileKind } from '#uploads/mediaFiles';
import { jpegsWithin, shrunkCopy, sizeOfPicture } from '#uploads/pictures';
import { PhotosRepository, type PhotoFile } from './photos.repository';

/** Enough to zoom in on a wound. */
const LONGEST_SIDE = 1600;

export const PHOTO: FileKind = {
  folder: 'photos',
  limitMegabytes: PHOTO_LIMIT_MEGABYTES,
  ...jpegsWithin(LONGEST_SIDE),
};

/**
 * Every file is named in the database for as long as it is on disk: by its photo, or else as loose.
 * So neither a crash nor an interrupted purge leaves one behind.
 */
@Injectable()
export class PhotoFilesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly files: MediaFiles,
    private readonly logger: Logger,
    private readonly photos: PhotosRepository
  ) {}

  /** The file is removed again unless `attach` gives it to a photo. */
  async receive(
    upload: IncomingMessage,
    attach: (file: PhotoFile) => Promise<void>
  ): Promise<void> {
    const name = randomUUID();
    const fileName = `${name}.jpg`;
    const givenUpAt = new Date(this.clock.now().getTime() + LONGEST_UPLOAD_MS);
    await this.photos.addLoose(this.database, fileName, givenUpAt);
    try {
      await this.files.store(upload, PHOTO, name);
      await attach({ fileName, ...(await sizeOfPicture(this.files.pathOf(PHOTO, fileName))) });
    } finally {
      if (await this.photos.isLoose(this.database, fileName)) await this.remove(fileName);
    }
  }

  /** Null if the file has gone from the disk, so that the rest of a record can still be exported. */
  async readForExport(fileName: string, longestSide?: number): Promise<Buffer | null> {
    const path = this.files.pathOf(PHOTO, fileName);
    try {
      return await (longestSide ? shrunkCopy(path, longestSide) : readFile(path));
    } catch (error) {
      this.logger.error('A photo was left out of an export', error, { fileName });
      return null;
    }
  }

  /** Once the transaction has committed, `removeLoose` removes the files. */
  loosenAllOf(tx: Queryable, patientId: string): Promise<void> {
    return this.photos.loosenAllOf(tx, patientId, this.clock.now());
  }

  async removeLoose(): Promise<void> {
    for (const fileName of await this.photos.dueForRemoval(this.database, this.clock.now())) {
      await this.remove(fileName);
    }
  }

  /** One that fails stays loose, and is tried again by the next `removeLoose`. */
  private async remove(fileName: string): Promise<void> {
    try {
      await this.files.remove(PHOTO, fileName);
      await this.photos.deleteLoose(this.database, fileName);
    } catch (error) {
      this.logger.error('A photo’s file could not be removed', error, { fileName });
    }
  }
}
