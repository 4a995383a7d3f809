import type { SignedIn } from '@mendalong/shared/contracts/auth';
import type {
  InvitePreview,
  InviteProof,
  RedeemRequest,
} from '@mendalong/shared/contracts/invites';
import { Injectable } from '@nestjs/common';
import { hashSecret } from '../../access/secrets';
import { SessionsService } from '../../access/sessions.service';
import { Database, type Queryable } from '../../database/database';
import { Refusal } from '../../errors/refusal';
import { Clock } from '../../services/clock';
import { PlanningService } from '../planning/planning.service';
import { ProfileService } from '../profile/profile.service';
import { hashNewPassword } from '../users/passwords';
import { UsersRepository } from '../users/users.repository';
import {
  accountExists,
  codeUnknown,
  inviteEnded,
  inviteUsed,
  wrongBirthDate,
} from './join.reasons';
import { JoinRepository, type Invite } from './join.repository';

const WRONG_BIRTH_DATES_ALLOWED = 3;

@Injectable()
export class JoinService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly joins: JoinRepository,
    private readonly planning: PlanningService,
    private readonly profiles: ProfileService,
    private readonly sessions: SessionsService,
    private readonly users: UsersRepository
  ) {}

  async preview(code: string): Promise<InvitePreview> {
    const { provider, purpose } = await this.lockUsable(this.database, code);
    return { provider, purpose };
  }

  async verify({ code, dateOfBirth }: InviteProof): Promise<void> {
    // Refused only after the commit: throwing inside would roll the count of wrong dates back.
    const reason = await this.database.transaction(async (tx) => {
      const invite = await this.lockUsable(tx, code);
      if (dateOfBirth === invite.provingBirthDate) return null;

      const isVoid = invite.wrongBirthDates + 1 >= WRONG_BIRTH_DATES_ALLOWED;
      await this.joins.countWrongBirthDate(tx, invite.id, isVoid ? 'revoked' : 'sent');
      return isVoid ? inviteEnded : wrongBirthDate;
    });
    if (reason) throw new Refusal(reason);
  }

  async redeem(request: RedeemRequest): Promise<SignedIn> {
    await this.verify(request);
    const passwordHash = await hashNewPassword(request.password);

    const token = await this.database.transaction(async (tx) => {
      const invite = await this.lockUsable(tx, request.code);
      const isNewAccount = await this.users.activate(tx, invite.user.id, passwordHash);
      if (!isNewAccount) throw new Refusal(accountExists);
      await this.accept(tx, invite);
      return this.sessions.start(tx, invite.user);
    });
    return this.profiles.welcome(token);
  }

  private async accept(tx: Queryable, invite: Invite): Promise<void> {
    await this.joins.markAccepted(tx, invite.id);
    if (invite.purpose !== 'patient' || !invite.enrolmentId) return;

    // Brought up to today while still only invited, so that nothing is missed before joining.
    await this.planning.lockUpToDate(tx, invite.enrolmentId);
    await this.joins.activateEnrolment(tx, invite.enrolmentId, this.clock.now());
    await this.planning.planToday(tx, invite.enrolmentId);
  }

  private async lockUsable(db: Queryable, code: string): Promise<Invite> {
    const invite = await this.joins.lockByCode(db, hashSecret(code));
    if (!invite) throw new Refusal(codeUnknown);
    if (invite.state === 'accepted') throw new Refusal(inviteUsed);
    const hasExpired = new Date(invite.expiresAt) <= this.clock.now();
    if (invite.state === 'revoked' || hasExpired) throw new Refusal(inviteEnded);
    return invite;
  }
}
