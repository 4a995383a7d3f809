import { Injectable } from '@nestjs/common';
import { Database } from '#database/database';
import { Refusal } from '#errors/refusal';
import { UsersRepository } from '#features/people/users/users.repository';
import type { Account } from './accountLookup.repository';
import type { CodePurpose } from './codes.jobs';
import { CodesService } from './codes.service';
import { birthDateNeeded, birthDateWrong } from './signIn.reasons';

/**
 * Staff may mistype an address, and a stranger then gets its codes. So the first code that is sent
 * to an address needs the date of birth too, as an invite does.
 */
@Injectable()
export class OwnershipService {
  constructor(
    private readonly database: Database,
    private readonly codes: CodesService,
    private readonly users: UsersRepository
  ) {}

  async requireOwner(
    account: Account,
    purpose: CodePurpose,
    { code, dateOfBirth }: { code: string; dateOfBirth?: string }
  ): Promise<void> {
    if (account.isAddressProven) return;
    if (dateOfBirth === undefined) throw new Refusal(birthDateNeeded);
    if (dateOfBirth !== account.dateOfBirth) {
      await this.codes.spend(this.database, account, purpose, code);
      throw new Refusal(birthDateWrong);
    }
    await this.users.markAddressProven(this.database, account.id, account.address);
  }
}
