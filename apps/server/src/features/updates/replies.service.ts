import type {
  AnswerReplyRequest,
  MessageRecord,
  ReplyRecord,
} from '@mendalong/shared/contracts/updates';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import type { Queryable } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal, type Reason } from '#errors/refusal';
import { LiveService } from '#features/notifications/live/live.service';
import { UpdateNoticesService } from '#features/notifications/updateNotices/updateNotices.service';
import { episodeEnded } from '#features/spaces/spaces.reasons';
import { SpacesService } from '#features/spaces/spaces.service';
import type { SyncContext } from '#features/spaces/syncedRecords';
import { RateLimitsService } from '#rateLimits/rateLimits.service';
import { Clock } from '#services/clock';
import { RepliesRepository, type StoredReply } from './replies.repository';
import type { StaffPush } from './staffPushes/staffPushes.jobs';
import { StaffPushesService } from './staffPushes/staffPushes.service';
import { tooManyMessages, tooManyReplies } from './updates.reasons';
import { UpdatesRepository } from './updates.repository';

/** An update is sent with all of its replies, to be read offline, so their number needs a limit. */
const MOST_REPLIES_PER_PERSON = 100;

@Injectable()
export class RepliesService {
  constructor(
    private readonly clock: Clock,
    private readonly live: LiveService,
    private readonly notices: UpdateNoticesService,
    private readonly rateLimits: RateLimitsService,
    private readonly replies: RepliesRepository,
    private readonly spaces: SpacesService,
    private readonly staffPushes: StaffPushesService,
    private readonly updates: UpdatesRepository
  ) {}

  async begin(context: SyncContext, record: MessageRecord): Promise<Reason | null> {
    const { tx, user, space } = context;
    if (await this.rateLimits.count(tx, 'messagesByUser', user.id)) return tooManyMessages;

    await this.updates.addFromMember(tx, record, space.role === 'carer' ? user.id : null);
    await this.add(context, { ...record, kind: 'reply', updateId: record.clientId }, 'message');
    return null;
  }

  async save(context: SyncContext, record: ReplyRecord): Promise<Reason | null> {
    const { tx, user, space } = context;
    if (!(await this.updates.isVisible(tx, space, user.id, record.updateId))) return notFound;
    const earlier = await this.replies.countBy(tx, record.updateId, user.id);
    if (earlier >= MOST_REPLIES_PER_PERSON) return tooManyReplies;

    const isToList = await this.updates.wentToList(tx, record.updateId);
    await this.add(context, record, isToList ? 'listReply' : 'reply');
    return null;
  }

  answer(
    staff: SignedInUser,
    enrolmentId: string,
    replyId: string,
    request: AnswerReplyRequest
  ): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'answeredMessage', async (tx, space) => {
      if (space.status === 'discharged') throw new Refusal(episodeEnded);
      const reply = await this.requireReply(tx, enrolmentId, replyId);
      const isNew = await this.replies.addAnswer(tx, reply, staff.id, request, this.clock.now());
      if (!isNew) return;

      await this.replies.markAnswered(tx, reply);
      await this.live.refreshStaff(tx, staff.providerId);
      // Where the author's account is gone, only the patient is left to read the answer.
      const readerId = reply.authorId ?? space.patientId;
      await this.notices.announceAnswer(tx, reply.updateId, readerId, request.isUrgent);
    });
  }

  /** For a thank-you, or a question that was answered on the phone. */
  markAnswered(staff: SignedInUser, enrolmentId: string, replyId: string): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'closedReply', async (tx) => {
      await this.replies.markAnswered(tx, await this.requireReply(tx, enrolmentId, replyId));
      await this.live.refreshStaff(tx, staff.providerId);
    });
  }

  private async add(
    { tx, user, space }: SyncContext,
    record: ReplyRecord,
    about: StaffPush['about']
  ): Promise<void> {
    const { enrolmentId, updateId } = record;
    await this.replies.add(tx, user.id, record);
    await this.staffPushes.announce(tx, { about, enrolmentId, updateId });
    await this.live.refreshStaff(tx, space.providerId);
  }

  private async requireReply(
    tx: Queryable,
    enrolmentId: string,
    replyId: string
  ): Promise<StoredReply> {
    const reply = await this.replies.find(tx, enrolmentId, replyId);
    if (!reply) throw new Refusal(notFound);
    return reply;
  }
}
