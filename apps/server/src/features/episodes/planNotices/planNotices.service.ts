import type { Channel } from '@mendalong/shared/contracts/invites';
import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { LiveService } from '#features/notifications/live/live.service';
import {
  MessagingService,
  type Message,
} from '#features/notifications/messaging/messaging.service';
import { numbersToCall } from '#features/notifications/messaging/numbersToCall';
import { NoticesService } from '#features/notifications/notices/notices.service';
import { NoticeQueueRepository } from '#features/notifications/owedNotices/noticeQueue.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { JobsRepository } from '#jobs/jobs.repository';
import { pushPlanNoticeJob, sendPlanNoticeJob, type PlanNotice } from './planNotices.jobs';
import {
  appointmentMessage,
  planChangedMessage,
  planEndedMessage,
  planPausedMessage,
} from './planNotices.messages';
import { PlanNoticesRepository, type PlanStanding } from './planNotices.repository';
import { OwedNoticesService } from '#features/notifications/owedNotices/owedNotices.service';

/**
 * A push makes a running app fetch the new plan. An offline phone still shows the old one, so an SMS
 * and an e-mail go too. If neither reaches the patient, staff are asked to call.
 */
@Injectable()
export class PlanNoticesService {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsRepository,
    private readonly live: LiveService,
    private readonly messaging: MessagingService,
    private readonly notices: PlanNoticesRepository,
    private readonly owedNotices: OwedNoticesService,
    private readonly queue: NoticeQueueRepository,
    private readonly spaces: SpacesService,
    private readonly staffNotices: NoticesService
  ) {}

  async announce(tx: Queryable, enrolmentId: string, topic?: PlanNotice['topic']): Promise<void> {
    await this.notices.markOwed(tx, enrolmentId);
    for (const userId of await this.notices.followerIds(tx, enrolmentId)) {
      await this.jobs.add(tx, pushPlanNoticeJob, { enrolmentId, userId, topic });
      await this.jobs.add(tx, sendPlanNoticeJob, { enrolmentId, userId, topic });
    }
  }

  async push({ enrolmentId, userId, topic }: PlanNotice): Promise<void> {
    const standing = await this.notices.standing(this.database, { enrolmentId, userId });
    if (!standing) return;
    await this.messaging.push(userId, messageFor(standing, topic), {
      screen: 'today',
      enrolmentId,
    });
  }

  /** Worded at the last moment, so that a late retry never says "paused" of a resumed plan. */
  async send({ enrolmentId, userId, topic }: PlanNotice, channel: Channel): Promise<void> {
    const standing = await this.notices.standing(this.database, { enrolmentId, userId });
    if (!standing) return;
    const message = messageFor(standing, topic);
    if (userId === standing.patientId) {
      await this.sendToPatient({ enrolmentId, userId }, channel, message);
    } else await this.messaging.sendIfReachable({ userId, enrolmentId }, channel, message);
  }

  /** For when staff have told the patient themselves. The message is still sent if it can be. */
  markTold(staff: SignedInUser, enrolmentId: string): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'markedTold', async (tx) => {
      await this.clearOwedNotice(tx, enrolmentId);
      await this.owedNotices.markTold(tx, enrolmentId);
    });
  }

  /** Takes the patient off the list of those whom staff need to call, and keeps them off it. */
  async dropCalls(tx: Queryable, enrolmentId: string): Promise<void> {
    await this.notices.markTold(tx, enrolmentId);
    await this.queue.dropCallsAbout(tx, enrolmentId);
    await this.live.refreshStaffOf(tx, enrolmentId);
  }

  private async sendToPatient(
    { enrolmentId, userId }: PlanNotice,
    channel: Channel,
    message: Message
  ): Promise<void> {
    let wasSent = false;
    try {
      wasSent = await this.messaging.sendIfReachable({ userId, enrolmentId }, channel, message);
    } finally {
      if (wasSent) await this.clearOwedNotice(this.database, enrolmentId);
      else await this.database.transaction((tx) => this.noteFailure(tx, enrolmentId, channel));
    }
  }

  private async noteFailure(tx: Queryable, enrolmentId: string, channel: Channel): Promise<void> {
    const hasJustFailed = await this.notices.markFailedOn(tx, enrolmentId, channel);
    if (!hasJustFailed) return;
    await this.live.refreshStaffOf(tx, enrolmentId);
    await this.staffNotices.queueAboutPatient(tx, enrolmentId, 'patientUnreached');
  }

  private async clearOwedNotice(db: Queryable, enrolmentId: string): Promise<void> {
    const hadFailed = await this.notices.markTold(db, enrolmentId);
    if (hadFailed) await this.live.refreshStaffOf(db, enrolmentId);
  }
}

function messageFor(standing: PlanStanding, topic: PlanNotice['topic']): Message {
  const careTeam = numbersToCall(standing);
  if (standing.status === 'discharged') {
    return planEndedMessage(careTeam, formatPhone(standing.emergencyPhone, standing.country));
  }
  if (topic === 'appointment') return appointmentMessage(careTeam);
  return standing.isPaused ? planPausedMessage(careTeam) : planChangedMessage(careTeam);
}
