import type { PushTarget } from '@mendalong/shared/contracts/pushes';
import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '#database/database';
import { LiveService } from '#features/notifications/live/live.service';
import { MessagingService } from '#features/notifications/messaging/messaging.service';
import { PushesRepository } from '#features/notifications/messaging/pushes.repository';
import { Clock } from '#services/clock';
import { Logger } from '#services/logger';
import { dispatchMessages } from './alertDelivery.messages';
import { DispatchesRepository, type DueDispatch, type NewDispatch } from './dispatches.repository';

const PUSH_EVERY_MS = 10_000;
const PUSH_FOR_MS = MINUTE_MS;
const FALL_BACK_AFTER_MS = 45_000;
const PUSHES_A_BATCH = 50;

/** A dispatch tells one person: by push, and then by SMS and e-mail unless their phone has shown it. */
@Injectable()
export class DispatchesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly logger: Logger,
    private readonly dispatches: DispatchesRepository,
    private readonly live: LiveService,
    private readonly messaging: MessagingService,
    private readonly pushes: PushesRepository
  ) {}

  begin(tx: Queryable, dispatch: NewDispatch): Promise<void> {
    return this.dispatches.insert(
      tx,
      dispatch,
      this.clock.now(),
      this.clock.after(FALL_BACK_AFTER_MS)
    );
  }

  wasOnDutyToldSince(tx: Queryable, alertId: string, since: Date): Promise<boolean> {
    return this.dispatches.wasOnDutyToldSince(tx, alertId, since);
  }

  /** A reopened alert starts afresh. */
  endEarlier(tx: Queryable, alertId: string): Promise<void> {
    return this.dispatches.endAllFor(tx, alertId);
  }

  /** Only the latest test goes on, so pressing the button again and again sends one SMS at most. */
  async replaceTest(tx: Queryable, userId: string): Promise<void> {
    const pushId = await this.dispatches.deleteTest(tx, userId);
    // Otherwise a phone that connects later would show every test.
    if (pushId) await this.pushes.withdraw(tx, pushId);
    await this.begin(tx, { alertId: null, userId, reason: 'test' });
  }

  isAnythingDue(): Promise<boolean> {
    return this.dispatches.isAnythingDue(this.database, this.clock.now());
  }

  /** Claiming a dispatch sets its next try, so one whose process dies comes due again by itself. */
  async pushAllDue(): Promise<void> {
    const { database, clock } = this;
    let batch: DueDispatch[];
    do {
      const nextTry = clock.after(PUSH_EVERY_MS);
      batch = await this.dispatches.claimPushes(database, clock.now(), nextTry, PUSHES_A_BATCH);
      await Promise.all(batch.map((dispatch) => this.push(dispatch)));
    } while (batch.length === PUSHES_A_BATCH);
  }

  private async push(dispatch: DueDispatch): Promise<void> {
    if (!dispatch.isNeeded) return this.dispatches.endPush(this.database, dispatch.id);
    const { id, userId, enrolmentId } = dispatch;
    const target: PushTarget = enrolmentId
      ? { screen: 'patient', enrolmentId }
      : { screen: 'availability' };
    try {
      const pushId = await this.messaging.push(userId, dispatchMessages[dispatch.reason], target);
      await this.dispatches.notePushSent(this.database, id, pushId, this.clock.now());
    } catch (error) {
      this.logger.error('Alert push failed', error, { dispatchId: id });
      const tooOld = this.clock.ago(PUSH_FOR_MS);
      await this.dispatches.notePushFailed(this.database, id, this.clock.now(), tooOld);
    }
    await this.live.refreshStaff(this.database, dispatch.providerId);
  }
}
