import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { EVERY_MINUTE, JobRunner } from '#jobs/jobRunner';
import { Logger } from '#services/logger';
import { pushAlertJob } from './alertDelivery.jobs';
import { AlertDeliveryService } from './alertDelivery.service';
import { DispatchesService } from './dispatches.service';
import { FallbacksService } from './fallbacks.service';

const BETWEEN_ROUNDS_MS = 2000;

/**
 * A round delivers whatever is due. Jobs start rounds, and so does a timer in every process: a job
 * can wait behind a long queue, and one that a killed process held stays locked for a while.
 */
@Injectable()
export class DeliveryRounds implements OnModuleInit, OnModuleDestroy {
  private readonly rounds = new Set<Promise<void>>();
  private readonly pushes = new Set<Promise<void>>();
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly logger: Logger,
    private readonly runner: JobRunner,
    private readonly dispatches: DispatchesService,
    private readonly delivery: AlertDeliveryService,
    private readonly fallbacks: FallbacksService
  ) {}

  onModuleInit(): void {
    this.runner.handle(pushAlertJob, () => this.pushAllDue());
    this.runner.repeat('deliver_due_alerts', EVERY_MINUTE, () => this.deliverAllDue());
    this.timer = setInterval(() => this.startRound(), BETWEEN_ROUNDS_MS);
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    await Promise.all(this.rounds);
  }

  /** Waits for earlier rounds too, which may have claimed some of what is due. */
  async deliverAllDue(): Promise<void> {
    this.startRound();
    await Promise.all(this.rounds);
  }

  /** The same for pushes alone. Every alert adds a job for this, so it must wait for no sender. */
  private async pushAllDue(): Promise<void> {
    this.track(this.pushes, this.dispatches.pushAllDue());
    await Promise.all(this.pushes);
  }

  /** Rounds overlap, and so do their two halves, so that a slow sender holds up nothing else. */
  private startRound(): void {
    this.track(
      this.rounds,
      this.delivery.escalateDue().finally(() => this.pushAllDue())
    );
    this.track(this.rounds, this.fallbacks.sendDue());
  }

  private track(underWay: Set<Promise<void>>, work: Promise<void>): void {
    const tracked: Promise<void> = work
      .catch((error: unknown) => this.logger.error('Alert delivery failed', error))
      .finally(() => underWay.delete(tracked));
    underWay.add(tracked);
  }
}
