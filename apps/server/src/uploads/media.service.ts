import {
  PICTURE_LIMIT_MEGABYTES,
  VIDEO_LIMIT_MEGABYTES,
  type UploadedPicture,
  type UploadedVideo,
} from '@mendalong/shared/contracts/uploads';
import { DAY_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import type { IncomingMessage } from 'node:http';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { Clock } from '#services/clock';
import { MediaRepository } from './media.repository';
import { MediaFiles, type FileKind } from './mediaFiles';
import { jpegsWithin, sizeOfPicture } from './pictures';
import { notAVideo } from './uploads.reasons';
import { lengthOfVideo } from './videoLength';

const VIDEO: FileKind = {
  folder: 'videos',
  limitMegabytes: VIDEO_LIMIT_MEGABYTES,
  // The containers that both phones record and play. An iPhone's player has no WebM.
  extensions: ['mp4', 'm4v', 'mov'],
  wrongType: () => notAVideo,
};

/** Sharp across a phone's screen, and about 200 kB for a photograph. */
const LONGEST_SIDE = 1280;

const PICTURE: FileKind = {
  folder: 'pictures',
  limitMegabytes: PICTURE_LIMIT_MEGABYTES,
  ...jpegsWithin(LONGEST_SIDE),
};

/** The videos and pictures that a provider uploads for its pathways. */
@Injectable()
export class MediaService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly files: MediaFiles,
    private readonly media: MediaRepository
  ) {}

  receiveVideo(admin: SignedInUser, upload: IncomingMessage): Promise<UploadedVideo> {
    return this.files.receive(upload, VIDEO, async (file) => {
      const seconds = await lengthOfVideo(this.files.pathOf(VIDEO, file.fileName));
      const video = { ...file, seconds };
      return this.media.insertVideo(this.database, admin.providerId, video, this.clock.now());
    });
  }

  async measureVideo(mediaId: string): Promise<void> {
    const fileName = await this.media.fileNameOf(this.database, mediaId);
    if (!fileName) return;
    const seconds = await lengthOfVideo(this.files.pathOf(VIDEO, fileName));
    await this.media.setLength(this.database, mediaId, seconds);
  }

  receivePicture(admin: SignedInUser, upload: IncomingMessage): Promise<UploadedPicture> {
    return this.files.receive(upload, PICTURE, async (file) => {
      const size = await sizeOfPicture(this.files.pathOf(PICTURE, file.fileName));
      const picture = { ...file, ...size };
      return this.media.insertPicture(this.database, admin.providerId, picture, this.clock.now());
    });
  }

  /** A file is uploaded before its form is saved, so it is given a day to come into use. */
  async removeUnused(): Promise<void> {
    const unused = await this.media.deleteUnused(this.database, this.clock.ago(DAY_MS));
    for (const { kind, fileName } of unused) {
      await this.files.remove(kind === 'video' ? VIDEO : PICTURE, fileName);
    }
    await this.files.removeAbandoned();
  }
}
