import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { mkdir, open, unlink, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { Config } from '#config/config';
import { Database } from '#database/database';
import { PhotoFilesService } from '#features/updates/photos/photoFiles.service';
import { Clock } from '#services/clock';
import type { Episode } from '../episodes.repository';
import { BUNDLE_END, bundleStart, furtherEntries, resourcesOf } from './bundle';
import { binaryOf } from './communication';
import { EntriesRepository, type ArrivedPhoto } from './entries.repository';

/**
 * The bundle goes from one snapshot to a file, a page at a time, and is sent from there. So a long
 * record takes no more memory than a short one, and a slow phone holds no database connection.
 */
@Injectable()
export class BundleService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly entries: EntriesRepository,
    private readonly photoFiles: PhotoFilesService
  ) {}

  async write(episode: Episode): Promise<Readable> {
    const file = await openNamelessFile(this.config.mediaDir);
    try {
      const photos = await this.writeRecord(file, episode);
      const json = Readable.from(this.withPhotos(file, photos), { objectMode: false });
      return json.once('close', () => void file.close());
    } catch (error) {
      await file.close();
      throw error;
    }
  }

  /** Returns the photos that the record names. */
  private writeRecord(file: FileHandle, episode: Episode): Promise<ArrivedPhoto[]> {
    const { publicUrl } = this.config;
    return this.database.snapshot(async (tx) => {
      await file.appendFile(bundleStart(episode, publicUrl, this.clock.now()));
      for await (const page of resourcesOf(tx, episode, this.entries)) {
        await file.appendFile(furtherEntries(page, publicUrl));
      }
      return this.entries.photos(tx, episode);
    });
  }

  private async *withPhotos(
    file: FileHandle,
    photos: ArrivedPhoto[]
  ): AsyncGenerator<string | Buffer> {
    yield* file.createReadStream({ start: 0 });
    for (const photo of photos) {
      const jpeg = await this.photoFiles.readForExport(photo.fileName);
      yield furtherEntries([binaryOf(photo, jpeg)], this.config.publicUrl);
    }
    yield BUNDLE_END;
  }
}

/** It has no name on the disk, so nothing is left of it once it is closed or the process ends. */
async function openNamelessFile(folder: string): Promise<FileHandle> {
  await mkdir(folder, { recursive: true });
  const path = join(folder, randomUUID());
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);
  return file;
}
