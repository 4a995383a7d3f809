import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../../database/database';
import { JobsRepository } from '../../jobs/jobs.repository';
import { MessagingService, type Message } from '../messaging/messaging.service';
import { pushPlanNoticeJob, sendPlanNoticeJob, type PlanNotice } from './planNotices.jobs';
import { planChangedMessage, planEndedMessage, planPausedMessage } from './planNotices.messages';
import { PlanNoticesRepository, type PlanStanding } from './planNotices.repository';

/**
 * A push makes a running app fetch the new plan. An offline phone still shows the old one, so a
 * change is also told by SMS or e-mail.
 */
@Injectable()
export class PlanNoticesService {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsRepository,
    private readonly messaging: MessagingService,
    private readonly notices: PlanNoticesRepository
  ) {}

  async announce(tx: Queryable, enrolmentId: string): Promise<void> {
    for (const userId of await this.notices.followerIds(tx, enrolmentId)) {
      await this.jobs.add(tx, pushPlanNoticeJob, { enrolmentId, userId });
      await this.jobs.add(tx, sendPlanNoticeJob, { enrolmentId, userId });
    }
  }

  async push({ enrolmentId, userId }: PlanNotice): Promise<void> {
    const standing = await this.notices.standing(this.database, enrolmentId);
    if (!standing) return;
    await this.messaging.push(userId, messageFor(standing), { screen: 'today', enrolmentId });
  }

  /** Worded at the last moment, so that a late retry never says "paused" of a resumed plan. */
  async send({ enrolmentId, userId }: PlanNotice): Promise<void> {
    const standing = await this.notices.standing(this.database, enrolmentId);
    if (standing) await this.messaging.tell(userId, messageFor(standing));
  }
}

function messageFor(standing: PlanStanding): Message {
  const careTeamPhone = formatPhone(standing.careTeamPhone, standing.country);
  if (standing.status === 'discharged') {
    return planEndedMessage(careTeamPhone, formatPhone(standing.emergencyPhone, standing.country));
  }
  return standing.isPaused ? planPausedMessage(careTeamPhone) : planChangedMessage(careTeamPhone);
}
