import type { PushTarget } from '@mendalong/shared/contracts/pushes';
import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '#database/database';
import { LiveService } from '#features/notifications/live/live.service';
import { MessagingService } from '#features/notifications/messaging/messaging.service';
import { PushesRepository } from '#features/notifications/messaging/pushes.repository';
import { Clock } from '#services/clock';
import { Logger } from '#services/logger';
import { callMessages } from './alertDelivery.messages';
import { CallsRepository, type DueCall, type NewCall } from './dispatches.repository';

const PUSH_EVERY_MS = 10_000;
const PUSH_FOR_MS = MINUTE_MS;
const FALL_BACK_AFTER_MS = 45_000;
const PUSHES_A_BATCH = 50;

/** A call tells one person: by push, and then by SMS and e-mail unless their phone has shown it. */
@Injectable()
export class CallsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly logger: Logger,
    private readonly calls: CallsRepository,
    private readonly live: LiveService,
    private readonly messaging: MessagingService,
    private readonly pushes: PushesRepository
  ) {}

  place(tx: Queryable, call: NewCall): Promise<void> {
    return this.calls.insert(tx, call, this.clock.now(), this.clock.after(FALL_BACK_AFTER_MS));
  }

  wasOnDutyCalledSince(tx: Queryable, alertId: string, since: Date): Promise<boolean> {
    return this.calls.wasOnDutyCalledSince(tx, alertId, since);
  }

  /** A reopened alert starts afresh. */
  endEarlier(tx: Queryable, alertId: string): Promise<void> {
    return this.calls.endAllFor(tx, alertId);
  }

  /** Only the latest test goes on, so pressing the button again and again sends one SMS at most. */
  async replaceTest(tx: Queryable, userId: string): Promise<void> {
    const pushId = await this.calls.deleteTest(tx, userId);
    // Otherwise a phone that connects later would show every test.
    if (pushId) await this.pushes.withdraw(tx, pushId);
    await this.place(tx, { alertId: null, userId, reason: 'test' });
  }

  /** Claiming a call sets its next try, so one whose process dies comes due again by itself. */
  async pushAllDue(): Promise<void> {
    const { database, clock } = this;
    let batch: DueCall[];
    do {
      const nextTry = clock.after(PUSH_EVERY_MS);
      batch = await this.calls.claimPushes(database, clock.now(), nextTry, PUSHES_A_BATCH);
      await Promise.all(batch.map((call) => this.push(call)));
    } while (batch.length === PUSHES_A_BATCH);
  }

  private async push(call: DueCall): Promise<void> {
    if (!call.isNeeded) return this.calls.endPush(this.database, call.id);
    const { id, userId, enrolmentId } = call;
    const target: PushTarget = enrolmentId
      ? { screen: 'patient', enrolmentId }
      : { screen: 'availability' };
    try {
      const pushId = await this.messaging.push(userId, callMessages[call.reason], target);
      await this.calls.notePushSent(this.database, id, pushId, this.clock.now());
    } catch (error) {
      this.logger.error('Alert push failed', error, { callId: id });
      const tooOld = this.clock.ago(PUSH_FOR_MS);
      await this.calls.notePushFailed(this.database, id, this.clock.now(), tooOld);
    }
    await this.live.refreshStaff(this.database, call.providerId);
  }
}
