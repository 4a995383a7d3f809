import type { LibraryItem } from '@mendalong/shared/contracts/library';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';
import { LibraryRepository } from './library.repository';

@Injectable()
export class LibraryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly library: LibraryRepository,
    private readonly spaces: SpacesService
  ) {}

  async list(user: SignedInUser, enrolmentId: string | undefined): Promise<LibraryItem[]> {
    const space = await this.spaces.read(user, enrolmentId, 'education');
    const items = await this.library.list(this.database, space, user.id);
    if (space.role === 'patient') return items;
    return items.map((item) => ({ ...item, questions: [] }));
  }

  /** A file that is not released yet gets the same answer as one that does not exist. */
  async requireMaySee(user: SignedInUser, fileName: string): Promise<void> {
    const maySee = await this.library.maySee(this.database, user, fileName, this.clock.now());
    if (!maySee) throw new Refusal(notFound);
  }
}
