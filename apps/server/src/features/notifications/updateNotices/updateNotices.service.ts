import type { NotificationSettings } from '@mendalong/shared/contracts/updates';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { JobsRepository } from '#jobs/jobs.repository';
import { MessagingService } from '../messaging/messaging.service';
import { OwedNoticesService } from '../owedNotices/owedNotices.service';
import {
  pushLibraryAnswerJob,
  pushUpdateNoticeJob,
  type LibraryAnswer,
  type UpdateNotice,
} from './updateNotices.jobs';
import { newAnswerMessage, newUpdateMessage } from './updateNotices.messages';
import { UpdateNoticesRepository } from './updateNotices.repository';

/** Tells patients and carers that the care team has written: by a push, and then by an owed notice. */
@Injectable()
export class UpdateNoticesService {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsRepository,
    private readonly messaging: MessagingService,
    private readonly notices: UpdateNoticesRepository,
    private readonly owed: OwedNoticesService
  ) {}

  async announceUpdates(tx: Queryable, updateIds: string[], isUrgent = false): Promise<void> {
    const readers = await this.notices.readersToNotify(tx, updateIds, isUrgent);
    const notices = readers.map(({ updateId, userId }): UpdateNotice => ({
      about: 'update',
      updateId,
      userId,
      isUrgent,
    }));
    await this.jobs.addInBulk(tx, pushUpdateNoticeJob, notices);
    await this.owed.followWriting(tx, { updateIds, isUrgent });
  }

  async announceAnswer(
    tx: Queryable,
    updateId: string,
    userId: string,
    isUrgent = false
  ): Promise<void> {
    await this.jobs.add(tx, pushUpdateNoticeJob, { about: 'answer', updateId, userId, isUrgent });
    await this.owed.followWriting(tx, { updateIds: [updateId], answeredId: userId, isUrgent });
  }

  async announceLibraryAnswer(tx: Queryable, answer: LibraryAnswer): Promise<void> {
    await this.jobs.add(tx, pushLibraryAnswerJob, answer);
    await this.owed.followLibraryAnswer(tx, answer);
  }

  /** Checks again, because a carer may have been revoked while the job was waiting. */
  async push({ about, updateId, userId, isUrgent }: UpdateNotice): Promise<void> {
    const readers = await this.notices.readersToNotify(this.database, [updateId], isUrgent);
    const reader = readers.find((candidate) => candidate.userId === userId);
    if (!reader) return;

    const message = about === 'update' ? newUpdateMessage : newAnswerMessage;
    await this.messaging.push(userId, message, {
      screen: 'update',
      enrolmentId: reader.enrolmentId,
      updateId,
    });
  }

  async pushLibraryAnswer(answer: LibraryAnswer): Promise<void> {
    const asked = await this.notices.askerToNotify(this.database, answer);
    if (!asked) return;
    await this.messaging.push(asked.patientId, newAnswerMessage, {
      ...answer,
      screen: 'libraryItem',
      kind: asked.kind,
    });
  }

  settings(user: SignedInUser): Promise<NotificationSettings> {
    return this.notices.settings(this.database, user.id);
  }

  changeSettings(user: SignedInUser, { isToldOfUpdates }: NotificationSettings): Promise<void> {
    return isToldOfUpdates
      ? this.notices.optIn(this.database, user.id)
      : this.notices.optOut(this.database, user.id);
  }
}
