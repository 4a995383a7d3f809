import type { PathwaySummary } from '@mendalong/shared/contracts/pathways';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { PathwaysRepository } from './pathways.repository';

@Injectable()
export class PathwaysService {
  constructor(
    private readonly database: Database,
    private readonly pathways: PathwaysRepository
  ) {}

  listPublished(staff: SignedInUser): Promise<PathwaySummary[]> {
    return this.pathways.listPublished(this.database, staff);
  }
}
