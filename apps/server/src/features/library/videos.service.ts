import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { Clock } from '#services/clock';
import { VideosRepository } from './videos.repository';

@Injectable()
export class VideosService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly videos: VideosRepository
  ) {}

  /** A video that is not released yet gets the same answer as one that does not exist. */
  async requireMayWatch(user: SignedInUser, fileName: string): Promise<void> {
    const mayWatch = await this.videos.mayWatch(this.database, user, fileName, this.clock.now());
    if (!mayWatch) throw new Refusal(notFound);
  }
}
