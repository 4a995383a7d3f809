import type { LibraryItem } from '@mendalong/shared/contracts/library';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { SpacesService } from '#features/spaces/spaces.service';
import { LibraryRepository } from './library.repository';

@Injectable()
export class LibraryService {
  constructor(
    private readonly database: Database,
    private readonly library: LibraryRepository,
    private readonly spaces: SpacesService
  ) {}

  async list(user: SignedInUser, enrolmentId: string | undefined): Promise<LibraryItem[]> {
    const space = await this.spaces.read(user, enrolmentId, 'education');
    const items = await this.library.list(this.database, space, user.id);
    if (space.role === 'patient') return items;
    return items.map((item) => ({ ...item, questions: [] }));
  }
}
