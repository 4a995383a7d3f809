import { SILENT_AFTER_DAYS } from '@mendalong/shared/contracts/dashboard';
import { channelSchema } from '@mendalong/shared/contracts/invites';
import { addDays, DAY_MS, HOUR_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '#database/database';
import { onChannel } from '#jobs/job';
import { JobsRepository } from '#jobs/jobs.repository';
import { Clock } from '#services/clock';
import { LiveService } from '../live/live.service';
import { NoticesService } from '../notices/notices.service';
import type { LibraryAnswer } from '../updateNotices/updateNotices.jobs';
import { NoticeQueueRepository } from './noticeQueue.repository';
import { sendOwedNoticeJob } from './owedNotices.jobs';
import { OwedNoticesRepository, type QueuedNotice, type Writing } from './owedNotices.repository';

const UNREAD_FOR_MS = HOUR_MS;
/** This leaves three days in which to use it, also after a wait for the morning. */
const INVITE_UNUSED_FOR_MS = 3 * DAY_MS;
/** Spreads the texts that follow a broadcast, because alerts go through the same gateway. */
const NOTICES_PER_MINUTE = 500;

/** Notes the messages that people are owed, and queues each when it is due. */
@Injectable()
export class OwedNoticesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsRepository,
    private readonly live: LiveService,
    private readonly owed: OwedNoticesRepository,
    private readonly queue: NoticeQueueRepository,
    private readonly staffNotices: NoticesService
  ) {}

  async followWriting(tx: Queryable, writing: Writing): Promise<void> {
    const dueAt = this.clock.after(UNREAD_FOR_MS);
    const urgent = await this.owed.oweForWriting(tx, writing, this.clock.now(), dueAt);
    if (writing.updateIds.length > 1) await this.queueBehindOthers(tx, urgent);
    else for (const notice of urgent) await this.queueNow(tx, notice);
  }

  followLibraryAnswer(tx: Queryable, answer: LibraryAnswer): Promise<void> {
    const dueAt = this.clock.after(UNREAD_FOR_MS);
    return this.owed.oweForLibraryAnswer(tx, answer, this.clock.now(), dueAt);
  }

  followInvite(tx: Queryable, inviteId: string): Promise<void> {
    const dueAt = this.clock.after(INVITE_UNUSED_FOR_MS);
    return this.owed.oweForInvite(tx, inviteId, this.clock.now(), dueAt);
  }

  /** For those of the patients whom the dashboard counts as silent today. */
  async followSilences(
    tx: Queryable,
    patients: { enrolmentId: string; quietSince: string | null }[],
    today: string
  ): Promise<void> {
    const cutoff = addDays(today, -SILENT_AFTER_DAYS);
    const ids = patients
      .filter(({ quietSince }) => quietSince !== null && quietSince <= cutoff)
      .map(({ enrolmentId }) => enrolmentId);
    if (ids.length > 0) await this.owed.oweForSilence(tx, ids, cutoff, this.clock.now());
  }

  queueNow(tx: Queryable, { noticeId, channel }: QueuedNotice): Promise<void> {
    return this.jobs.add(tx, onChannel(sendOwedNoticeJob, channel), { noticeId });
  }

  queueDue(): Promise<void> {
    return this.database.transaction(async (tx) => {
      const urgent = await this.queue.takeDue(tx, true, this.clock.now(), NOTICES_PER_MINUTE);
      const others = await this.queue.takeDue(tx, false, this.clock.now(), NOTICES_PER_MINUTE);
      await this.queueBehindOthers(tx, [...urgent, ...others]);
    });
  }

  /** Keeps staff's list of patients to call in step with the urgent updates that are unread. */
  listDueCalls(): Promise<void> {
    return this.database.transaction(async (tx) => {
      const shortened = await this.queue.dropCallsOnceRead(tx);
      const calls = await this.queue.listDueCalls(tx, this.clock.now());
      for (const providerId of new Set([...shortened, ...calls.map((call) => call.providerId)])) {
        await this.live.refreshStaff(tx, providerId);
      }
      if (calls.length === 0) return;
      const enrolmentIds = calls.map((call) => call.enrolmentId);
      await this.staffNotices.queueAboutPatients(tx, enrolmentIds, 'urgentUpdateUnread');
    });
  }

  async markTold(tx: Queryable, enrolmentId: string): Promise<void> {
    const wasListed = await this.queue.markTold(tx, enrolmentId, this.clock.now());
    if (wasListed) await this.live.refreshStaffOf(tx, enrolmentId);
  }

  private async queueBehindOthers(tx: Queryable, notices: QueuedNotice[]): Promise<void> {
    for (const channel of channelSchema.options) {
      const payloads = notices
        .filter((notice) => notice.channel === channel)
        .map(({ noticeId }) => ({ noticeId }));
      if (payloads.length === 0) continue;
      await this.jobs.addInBulk(tx, onChannel(sendOwedNoticeJob, channel), payloads);
    }
  }
}
