import { Injectable } from '@nestjs/common';
import { SetupProblem } from '#config/setupProblem';
import { Database } from '#database/database';
import { Refusal } from '#errors/refusal';
import { AccountLookupService } from '#features/accounts/signIn/accountLookup.service';
import { DeletionRepository, type Leaver } from './deletion.repository';
import { DeletionService } from './deletion.service';

/** For the `request-deletion` command, with which the operator acts for someone who has no app. */
@Injectable()
export class RelayedRequestsService {
  constructor(
    private readonly database: Database,
    private readonly accounts: AccountLookupService,
    private readonly deletions: DeletionService,
    private readonly requests: DeletionRepository
  ) {}

  async request(address: string, providerName: string): Promise<void> {
    const leaver = await this.leaverAt(address, providerName);
    const operator = { id: null, providerId: leaver.providerId };
    try {
      await this.deletions.request(operator, leaver);
    } catch (error) {
      throw error instanceof Refusal ? new SetupProblem(error.reason.en) : error;
    }
  }

  /** One address may have an account at each of several providers, whose names need not differ. */
  private async leaverAt(address: string, providerName: string): Promise<Leaver> {
    const spellings = await this.accounts.storedSpellings(address);
    const leavers = await this.requests.leaversAt(this.database, spellings);
    if (leavers.length === 0) {
      throw new SetupProblem('No account has that address, or its deletion is already under way.');
    }

    const [leaver, namesake] = leavers.filter((each) => each.providerName === providerName);
    if (leaver && !namesake) return leaver;
    const names = leavers.map((each) => `"${each.providerName}"`).join(', ');
    throw new SetupProblem(
      `--provider must name exactly one of that address’s providers: ${names}.`
    );
  }
}
