import { VIDEO_LIMIT_MEGABYTES, type UploadedVideo } from '@mendalong/shared/contracts/uploads';
import { DAY_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import type { IncomingMessage } from 'node:http';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { Clock } from '#services/clock';
import { MediaFiles, type FileKind } from './mediaFiles';
import { UploadedVideosRepository } from './uploadedVideos.repository';
import { notAVideo } from './uploads.reasons';

const VIDEO: FileKind = {
  folder: 'videos',
  limitMegabytes: VIDEO_LIMIT_MEGABYTES,
  // The containers that both phones record and play. An iPhone's player has no WebM.
  extensions: ['mp4', 'm4v', 'mov'],
  wrongType: notAVideo,
};

@Injectable()
export class UploadedVideosService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly files: MediaFiles,
    private readonly videos: UploadedVideosRepository
  ) {}

  receive(admin: SignedInUser, upload: IncomingMessage): Promise<UploadedVideo> {
    return this.files.receive(upload, VIDEO, (file) =>
      this.videos.insert(this.database, admin.providerId, file, this.clock.now())
    );
  }

  /** A video is uploaded before its form is saved, so it is given a day to come into use. */
  async removeUnused(): Promise<void> {
    for (const fileName of await this.videos.deleteUnused(this.database, this.clock.ago(DAY_MS))) {
      await this.files.remove(VIDEO, fileName);
    }
    await this.files.removeAbandoned();
  }
}
