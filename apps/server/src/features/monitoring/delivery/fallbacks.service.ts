import { HOUR_MS, MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { Database } from '#database/database';
import { LiveService } from '#features/notifications/live/live.service';
import { MessagingService, NoAddress } from '#features/notifications/messaging/messaging.service';
import { Clock } from '#services/clock';
import { Logger } from '#services/logger';
import { dispatchMessages, severalAlertsMessage } from './alertDelivery.messages';
import { FallbacksRepository, type Turn } from './fallbacks.repository';

const BETWEEN_TURNS_MS = 2 * MINUTE_MS;
const RETRY_AFTER_MS = 30_000;
/** By then an escalation has begun a newer dispatch to everyone who still has to be told. */
const RETRY_FOR_MS = HOUR_MS;

/** Sends the SMS and the e-mail that follow a push. The dispatches that wait for one person share them. */
@Injectable()
export class FallbacksService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly logger: Logger,
    private readonly fallbacks: FallbacksRepository,
    private readonly live: LiveService,
    private readonly messaging: MessagingService
  ) {}

  /** A message stays due until it is sent, so if its process dies it goes at the next turn. */
  async sendDue(): Promise<void> {
    const { database, clock } = this;
    await this.fallbacks.endUnneeded(database, clock.now());
    const nextAt = clock.after(BETWEEN_TURNS_MS);
    const turns = await this.fallbacks.claimTurns(database, clock.now(), nextAt);
    await Promise.all(turns.map((turn) => this.take(turn)));
  }

  private async take(turn: Turn): Promise<void> {
    const { userId, channel, alertCount, reason } = turn;
    const message = alertCount > 1 ? severalAlertsMessage(alertCount) : dispatchMessages[reason];
    await this.messaging.send(userId, channel, message).then(
      () => this.noteSent(turn),
      (error: unknown) => this.noteFailed(turn, error)
    );
    await this.live.refreshStaff(this.database, turn.providerId);
  }

  /** After a test the next message may go at once, so that a test never delays a real alert. */
  private async noteSent(turn: Turn): Promise<void> {
    const { database, clock } = this;
    await this.fallbacks.noteSent(database, turn, clock.now());
    const nextAt = turn.reason === 'test' ? clock.now() : clock.after(BETWEEN_TURNS_MS);
    await this.fallbacks.moveNextTurn(database, turn, nextAt);
  }

  private async noteFailed(turn: Turn, error: unknown): Promise<void> {
    const { database, clock } = this;
    const { userId, channel } = turn;
    const isWorthRetrying = !(error instanceof NoAddress);
    if (isWorthRetrying) this.logger.error('Alert fallback failed', error, { userId, channel });
    const tooOld = isWorthRetrying ? clock.ago(RETRY_FOR_MS) : clock.now();
    await this.fallbacks.noteFailed(database, turn, clock.now(), tooOld);
    await this.fallbacks.moveNextTurn(database, turn, clock.after(RETRY_AFTER_MS));
  }
}
