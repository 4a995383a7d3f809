import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { setTimeout } from 'node:timers/promises';
import { Logger } from '#services/logger';
import { AlertDeliveryService } from './alertDelivery.service';
import { DispatchesService } from './dispatches.service';
import { DutyChecksService } from './dutyChecks.service';
import { FallbacksService } from './fallbacks.service';

const BETWEEN_LOOKS_MS = 100;
/** So that an outage of the database does not flood the log. */
const AFTER_FAILED_LOOK_MS = 2000;
/** Long enough to ride out a lost connection or a slow sender. */
const STALLED_AFTER_MS = MINUTE_MS;

/**
 * Every process keeps looking for anything that is due, and then starts a round, which delivers it.
 * This is not a job, because a job can wait behind a long queue, or stay locked by a killed process.
 */
@Injectable()
export class DeliveryRounds implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly underWay = new Set<Promise<boolean>>();
  private readonly stopping = new AbortController();
  private looking?: Promise<void>;
  /** When a look last found nothing due, or a round last ended with no fault. */
  private caughtUpAt = performance.now();

  constructor(
    private readonly logger: Logger,
    private readonly delivery: AlertDeliveryService,
    private readonly dispatches: DispatchesService,
    private readonly dutyChecks: DutyChecksService,
    private readonly fallbacks: FallbacksService
  ) {}

  get areWorking(): boolean {
    if (this.stopping.signal.aborted) return false;
    return performance.now() - this.caughtUpAt < STALLED_AFTER_MS;
  }

  onApplicationBootstrap(): void {
    this.looking = this.keepLooking();
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping.abort();
    await this.looking;
    await Promise.all(this.underWay);
  }

  /**
   * Rounds overlap, and so do their parts, so that a slow sender holds up nothing else. This one
   * ends with the others, which may have claimed some of what is due.
   */
  async deliverAllDue(): Promise<void> {
    const successes = await Promise.all([
      this.track(this.delivery.escalateDue().finally(() => this.dispatches.pushAllDue())),
      this.track(this.dutyChecks.checkAllDue().finally(() => this.dispatches.pushAllDue())),
      this.track(this.fallbacks.sendDue()),
    ]);
    if (successes.every(Boolean)) this.caughtUpAt = performance.now();
    while (this.underWay.size > 0) await Promise.all(this.underWay);
  }

  private async keepLooking(): Promise<void> {
    const { signal } = this.stopping;
    let pauseMs = BETWEEN_LOOKS_MS;
    while (await setTimeout(pauseMs, true, { signal }).catch(() => false)) {
      try {
        if (await this.dispatches.isAnythingDue()) void this.deliverAllDue();
        else this.caughtUpAt = performance.now();
        pauseMs = BETWEEN_LOOKS_MS;
      } catch (error) {
        this.logger.error('Alert delivery failed', error);
        pauseMs = AFTER_FAILED_LOOK_MS;
      }
    }
  }

  /** False if the work failed. */
  private track(work: Promise<void>): Promise<boolean> {
    const tracked: Promise<boolean> = work
      .then(() => true)
      .catch((error: unknown) => {
        this.logger.error('Alert delivery failed', error);
        return false;
      })
      .finally(() => this.underWay.delete(tracked));
    this.underWay.add(tracked);
    return tracked;
  }
}
