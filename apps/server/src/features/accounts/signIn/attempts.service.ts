import { DAY_MS, MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { hashSecret } from '#access/secrets';
import { Database } from '#database/database';
import { Clock } from '#services/clock';
import type { Account } from './accountLookup.repository';
import { AttemptsRepository } from './attempts.repository';

const ATTEMPTS_BEFORE_LOCK = 5;
const LOCK_MS = 15 * MINUTE_MS;

/** The lock: five failures in a row stop new sign-ins for 15 minutes. */
@Injectable()
export class AttemptsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly attempts: AttemptsRepository
  ) {}

  /**
   * The key is an account's id, or an address with no account. Returns how many tries it has left,
   * this one included, so 0 while it is locked.
   */
  take(key: string): Promise<number> {
    return this.attempts.take(this.database, hashSecret(key), {
      limit: ATTEMPTS_BEFORE_LOCK,
      now: this.clock.now(),
      locksLapseBefore: this.clock.ago(LOCK_MS),
    });
  }

  /** Clears the proven accounts' failures. Accounts at other providers get their try back. */
  async settle(tried: Account[], proven: Account[]): Promise<void> {
    for (const account of tried) {
      if (proven.includes(account)) await this.clear(account.id);
      else await this.attempts.giveBack(this.database, hashSecret(account.id));
    }
  }

  clear(accountId: string): Promise<void> {
    return this.attempts.clear(this.database, hashSecret(accountId));
  }

  forgetOld(): Promise<void> {
    return this.attempts.deleteBefore(this.database, this.clock.ago(DAY_MS));
  }
}
