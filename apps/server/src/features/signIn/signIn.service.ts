import type { LoginReply, LoginRequest } from '@mendalong/shared/contracts/auth';
import { normalisePhone } from '@mendalong/shared/rules/phoneNumbers';
import { Injectable } from '@nestjs/common';
import { SessionsService } from '../../access/sessions.service';
import { Database } from '../../database/database';
import { Refusal } from '../../errors/refusal';
import { ProfileService } from '../profile/profile.service';
import { ProvidersRepository } from '../providers/providers.repository';
import { imitatePasswordCheck, isPasswordRight } from '../users/passwords';
import { AccountsRepository, type Account } from './accounts.repository';
import { AttemptsService } from './attempts.service';
import { accountLocked, wrongCredentials } from './signIn.reasons';

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly accounts: AccountsRepository,
    private readonly attempts: AttemptsService,
    private readonly profiles: ProfileService,
    private readonly providers: ProvidersRepository,
    private readonly sessions: SessionsService
  ) {}

  async withPassword({ identifier, password, providerId }: LoginRequest): Promise<LoginReply> {
    const accounts = await this.accountsToTry(identifier, providerId);
    if (accounts.length === 0) await imitatePasswordCheck(password);

    const proven: Account[] = [];
    for (const account of accounts) {
      if (await isPasswordRight(account.passwordHash, password)) proven.push(account);
    }
    if (proven.length === 0) throw new Refusal(wrongCredentials);

    await this.attempts.settle(accounts, proven);
    return this.admit(proven);
  }

  /** Counts an attempt against each account first, so that guesses sent at once cannot outrun the lock. */
  private async accountsToTry(identifier: string, providerId?: string): Promise<Account[]> {
    const addresses = await this.storedSpellings(identifier);
    const accounts = await this.accounts.findActive(this.database, addresses, providerId);
    if (accounts.length === 0) {
      if (await this.attempts.take(addresses[0] ?? identifier)) return [];
      throw new Refusal(accountLocked);
    }

    const unlocked: Account[] = [];
    for (const account of accounts) {
      if (await this.attempts.take(account.id)) unlocked.push(account);
    }
    if (unlocked.length === 0) throw new Refusal(accountLocked);
    return unlocked;
  }

  /** The provider is not known yet, so a national number is read by every provider's country. */
  private async storedSpellings(identifier: string): Promise<string[]> {
    if (identifier.includes('@')) return [identifier.toLowerCase()];
    const countries = await this.providers.countriesInUse(this.database);
    return countries.flatMap((country) => normalisePhone(identifier, country) ?? []).sort();
  }

  private async admit(proven: Account[]): Promise<LoginReply> {
    const [account] = proven;
    if (!account || proven.length > 1) {
      return { outcome: 'choose_provider', providers: proven.map(({ provider }) => provider) };
    }
    return this.profiles.welcome(await this.sessions.start(this.database, account));
  }
}
