import type { LoginReply, LoginRequest } from '@mendalong/shared/contracts/auth';
import type { VerifyCodeRequest } from '@mendalong/shared/contracts/codes';
import { Injectable } from '@nestjs/common';
import { SessionsService } from '#access/sessions.service';
import { Database } from '#database/database';
import { Refusal } from '#errors/refusal';
import { PasswordsService } from '#features/people/users/passwords.service';
import type { Caller } from '#turns/turns';
import { ProfileService } from '../profile/profile.service';
import { AccountLookupRepository, type Account } from './accountLookup.repository';
import { CodesService } from './codes.service';
import { GateService, type Attempt } from './gate.service';
import { askWhichProvider, chosenAccount } from './providerChoice';
import { wrongCode, wrongCredentials } from './signIn.reasons';

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly accounts: AccountLookupRepository,
    private readonly codes: CodesService,
    private readonly gate: GateService,
    private readonly profiles: ProfileService,
    private readonly passwords: PasswordsService,
    private readonly sessions: SessionsService
  ) {}

  async withPassword(request: LoginRequest, caller: Caller): Promise<LoginReply> {
    const { identifier, password, providerId } = request;
    const proven = await this.gate.prove(identifier, caller, wrongCredentials, (attempt) =>
      this.provenByPassword(attempt, password)
    );

    const account = chosenAccount(proven, providerId);
    if (!account) return askWhichProvider(proven);
    const token = await this.database.transaction(async (tx) => {
      // A reset may have changed the password since it was checked above. Then no session may start.
      if (!(await this.accounts.holdPassword(tx, account))) throw new Refusal(wrongCredentials);
      return this.sessions.start(tx, account);
    });
    return this.profiles.signedInReply(token, request.language);
  }

  async withCode(request: VerifyCodeRequest, caller: Caller): Promise<LoginReply> {
    const { phone, code, providerId } = request;
    const proven = await this.gate.prove(phone, caller, wrongCode, ({ accounts }) =>
      this.codes.provenAmong(accounts, 'sign_in', code)
    );

    const account = chosenAccount(proven, providerId);
    if (!account) return askWhichProvider(proven);
    await this.codes.requireOwner(account, 'sign_in', request);
    const token = await this.database.transaction(async (tx) => {
      await this.codes.spend(tx, account, 'sign_in', code);
      return this.sessions.start(tx, account);
    });
    return this.profiles.signedInReply(token, request.language);
  }

  private async provenByPassword(
    { accounts, networkRefusal }: Attempt,
    password: string
  ): Promise<Account[]> {
    if (accounts.length === 0 && !networkRefusal) await this.passwords.imitateCheck(password);
    const proven: Account[] = [];
    for (const candidate of accounts) {
      if (await this.passwords.isRight(candidate.passwordHash, password)) proven.push(candidate);
    }
    return proven;
  }
}
