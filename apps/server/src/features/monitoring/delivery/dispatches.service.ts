import type { PushTarget } from '@mendalong/shared/contracts/pushes';
import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { Database } from '#database/database';
import { LiveService } from '#features/notifications/live/live.service';
import { MessagingService } from '#features/notifications/messaging/messaging.service';
import { Clock } from '#services/clock';
import { Logger } from '#services/logger';
import { dispatchMessages } from './alertDelivery.messages';
import { DispatchesRepository, type DueDispatch } from './dispatches.repository';

const PUSH_EVERY_MS = 10_000;
const PUSH_FOR_MS = MINUTE_MS;
const PUSHES_PER_BATCH = 50;

/** Sends the push with which each dispatch begins. */
@Injectable()
export class DispatchesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly logger: Logger,
    private readonly dispatches: DispatchesRepository,
    private readonly live: LiveService,
    private readonly messaging: MessagingService
  ) {}

  isAnythingDue(): Promise<boolean> {
    return this.dispatches.isAnythingDue(this.database, this.clock.now());
  }

  /** Claiming a dispatch also sets the time of its next try, so it is retried if this process dies. */
  async pushAllDue(): Promise<void> {
    const { database, clock } = this;
    let batch: DueDispatch[];
    do {
      const nextTry = clock.after(PUSH_EVERY_MS);
      batch = await this.dispatches.claimPushes(database, clock.now(), nextTry, PUSHES_PER_BATCH);
      await Promise.all(batch.map((dispatch) => this.push(dispatch)));
    } while (batch.length === PUSHES_PER_BATCH);
  }

  private async push(dispatch: DueDispatch): Promise<void> {
    if (!dispatch.isNeeded) return this.dispatches.endPush(this.database, dispatch.id);
    const { id, userId, enrolmentId } = dispatch;
    const target: PushTarget = enrolmentId
      ? { screen: 'patient', enrolmentId }
      : { screen: 'availability' };
    try {
      const pushId = await this.messaging.pushAlert(
        userId,
        dispatchMessages[dispatch.reason],
        target
      );
      await this.dispatches.notePushSent(this.database, id, pushId, this.clock.now());
    } catch (error) {
      this.logger.error('Alert push failed', error, { dispatchId: id });
      const tooOld = this.clock.ago(PUSH_FOR_MS);
      await this.dispatches.notePushFailed(this.database, id, this.clock.now(), tooOld);
    }
    await this.live.refreshStaff(this.database, dispatch.providerId);
  }
}
