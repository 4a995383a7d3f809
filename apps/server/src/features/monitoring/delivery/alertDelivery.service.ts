import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '#database/database';
import { PushesRepository } from '#features/notifications/messaging/pushes.repository';
import { Clock } from '#services/clock';
import { DispatchesRepository, type NewDispatch } from './dispatches.repository';
import { EscalationsRepository } from './escalations.repository';
import { RespondersRepository } from './responders.repository';

const FALL_BACK_AFTER_MS = 45_000;
const ESCALATE_EVERY_MS = 15 * MINUTE_MS;
/** A phone that regains its signal may send many breaches, one after another. */
const ARRIVING_TOGETHER_MS = MINUTE_MS;

/**
 * Decides who is told of a high alert. A dispatch tells one person: by push, and then by SMS and
 * e-mail unless their phone has shown it.
 */
@Injectable()
export class AlertDeliveryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly dispatches: DispatchesRepository,
    private readonly escalations: EscalationsRepository,
    private readonly pushes: PushesRepository,
    private readonly responders: RespondersRepository
  ) {}

  /** Runs in the alert's transaction, so that no high alert is stored without a dispatch. */
  async begin(tx: Queryable, alertId: string): Promise<void> {
    await this.escalations.schedule(tx, alertId, this.clock.after(ESCALATE_EVERY_MS));
    // A reopened alert starts afresh.
    await this.dispatches.endAllFor(tx, alertId);
    await this.dispatchToOnDuty(tx, alertId);
  }

  /**
   * For a further breach of an open alert, which may be worse than the first. Breaches that arrive
   * together share one dispatch. It does not put an escalation off.
   */
  async repeat(tx: Queryable, alertId: string): Promise<void> {
    const since = this.clock.ago(ARRIVING_TOGETHER_MS);
    if (await this.dispatches.wasOnDutyToldSince(tx, alertId, since)) return;
    await this.dispatchToOnDuty(tx, alertId);
  }

  /** Sends each open high alert to whoever is now on duty for it. No escalation is delayed. */
  async handOver(tx: Queryable, providerId: string): Promise<void> {
    const alertIds = await this.responders.alertsThatChangedHands(tx, providerId, this.clock.now());
    for (const alertId of alertIds) await this.dispatchToOnDuty(tx, alertId);
  }

  /** A test is delivered like a real alert, but never escalates. */
  sendTest(userId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      // Only the latest test goes on, so pressing again and again sends one SMS and leaves one push.
      const pushId = await this.dispatches.deleteTest(tx, userId);
      if (pushId) await this.pushes.withdraw(tx, pushId);
      await this.dispatch(tx, { alertId: null, userId, reason: 'test' });
    });
  }

  escalateDue(): Promise<void> {
    return this.database.transaction(async (tx) => {
      for (const alertId of await this.escalations.takeDue(tx, this.clock.now())) {
        await this.escalate(tx, alertId);
      }
    });
  }

  private async dispatchToOnDuty(tx: Queryable, alertId: string): Promise<void> {
    for (const responder of await this.responders.onDuty(tx, alertId, this.clock.now())) {
      await this.dispatch(tx, { alertId, ...responder });
    }
  }

  /** Whoever is on duty is told again too: their phone may have shown the push to an empty room. */
  private async escalate(tx: Queryable, alertId: string): Promise<void> {
    const userIds = new Set(await this.responders.adminIds(tx, alertId));
    for (const { userId } of await this.responders.onDuty(tx, alertId, this.clock.now())) {
      userIds.add(userId);
    }
    for (const userId of userIds) {
      await this.dispatch(tx, { alertId, userId, reason: 'escalation' });
    }
    await this.escalations.schedule(tx, alertId, this.clock.after(ESCALATE_EVERY_MS));
  }

  private dispatch(tx: Queryable, dispatch: NewDispatch): Promise<void> {
    const fallbackAt = this.clock.after(FALL_BACK_AFTER_MS);
    return this.dispatches.insert(tx, dispatch, this.clock.now(), fallbackAt);
  }
}
