import { DAY_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { setTimeout } from 'node:timers/promises';
import { hashSecret } from '../../access/secrets';
import { Database } from '../../database/database';
import { Refusal, type Reason } from '../../errors/refusal';
import { Clock } from '../../services/clock';
import { RateLimitsService } from '../rateLimits/rateLimits.service';
import type { Account } from './accounts.repository';
import { AccountsService } from './accounts.service';
import { AttemptsService } from './attempts.service';
import { FamiliarNetworksRepository } from './familiarNetworks.repository';
import { accountLocked } from './signIn.reasons';

const FAMILIAR_FOR_MS = 30 * DAY_MS;

// Longer than a password check, so that timing does not show whether one was made.
const REFUSAL_DELAY_MS = 250;

export interface Attempt {
  network: string;
  /** The accounts against which the password or code may be tried. */
  accounts: Account[];
  /** Set while the network is past its limit. It is then the answer to any failure. */
  networkRefusal?: Promise<Reason>;
}

/** Counts each sign-in, by password or by code, against its network and against its accounts. */
@Injectable()
export class GateService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accounts: AccountsService,
    private readonly attempts: AttemptsService,
    private readonly limits: RateLimitsService,
    private readonly networks: FamiliarNetworksRepository
  ) {}

  /** Counts the attempt as a failure first, so that guesses sent at once cannot outrun a limit. */
  async begin(identifier: string, network: string): Promise<Attempt> {
    const { spelling = identifier, accounts } = await this.accounts.match(identifier);
    const pastLimit = await this.limits.count(this.database, 'failedSignInsByNetwork', network);
    if (pastLimit) {
      // One visitor guessing on a hospital's Wi-Fi must not keep its nurses from their alerts.
      const networkRefusal = setTimeout(REFUSAL_DELAY_MS, pastLimit);
      const regulars = await this.familiarWith(network, accounts);
      return { network, accounts: await this.unlockedAmong(regulars), networkRefusal };
    }

    const unlocked = await this.unlockedAmong(accounts);
    const mayTry = accounts.length > 0 ? unlocked.length > 0 : await this.attempts.take(spelling);
    if (!mayTry) throw new Refusal(accountLocked);
    return { network, accounts: unlocked };
  }

  /** Refuses with `failure` if no account was proven, and otherwise takes the counts back. */
  async finish(attempt: Attempt, proven: Account[], failure: Reason): Promise<void> {
    const { network, accounts, networkRefusal } = attempt;
    if (proven.length === 0) throw new Refusal((await networkRefusal) ?? failure);

    await this.attempts.settle(accounts, proven);
    await this.limits.giveBack(this.database, 'failedSignInsByNetwork', network);
    const userIds = proven.map((account) => account.id);
    await this.networks.remember(this.database, userIds, hashSecret(network), this.clock.now());
  }

  forgetOldNetworks(): Promise<void> {
    return this.networks.deleteBefore(this.database, this.clock.ago(FAMILIAR_FOR_MS));
  }

  private async familiarWith(network: string, accounts: Account[]): Promise<Account[]> {
    const userIds = accounts.map((account) => account.id);
    const familiarIds = await this.networks.usersAmong(this.database, userIds, hashSecret(network));
    return accounts.filter((account) => familiarIds.includes(account.id));
  }

  private async unlockedAmong(accounts: Account[]): Promise<Account[]> {
    const unlocked: Account[] = [];
    for (const account of accounts) {
      if (await this.attempts.take(account.id)) unlocked.push(account);
    }
    return unlocked;
  }
}
