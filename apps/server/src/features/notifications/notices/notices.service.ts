import type { Channel } from '@mendalong/shared/contracts/invites';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { JobsRepository } from '#jobs/jobs.repository';
import { Clock } from '#services/clock';
import { MessagingService } from '../messaging/messaging.service';
import { RecipientsRepository } from '../messaging/recipients.repository';
import {
  pushNoticeJob,
  sendNoticeJob,
  type AddressedNotice,
  type PatientNotice,
} from './notices.jobs';
import { noticeMessages, type Notice } from './notices.messages';

/** Tells people what has happened to an account, once the transaction that did it has committed. */
@Injectable()
export class NoticesService {
  constructor(
    private readonly clock: Clock,
    private readonly jobs: JobsRepository,
    private readonly messaging: MessagingService,
    private readonly recipients: RecipientsRepository
  ) {}

  queue(tx: Queryable, userId: string, notice: Notice): Promise<void> {
    return this.jobs.add(tx, sendNoticeJob, { userId, notice });
  }

  /** A message may not name the patient, so a push opens their record. */
  async queueWithPush(tx: Queryable, about: PatientNotice): Promise<void> {
    await this.jobs.add(tx, sendNoticeJob, about);
    await this.jobs.add(tx, pushNoticeJob, about);
  }

  /** Notifies whoever is on duty for the patient. */
  queueAboutPatient(tx: Queryable, enrolmentId: string, notice: Notice): Promise<void> {
    return this.queueAboutPatients(tx, [enrolmentId], notice);
  }

  /** Each person is told once, however many of the patients are theirs. */
  async queueAboutPatients(tx: Queryable, enrolmentIds: string[], notice: Notice): Promise<void> {
    for (const onDuty of await this.recipients.onDutyFor(tx, enrolmentIds, this.clock.now())) {
      await this.queueWithPush(tx, { ...onDuty, notice });
    }
  }

  async send({ userId, notice, enrolmentId }: AddressedNotice, channel: Channel): Promise<void> {
    await this.messaging.sendIfReachable({ userId, enrolmentId }, channel, noticeMessages[notice]);
  }

  async push({ userId, notice, enrolmentId }: PatientNotice): Promise<void> {
    await this.messaging.push(userId, noticeMessages[notice], { screen: 'patient', enrolmentId });
  }
}
