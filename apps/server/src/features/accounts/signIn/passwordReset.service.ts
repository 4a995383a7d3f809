import type { LoginReply } from '@mendalong/shared/contracts/auth';
import type { ResetPasswordRequest } from '@mendalong/shared/contracts/codes';
import { Injectable } from '@nestjs/common';
import { SessionsService } from '#access/sessions.service';
import { Database } from '#database/database';
import { Refusal } from '#errors/refusal';
import { NoticesService } from '#features/notifications/notices/notices.service';
import { PasswordsService } from '#features/people/users/passwords.service';
import { UsersRepository } from '#features/people/users/users.repository';
import { RateLimitsService } from '#rateLimits/rateLimits.service';
import { proofTurns } from '#turns/queues';
import { ProfileService } from '../profile/profile.service';
import type { Account } from './accountLookup.repository';
import { AccountLookupService } from './accountLookup.service';
import { AttemptsService } from './attempts.service';
import { CodesService } from './codes.service';
import { askWhichProvider, chosenAccount } from './providerChoice';
import { wrongCode } from './signIn.reasons';

/**
 * People usually get here by locking themselves out, so a reset works during a lock and lifts it.
 * That is safe because its code, unlike a sign-in code, is too long to guess.
 */
@Injectable()
export class PasswordResetService {
  constructor(
    private readonly database: Database,
    private readonly accounts: AccountLookupService,
    private readonly attempts: AttemptsService,
    private readonly codes: CodesService,
    private readonly limits: RateLimitsService,
    private readonly notices: NoticesService,
    private readonly profiles: ProfileService,
    private readonly passwords: PasswordsService,
    private readonly sessions: SessionsService,
    private readonly users: UsersRepository
  ) {}

  async reset(request: ResetPasswordRequest, network: string): Promise<LoginReply> {
    const { code, password, providerId } = request;
    const proven = await proofTurns.take(() => this.prove(request, network), { key: network });

    const account = chosenAccount(proven, providerId);
    if (!account) return askWhichProvider(proven);
    await this.codes.requireOwner(account, 'password_reset', request);
    const passwordHash = await this.passwords.hashNew(password);
    const token = await this.database.transaction(async (tx) => {
      await this.codes.spend(tx, account, 'password_reset', code);
      await this.users.setPassword(tx, account.id, passwordHash);
      await this.sessions.endAll(tx, account.id);
      await this.notices.queue(tx, account.id, 'passwordChanged');
      return this.sessions.start(tx, account);
    });
    await this.attempts.clear(account.id);
    return this.profiles.signedInReply(token, request.language);
  }

  private async prove(
    { identifier, code }: ResetPasswordRequest,
    network: string
  ): Promise<Account[]> {
    await this.limits.countOrRefuse(this.database, 'guessedCodesByNetwork', network);
    const { accounts } = await this.accounts.match(identifier);
    const proven = await this.codes.provenAmong(accounts, 'password_reset', code);
    if (proven.length === 0) throw new Refusal(wrongCode);
    await this.limits.giveBack(this.database, 'guessedCodesByNetwork', network);
    return proven;
  }
}
