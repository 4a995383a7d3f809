import type { LoginReply, LoginRequest } from '@mendalong/shared/contracts/auth';
import type { VerifyCodeRequest } from '@mendalong/shared/contracts/codes';
import { Injectable } from '@nestjs/common';
import { SessionsService } from '#access/sessions.service';
import { Database } from '#database/database';
import { Refusal } from '#errors/refusal';
import { PasswordsService } from '#features/people/users/passwords.service';
import { ProfileService } from '../profile/profile.service';
import { AccountLookupRepository, type Account } from './accountLookup.repository';
import { CodesService } from './codes.service';
import { GateService } from './gate.service';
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

  async withPassword(request: LoginRequest, network: string): Promise<LoginReply> {
    const { identifier, password, providerId } = request;
    const attempt = await this.gate.begin(identifier, network);
    if (attempt.accounts.length === 0 && !attempt.networkRefusal) {
      await this.passwords.imitateCheck(password);
    }

    const proven: Account[] = [];
    for (const candidate of attempt.accounts) {
      if (await this.passwords.isRight(candidate.passwordHash, password)) proven.push(candidate);
    }
    await this.gate.finish(attempt, proven, wrongCredentials);

    const account = chosenAccount(proven, providerId);
    if (!account) return askWhichProvider(proven);
    const token = await this.database.transaction(async (tx) => {
      // A reset may have changed the password since it was checked above. Then no session may start.
      if (!(await this.accounts.holdPassword(tx, account))) throw new Refusal(wrongCredentials);
      return this.sessions.start(tx, account);
    });
    return this.profiles.signedInReply(token, request.language);
  }

  async withCode(request: VerifyCodeRequest, network: string): Promise<LoginReply> {
    const { phone, code, providerId } = request;
    const attempt = await this.gate.begin(phone, network);
    const proven = await this.codes.provenAmong(attempt.accounts, 'sign_in', code);
    await this.gate.finish(attempt, proven, wrongCode);

    const account = chosenAccount(proven, providerId);
    if (!account) return askWhichProvider(proven);
    await this.codes.requireOwner(account, 'sign_in', request);
    const token = await this.database.transaction(async (tx) => {
      await this.codes.spend(tx, account, 'sign_in', code);
      return this.sessions.start(tx, account);
    });
    return this.profiles.signedInReply(token, request.language);
  }
}
