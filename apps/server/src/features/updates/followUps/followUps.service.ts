import type { Channel } from '@mendalong/shared/contracts/invites';
import { appLinkPath } from '@mendalong/shared/rules/appLinks';
import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { Config } from '#config/config';
import { Database } from '#database/database';
import { MessagingService } from '#features/notifications/messaging/messaging.service';
import { numbersToCall } from '#features/notifications/messaging/numbersToCall';
import {
  NoticeQueueRepository,
  type OwedNotice,
} from '#features/notifications/owedNotices/noticeQueue.repository';
import type { QueuedNotice } from '#features/notifications/owedNotices/owedNotices.repository';
import { OwedNoticesService } from '#features/notifications/owedNotices/owedNotices.service';
import { InvitesService } from '#features/people/invites/invites.service';
import { Clock } from '#services/clock';
import { Logger } from '#services/logger';
import { silenceMessage, unreadMessage, urgentMessage } from './followUps.messages';

/** The minutes to wait after each failure. A notice is given up when they run out. */
const WAITS_ON_ONE_CHANNEL = [1, 5, 15, 60, 240];
const WAITS_ON_ALTERNATE_CHANNELS = [0, 60, 0, 24 * 60, 0];

const OTHER_CHANNEL: Record<Channel, Channel> = { email: 'sms', sms: 'email' };

/** Sends an owed notice, if at that moment it is still true, wanted and allowed. */
@Injectable()
export class FollowUpsService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly invites: InvitesService,
    private readonly logger: Logger,
    private readonly messaging: MessagingService,
    private readonly owed: OwedNoticesService,
    private readonly queue: NoticeQueueRepository
  ) {}

  async send(queued: QueuedNotice): Promise<void> {
    const notices = await this.claim(queued);
    const [leading] = notices;
    if (!leading) return;
    const ids = notices.map((notice) => notice.id);

    const outcome = await this.deliver(leading, queued.channel).catch((error: unknown) => {
      this.logger.error('Notice failed', error, { noticeId: queued.noticeId });
      return 'failed' as const;
    });
    if (outcome === 'sent') await this.queue.settle(this.database, ids, 'sent');
    else if (outcome === 'noAddress' && leading.isUrgent) {
      await this.queue.settle(this.database, ids, 'dropped');
    } else await this.tryAgain(queued, leading, ids);
  }

  /**
   * The claim is committed before the sending, so a server that dies in between does not send twice.
   * An urgent notice is the exception: it is better sent twice than not at all.
   */
  private claim(queued: QueuedNotice): Promise<OwedNotice[]> {
    return this.database.transaction(async (tx) => {
      await this.queue.lockReader(tx, queued.noticeId);
      const now = this.clock.now();
      await this.queue.releaseIfUrgent(tx, queued.noticeId);
      await this.queue.dropUntrue(tx, queued.noticeId, now);
      await this.queue.holdUntilMorning(tx, queued.noticeId, now);
      return this.queue.claim(tx, queued, now);
    });
  }

  private async deliver(notice: OwedNotice, channel: Channel): Promise<'sent' | 'noAddress'> {
    if (notice.topic === 'invite') {
      await this.invites.sendFollowUp(notice.inviteId);
      return 'sent';
    }

    // The answer to a question about the library is shown on Today.
    const tab = notice.topic === 'update' ? 'updates' : 'today';
    const link = this.config.publicUrl + appLinkPath(tab, notice.enrolmentId);
    const careTeam = numbersToCall(notice);
    let message = unreadMessage(link);
    if (notice.isUrgent) message = urgentMessage(link, careTeam);
    if (notice.topic === 'silence') message = silenceMessage(link, careTeam);

    const wasSent = await this.messaging.sendIfReachable(notice, channel, message);
    return wasSent ? 'sent' : 'noAddress';
  }

  /** An urgent one is owed on each channel already, and an invite's code goes only where it was sent. */
  private tryAgain(
    { noticeId, channel }: QueuedNotice,
    { isUrgent, topic, failures }: OwedNotice,
    ids: string[]
  ): Promise<void> {
    const keepsChannel = isUrgent || topic === 'invite';
    const next = keepsChannel ? channel : OTHER_CHANNEL[channel];
    const minutes = (keepsChannel ? WAITS_ON_ONE_CHANNEL : WAITS_ON_ALTERNATE_CHANNELS)[failures];
    const retryAt = minutes === undefined ? null : this.clock.after(minutes * MINUTE_MS);

    return this.database.transaction(async (tx) => {
      await this.queue.lockReader(tx, noticeId);
      await this.queue.markFailed(tx, ids, next, retryAt);
      if (minutes === 0) await this.owed.queueNow(tx, { noticeId, channel: next });
    });
  }
}
