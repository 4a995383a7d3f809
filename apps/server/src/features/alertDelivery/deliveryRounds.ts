import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { EVERY_MINUTE, JobRunner } from '../../jobs/jobRunner';
import { Logger } from '../../services/logger';
import { pushAlertJob } from './alertDelivery.jobs';
import { AlertDeliveryService } from './alertDelivery.service';

const BETWEEN_ROUNDS_MS = 2000;

/**
 * A round delivers whatever is due. Jobs start rounds, and so does a timer in every process: a job
 * can wait behind a long queue, and one that a killed process held stays locked for a while.
 */
@Injectable()
export class DeliveryRounds implements OnModuleInit, OnModuleDestroy {
  private readonly underWay = new Set<Promise<void>>();
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly logger: Logger,
    private readonly runner: JobRunner,
    private readonly delivery: AlertDeliveryService
  ) {}

  onModuleInit(): void {
    this.runner.handle(pushAlertJob, () => this.deliverAllDue());
    this.runner.repeat('deliver_due_alerts', EVERY_MINUTE, () => this.deliverAllDue());
    this.timer = setInterval(() => this.startRound(), BETWEEN_ROUNDS_MS);
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    await Promise.all(this.underWay);
  }

  /** Waits for earlier rounds too, which may have claimed some of what is due. */
  async deliverAllDue(): Promise<void> {
    this.startRound();
    await Promise.all(this.underWay);
  }

  /** Rounds overlap, so that a slow mail server never holds up the next push. */
  private startRound(): void {
    const round: Promise<void> = this.delivery
      .deliverDue()
      .catch((error: unknown) => this.logger.error('Alert delivery failed', error))
      .finally(() => this.underWay.delete(round));
    this.underWay.add(round);
  }
}
