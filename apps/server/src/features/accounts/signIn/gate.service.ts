import { DAY_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { setTimeout } from 'node:timers/promises';
import { hashSecret } from '#access/secrets';
import { Database } from '#database/database';
import { Refusal, type Reason } from '#errors/refusal';
import { RateLimitsService } from '#rateLimits/rateLimits.service';
import { Clock } from '#services/clock';
import { proofTurns } from '#turns/queues';
import type { Caller } from '#turns/turns';
import type { Account } from './accountLookup.repository';
import { AccountLookupService } from './accountLookup.service';
import { AttemptsService } from './attempts.service';
import { FamiliarNetworksRepository } from './familiarNetworks.repository';
import { accountLocked, lastTryFailed } from './signIn.reasons';

const FAMILIAR_FOR_MS = 30 * DAY_MS;

// Longer than a password check, so that timing does not show whether one was made.
const REFUSAL_DELAY_MS = 250;

interface Tries {
  /** The accounts against which the password or code may be tried. */
  accounts: Account[];
  /** How many tries remain before all of them are locked, counting this one. */
  triesLeft: number;
}

export interface Attempt extends Tries {
  network: string;
  /** Set while the network is past its limit. It is then the answer to any failure. */
  networkRefusal?: Promise<Reason>;
}

/** Counts each sign-in, by password or by code, against its network and against its accounts. */
@Injectable()
export class GateService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accounts: AccountLookupService,
    private readonly attempts: AttemptsService,
    private readonly limits: RateLimitsService,
    private readonly networks: FamiliarNetworksRepository
  ) {}

  /** Returns the accounts that `check` proves, and refuses with `failure` if it proves none. */
  async prove(
    identifier: string,
    caller: Caller,
    failure: Reason,
    check: (attempt: Attempt) => Promise<Account[]>
  ): Promise<Account[]> {
    const network = caller.key;
    const { attempt, proven } = await proofTurns.take(async () => {
      const attempt = await this.begin(identifier, network);
      const proven = await check(attempt);
      if (proven.length > 0) await this.takeCountsBack(attempt, proven);
      return { attempt, proven };
    }, caller);
    if (proven.length > 0) return proven;

    // This wait comes after the turn, so that it holds up nobody else on the network.
    if (attempt.networkRefusal) throw new Refusal(await attempt.networkRefusal);
    throw new Refusal(attempt.triesLeft === 1 ? lastTryFailed : failure);
  }

  forgetOldNetworks(): Promise<void> {
    return this.networks.deleteBefore(this.database, this.clock.ago(FAMILIAR_FOR_MS));
  }

  /** Counts the attempt as a failure first, so that guesses sent at once cannot outrun a limit. */
  private async begin(identifier: string, network: string): Promise<Attempt> {
    const { spelling = identifier, accounts } = await this.accounts.match(identifier);
    const pastLimit = await this.limits.count(this.database, 'failedSignInsByNetwork', network);
    if (pastLimit) {
      // Accounts that have signed in from this network before may still try. Otherwise one visitor
      // guessing on a hospital's Wi-Fi would lock its nurses out.
      const networkRefusal = setTimeout(REFUSAL_DELAY_MS, pastLimit);
      const regulars = await this.familiarWith(network, accounts);
      return { ...(await this.countAgainst(regulars)), network, networkRefusal };
    }

    const tries =
      accounts.length > 0
        ? await this.countAgainst(accounts)
        : { accounts, triesLeft: await this.attempts.take(spelling) };
    if (tries.triesLeft === 0) throw new Refusal(accountLocked);
    return { ...tries, network };
  }

  private async takeCountsBack({ network, accounts }: Attempt, proven: Account[]): Promise<void> {
    await this.attempts.settle(accounts, proven);
    await this.limits.giveBack(this.database, 'failedSignInsByNetwork', network);
    const userIds = proven.map((account) => account.id);
    await this.networks.remember(this.database, userIds, hashSecret(network), this.clock.now());
  }

  private async familiarWith(network: string, accounts: Account[]): Promise<Account[]> {
    const userIds = accounts.map((account) => account.id);
    const familiarIds = await this.networks.usersAmong(this.database, userIds, hashSecret(network));
    return accounts.filter((account) => familiarIds.includes(account.id));
  }

  private async countAgainst(accounts: Account[]): Promise<Tries> {
    const unlocked: Account[] = [];
    let mostTriesLeft = 0;
    for (const account of accounts) {
      const triesLeft = await this.attempts.take(account.id);
      if (triesLeft > 0) unlocked.push(account);
      mostTriesLeft = Math.max(mostTriesLeft, triesLeft);
    }
    return { accounts: unlocked, triesLeft: mostTriesLeft };
  }
}
