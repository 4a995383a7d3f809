import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '#database/database';
import { MessagingService } from '#features/notifications/messaging/messaging.service';
import { RecipientsRepository } from '#features/notifications/messaging/recipients.repository';
import { JobsRepository } from '#jobs/jobs.repository';
import { RateLimitsService } from '#rateLimits/rateLimits.service';
import { Clock } from '#services/clock';
import { RepliesRepository } from '../replies.repository';
import { pushToStaffJob, type StaffPush } from './staffPushes.jobs';
import { staffPushMessages } from './staffPushes.messages';

/** Tells whoever is on duty that a patient or carer has written. The dashboard lists it in any case. */
@Injectable()
export class StaffPushesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsRepository,
    private readonly messaging: MessagingService,
    private readonly rateLimits: RateLimitsService,
    private readonly recipients: RecipientsRepository,
    private readonly replies: RepliesRepository
  ) {}

  /** A burst gets one push of each kind. Once staff have answered, a new wait and a new count begin. */
  async announce(tx: Queryable, news: Omit<StaffPush, 'userId'>): Promise<void> {
    const waitingId = await this.replies.longestWaitingId(tx, news.enrolmentId);
    const onDuty = await this.recipients.onDutyFor(tx, [news.enrolmentId], this.clock.now());
    for (const { userId } of onDuty) {
      const wait = [userId, news.enrolmentId, waitingId, news.about].join(' ');
      if (await this.rateLimits.count(tx, 'pushesByWait', wait)) continue;
      await this.jobs.add(tx, pushToStaffJob, { ...news, userId });
    }
  }

  /** An update to a whole list may bring hundreds of replies, so only so many of those are pushed. */
  async push({ about, enrolmentId, updateId, userId }: StaffPush): Promise<void> {
    if (about === 'listReply') {
      const isPastLimit = await this.rateLimits.count(this.database, 'replyPushesByStaff', userId);
      if (isPastLimit) return;
    }
    const message = staffPushMessages[about];
    await this.messaging.push(userId, message, { screen: 'update', enrolmentId, updateId });
  }
}
