import type { InviteProof } from '@mendalong/shared/contracts/invites';
import { Injectable } from '@nestjs/common';
import { hashSecret } from '#access/secrets';
import { Database, type Queryable } from '#database/database';
import { Refusal } from '#errors/refusal';
import { InvitesRepository } from '#features/people/invites/invites.repository';
import { PlanningService } from '#features/planning/planning.service';
import { RateLimitsService } from '#rateLimits/rateLimits.service';
import { Clock } from '#services/clock';
import { proofTurns } from '#turns/queues';
import type { Invite } from './invite';
import { inviteEnded, type InviteEnding } from './inviteEnded';
import { codeUnknown, inviteUsed, networkPastLimit, wrongBirthDate } from './join.reasons';
import { JoinRepository } from './join.repository';

const WRONG_BIRTH_DATES_ALLOWED = 3;

/** Checks an invite's code, and the date of birth that must come with it. */
@Injectable()
export class InviteProofsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly invites: InvitesRepository,
    private readonly joins: JoinRepository,
    private readonly limits: RateLimitsService,
    private readonly planning: PlanningService
  ) {}

  async lookUp(code: string, network: string): Promise<Invite> {
    const invite = await proofTurns.take(() => this.findOrCountGuess(code, network), {
      key: network,
    });
    return this.requireUsable(invite);
  }

  async prove({ code, dateOfBirth }: InviteProof, network: string): Promise<Invite> {
    const invite = await this.lookUp(code, network);

    // Refused only after the commit: throwing inside would roll the count of wrong dates back.
    const reason = await this.database.transaction(async (tx) => {
      const { provingBirthDate, wrongBirthDates } = await this.lock(tx, invite, code);
      if (dateOfBirth === provingBirthDate) return null;

      const isVoid = wrongBirthDates + 1 >= WRONG_BIRTH_DATES_ALLOWED;
      await this.invites.countWrongBirthDate(tx, invite.id, isVoid ? 'revoked' : 'sent');
      return isVoid ? inviteEnded('voided', invite.purpose) : wrongBirthDate;
    });
    if (reason) throw new Refusal(reason);
    return invite;
  }

  /**
   * Returns the invite as it stands under the lock. The enrolment is locked first, as it is when
   * an invite is resent or cancelled, so that neither can deadlock with a redemption.
   */
  async lock(tx: Queryable, { id, enrolmentId }: Invite, code: string): Promise<Invite> {
    if (enrolmentId) await this.planning.lock(tx, enrolmentId);
    await this.joins.lock(tx, id);
    return this.requireUsable(await this.joins.findByCode(tx, hashSecret(code)));
  }

  private async findOrCountGuess(code: string, network: string): Promise<Invite | undefined> {
    const pastLimit = await this.limits.count(this.database, 'guessedCodesByNetwork', network);
    // Past the limit even a right code is refused, or guessing could simply go on.
    if (pastLimit) throw new Refusal(networkPastLimit);
    const invite = await this.joins.findByCode(this.database, hashSecret(code));
    if (invite) await this.limits.giveBack(this.database, 'guessedCodesByNetwork', network);
    return invite;
  }

  private requireUsable(invite: Invite | undefined): Invite {
    if (!invite) throw new Refusal(codeUnknown);
    if (invite.state === 'accepted') throw new Refusal(inviteUsed);
    const ending = endingOf(invite, this.clock.now());
    if (ending) throw new Refusal(inviteEnded(ending, invite.purpose));
    return invite;
  }
}

/** Null while the invite works. A discharge or a deletion is private, and shows as "cancelled". */
function endingOf(invite: Invite, now: Date): InviteEnding | null {
  if (!invite.isStillWanted) return 'cancelled';
  if (invite.state === 'sent') return new Date(invite.expiresAt) <= now ? 'expired' : null;
  if (invite.isReplaced) return 'replaced';
  return invite.wrongBirthDates >= WRONG_BIRTH_DATES_ALLOWED ? 'voided' : 'cancelled';
}
