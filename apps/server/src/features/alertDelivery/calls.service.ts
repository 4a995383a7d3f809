import type { PushTarget } from '@mendalong/shared/contracts/pushes';
import { DAY_MS, MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../../database/database';
import { Clock } from '../../services/clock';
import { Logger } from '../../services/logger';
import { LiveService } from '../live/live.service';
import { MessagingService } from '../messaging/messaging.service';
import { callMessages } from './alertDelivery.messages';
import { CallsRepository, type DueCall, type NewCall } from './calls.repository';

const PUSH_EVERY_MS = 10_000;
const PUSH_FOR_MS = MINUTE_MS;
const FALL_BACK_AFTER_MS = 45_000;
const FALL_BACK_EVERY_MS = 30_000;
const FALL_BACK_FOR_MS = DAY_MS;

/** A call tells one person: by push, and then by SMS or e-mail unless their phone has shown it. */
@Injectable()
export class CallsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly logger: Logger,
    private readonly calls: CallsRepository,
    private readonly live: LiveService,
    private readonly messaging: MessagingService
  ) {}

  place(tx: Queryable, call: NewCall): Promise<void> {
    return this.calls.insert(tx, call, this.clock.now(), this.clock.after(FALL_BACK_AFTER_MS));
  }

  /** A reopened alert starts afresh. */
  endEarlier(tx: Queryable, alertId: string): Promise<void> {
    return this.calls.endAllFor(tx, alertId);
  }

  /** Only the latest test goes on, so pressing the button again and again sends one SMS at most. */
  async replaceTest(tx: Queryable, userId: string): Promise<void> {
    await this.calls.deleteTest(tx, userId);
    await this.place(tx, { alertId: null, userId, reason: 'test' });
  }

  /** Claiming a call sets its next try, so one whose process dies comes due again by itself. */
  async attemptDue(): Promise<void> {
    const { database, clock } = this;
    const toPush = await this.calls.claimPushes(database, clock.now(), clock.after(PUSH_EVERY_MS));
    await Promise.all(toPush.map((call) => this.push(call)));

    const nextFallback = clock.after(FALL_BACK_EVERY_MS);
    const toTell = await this.calls.claimFallbacks(database, clock.now(), nextFallback);
    await Promise.all(toTell.map((call) => this.fallBack(call)));
  }

  private async push(call: DueCall): Promise<void> {
    if (!call.isNeeded) return this.calls.end(this.database, call.id);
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

  private async fallBack(call: DueCall): Promise<void> {
    if (!call.isNeeded) return this.calls.end(this.database, call.id);
    const { id, userId } = call;
    try {
      const channel = await this.messaging.tell(userId, callMessages[call.reason]);
      await this.calls.noteFallbackSent(this.database, id, channel, this.clock.now());
    } catch (error) {
      this.logger.error('Alert fallback failed', error, { callId: id });
      const tooOld = this.clock.ago(FALL_BACK_FOR_MS);
      await this.calls.noteFallbackFailed(this.database, id, this.clock.now(), tooOld);
    }
    await this.live.refreshStaff(this.database, call.providerId);
  }
}
