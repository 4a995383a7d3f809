import { Injectable } from '@nestjs/common';
import { SetupProblem } from '#config/setupProblem';
import { Refusal } from '#errors/refusal';
import type { Account } from '#features/accounts/signIn/accountLookup.repository';
import { AccountLookupService } from '#features/accounts/signIn/accountLookup.service';
import { DeletionService } from './deletion.service';

/** For the `request-deletion` command, with which the operator acts for someone who has no app. */
@Injectable()
export class RelayedRequestsService {
  constructor(
    private readonly accounts: AccountLookupService,
    private readonly deletions: DeletionService
  ) {}

  async request(address: string, providerName: string): Promise<void> {
    const { id, role, provider } = await this.accountAt(address, providerName);
    try {
      await this.deletions.request({ id, role, providerId: provider.id });
    } catch (error) {
      throw error instanceof Refusal ? new SetupProblem(error.reason.en) : error;
    }
  }

  /** One address may have an account at each of several providers, whose names need not differ. */
  private async accountAt(address: string, providerName: string): Promise<Account> {
    const { accounts } = await this.accounts.match(address);
    if (accounts.length === 0) throw new SetupProblem('No open account has that address.');

    const [account, namesake] = accounts.filter(({ provider }) => provider.name === providerName);
    if (account && !namesake) return account;
    const names = accounts.map(({ provider }) => `"${provider.name}"`).join(', ');
    throw new SetupProblem(
      `--provider must name exactly one of that address’s providers: ${names}.`
    );
  }
}
