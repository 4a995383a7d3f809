import type { Page } from '@mendalong/shared/contracts/paging';
import type { DatedPhoto } from '@mendalong/shared/contracts/photos';
import { Injectable } from '@nestjs/common';
import type { IncomingMessage } from 'node:http';
import type { SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { LiveService } from '#features/notifications/live/live.service';
import { SpacesService } from '#features/spaces/spaces.service';
import { RateLimitsService } from '#rateLimits/rateLimits.service';
import { Clock } from '#services/clock';
import { RepliesRepository } from '../replies.repository';
import { StaffPushesService } from '../staffPushes/staffPushes.service';
import { tooManyPhotos } from '../updates.reasons';
import { PhotoFilesService } from './photoFiles.service';
import {
  PhotosRepository,
  type PhotoFile,
  type PhotoKey,
  type StoredPhoto,
} from './photos.repository';

@Injectable()
export class PhotosService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly files: PhotoFilesService,
    private readonly live: LiveService,
    private readonly photos: PhotosRepository,
    private readonly rateLimits: RateLimitsService,
    private readonly replies: RepliesRepository,
    private readonly spaces: SpacesService,
    private readonly staffPushes: StaffPushesService
  ) {}

  /** The patient is locked only once the file is ready, so a slow photo holds back no other entry. */
  async receive(user: SignedInUser, key: PhotoKey, upload: IncomingMessage): Promise<void> {
    await this.spaces.requireAccess(user, key.enrolmentId);
    const { fileName } = await this.requireOwn(this.database, user, key);
    if (fileName) return;
    await this.files.receive(upload, (file) => this.attach(user, key, file));
  }

  list(staff: SignedInUser, enrolmentId: string, offset: number): Promise<Page<DatedPhoto>> {
    return this.spaces.readPhotos(staff, enrolmentId, () =>
      this.photos.page(this.database, enrolmentId, offset)
    );
  }

  /** A carer sees only the photos that they sent. */
  fileNameFor(user: SignedInUser, key: PhotoKey): Promise<string> {
    return this.spaces.readPhotos(user, key.enrolmentId, async (space) => {
      const photo = await this.photos.find(this.database, key);
      const maySee = space.role !== 'carer' || photo?.authorId === user.id;
      if (!photo?.fileName || !maySee) throw new Refusal(notFound);
      return photo.fileName;
    });
  }

  private attach(user: SignedInUser, key: PhotoKey, file: PhotoFile): Promise<void> {
    const { enrolmentId } = key;
    return this.spaces.change(user, enrolmentId, 'sentPhoto', async (tx, space) => {
      const photo = await this.requireOwn(tx, user, key);
      // A repeat of this upload finished first.
      if (photo.fileName) return;
      if (await this.rateLimits.count(tx, 'photosByUser', user.id)) {
        throw new Refusal(tooManyPhotos);
      }

      await this.photos.attach(tx, key, file, this.clock.now());
      if (await this.replies.reopen(tx, enrolmentId, photo.replyId)) {
        await this.staffPushes.announce(tx, {
          enrolmentId,
          updateId: photo.updateId,
          about: 'photo',
        });
      }
      await this.live.refreshStaff(tx, space.providerId);
      await this.live.refreshMembers(tx, [enrolmentId]);
    });
  }

  private async requireOwn(db: Queryable, user: SignedInUser, key: PhotoKey): Promise<StoredPhoto> {
    const photo = await this.photos.find(db, key);
    if (photo?.authorId !== user.id) throw new Refusal(notFound);
    return photo;
  }
}
