import type { Progress } from '@mendalong/shared/contracts/progress';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { SpacesService } from '#features/spaces/spaces.service';
import { ProgressRepository } from './progress.repository';

@Injectable()
export class ProgressService {
  constructor(
    private readonly database: Database,
    private readonly progress: ProgressRepository,
    private readonly spaces: SpacesService
  ) {}

  async of(user: SignedInUser, enrolmentId?: string): Promise<Progress> {
    const space = await this.spaces.read(user, enrolmentId, 'progress');
    return this.progress.of(this.database, space);
  }
}
