import type { InviteStatus } from '@mendalong/shared/contracts/invites';
import { DAY_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { hashSecret, newCode } from '../../access/secrets';
import { Config } from '../../config/config';
import { Database, type Queryable } from '../../database/database';
import { Refusal } from '../../errors/refusal';
import { JobsRepository } from '../../jobs/jobs.repository';
import { Clock } from '../../services/clock';
import { MessagingService } from '../messaging/messaging.service';
import { sendInviteJob } from './invites.jobs';
import { inviteMessage } from './invites.messages';
import { smsNotOffered } from './invites.reasons';
import { InvitesRepository, type InviteTarget, type NewInvite } from './invites.repository';

const LIFETIME_MS = 7 * DAY_MS;

// No 0, O, 1, I or L, which people mistake for one another.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

@Injectable()
export class InvitesService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly invites: InvitesRepository,
    private readonly jobs: JobsRepository,
    private readonly messaging: MessagingService
  ) {}

  /** Revokes the person's earlier codes for the same thing. */
  async issue(tx: Queryable, invite: NewInvite): Promise<void> {
    if (invite.channel === 'sms' && !this.messaging.offersSms) throw new Refusal(smsNotOffered);
    await this.invites.revokeUnused(tx, invite);
    const inviteId = await this.invites.insert(tx, invite, this.clock.after(LIFETIME_MS));
    await this.jobs.add(tx, sendInviteJob, { inviteId });
  }

  async latest(db: Queryable, target: InviteTarget): Promise<InviteStatus | null> {
    return (await this.invites.latest(db, target, this.clock.now())) ?? null;
  }

  /** The code is made here, at the last moment, so that no table or job ever holds it in the clear. */
  async send(inviteId: string): Promise<void> {
    const code = newCode(CODE_ALPHABET, 8);
    const invite = await this.invites.setCodeIfUnsent(this.database, inviteId, hashSecret(code));
    if (!invite) return;

    const message = inviteMessage(`${this.config.publicUrl}/join/${code}`, code);
    try {
      await this.messaging.send(invite.userId, invite.channel, message);
    } catch (error) {
      await this.invites.setDelivery(this.database, inviteId, 'failed');
      throw error;
    }
    await this.invites.setDelivery(this.database, inviteId, 'delivered');
  }
}
