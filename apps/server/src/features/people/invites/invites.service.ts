import type { Channel, InviteStatus } from '@mendalong/shared/contracts/invites';
import { DAY_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { hashSecret, newLongCode } from '#access/secrets';
import { Config } from '#config/config';
import { Database, type Queryable } from '#database/database';
import { MessagingService } from '#features/notifications/messaging/messaging.service';
import { OwedNoticesService } from '#features/notifications/owedNotices/owedNotices.service';
import { onChannel } from '#jobs/job';
import { JobsRepository } from '#jobs/jobs.repository';
import { RateLimitsService } from '#rateLimits/rateLimits.service';
import { Clock } from '#services/clock';
import { sendInviteJob } from './invites.jobs';
import { inviteFollowUpMessage, inviteMessage } from './invites.messages';
import {
  InvitesRepository,
  type InviteTarget,
  type NewCarerInvite,
  type NewInvite,
} from './invites.repository';

const LIFETIME_MS = 7 * DAY_MS;

@Injectable()
export class InvitesService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly invites: InvitesRepository,
    private readonly jobs: JobsRepository,
    private readonly limits: RateLimitsService,
    private readonly messaging: MessagingService,
    private readonly owed: OwedNoticesService
  ) {}

  async issue(tx: Queryable, invite: NewInvite): Promise<void> {
    await this.jobs.add(tx, sendInviteJob, { inviteId: await this.store(tx, invite) });
  }

  /** For one invite of many. It is sent behind sign-in codes and other single messages. */
  async issueInBulk(tx: Queryable, invite: NewInvite): Promise<void> {
    const inviteId = await this.store(tx, invite);
    await this.jobs.addInBulk(tx, onChannel(sendInviteJob, invite.channel), [{ inviteId }]);
  }

  /** The rate limits are counted for each patient, so that one cannot use up another's invites. */
  async issueToCarer(tx: Queryable, invite: NewCarerInvite): Promise<void> {
    const { enrolmentId, memberId, channel, address } = invite;
    this.messaging.requireOffered(channel);
    await this.limits.countOrRefuse(tx, 'carerInvitesBySpace', enrolmentId);
    await this.limits.countOrRefuse(tx, 'invitesByInvitee', `${enrolmentId} ${address}`);
    await this.cancelForCarer(tx, memberId);
    const inviteId = await this.invites.insertForCarer(tx, invite, this.clock.after(LIFETIME_MS));
    await this.jobs.add(tx, sendInviteJob, { inviteId });
    await this.owed.followInvite(tx, inviteId);
  }

  cancelForCarer(tx: Queryable, memberId: string): Promise<void> {
    return this.invites.revokeUnusedForCarer(tx, memberId);
  }

  async latest(db: Queryable, target: InviteTarget): Promise<InviteStatus | null> {
    return (await this.invites.latest(db, target, this.clock.now())) ?? null;
  }

  /** The code is made here, at the last moment, so that no table or job ever holds it in the clear. */
  async send(inviteId: string, channel: Channel): Promise<void> {
    const code = newLongCode();
    const isUnsent = await this.invites.setCodeIfUnsent(
      this.database,
      inviteId,
      channel,
      hashSecret(code)
    );
    if (!isUnsent) return;

    const envelope = await this.invites.envelope(this.database, inviteId);
    const message = inviteMessage(this.linkWith(code), code, envelope.invitedBy);
    try {
      await this.messaging.sendTo(envelope, message);
    } catch (error) {
      await this.invites.setDelivery(this.database, inviteId, 'failed');
      throw error;
    }
    await this.invites.setDelivery(this.database, inviteId, 'delivered');
  }

  /** The first code is stored only as a hash, so this brings a second. The first goes on working. */
  async sendFollowUp(inviteId: string): Promise<void> {
    const code = newLongCode();
    await this.invites.setSecondCode(this.database, inviteId, hashSecret(code));
    const envelope = await this.invites.envelope(this.database, inviteId);
    await this.messaging.sendTo(
      envelope,
      inviteFollowUpMessage(this.linkWith(code), code, envelope.invitedBy)
    );
  }

  /** Revokes the person's earlier codes for the same thing. */
  private async store(tx: Queryable, invite: NewInvite): Promise<string> {
    this.messaging.requireOffered(invite.channel);
    await this.limits.countOrRefuse(tx, 'invitesByInvitee', invite.userId);
    await this.invites.revokeUnused(tx, invite);
    const inviteId = await this.invites.insert(tx, invite, this.clock.after(LIFETIME_MS));
    await this.owed.followInvite(tx, inviteId);
    return inviteId;
  }

  private linkWith(code: string): string {
    return `${this.config.publicUrl}/join/${code}`;
  }
}
