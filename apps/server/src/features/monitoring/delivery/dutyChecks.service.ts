import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '#database/database';
import { LiveService } from '#features/notifications/live/live.service';
import { Clock } from '#services/clock';
import { AlertDeliveryService } from './alertDelivery.service';
import { DutyChecksRepository } from './dutyChecks.repository';

/** Hands alerts over as a provider opens and closes. A check that an outage delays is still made. */
@Injectable()
export class DutyChecksService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly checks: DutyChecksRepository,
    private readonly delivery: AlertDeliveryService,
    private readonly live: LiveService
  ) {}

  /** For a change to the hours, the time zone or who is on call. The check follows the commit. */
  askForCheck(tx: Queryable, providerId: string): Promise<void> {
    return this.checks.schedule(tx, providerId, this.clock.now());
  }

  async checkAllDue(): Promise<void> {
    let wasDue = true;
    while (wasDue) wasDue = await this.database.transaction((tx) => this.checkOne(tx));
  }

  private async checkOne(tx: Queryable): Promise<boolean> {
    const now = this.clock.now();
    const providerId = await this.checks.takeOneDue(tx, now);
    if (!providerId) return false;
    await this.delivery.handOver(tx, providerId);
    await this.live.refreshStaff(tx, providerId);
    await this.checks.scheduleNext(tx, providerId, now);
    return true;
  }
}
