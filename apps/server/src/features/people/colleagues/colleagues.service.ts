import type { Colleague } from '@mendalong/shared/contracts/colleagues';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { ColleaguesRepository } from './colleagues.repository';

@Injectable()
export class ColleaguesService {
  constructor(
    private readonly database: Database,
    private readonly colleagues: ColleaguesRepository
  ) {}

  /** Includes whoever asks. */
  list(staff: SignedInUser): Promise<Colleague[]> {
    return this.colleagues.list(this.database, staff.providerId);
  }
}
