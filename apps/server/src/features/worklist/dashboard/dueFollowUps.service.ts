import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '#database/database';
import { LiveService } from '#features/notifications/live/live.service';
import { EVERY_MINUTE, JobRunner } from '#jobs/jobRunner';
import { Clock } from '#services/clock';
import { DueFollowUpsRepository } from './dueFollowUps.repository';

/** No request marks the moment at which a follow-up comes due, so a job tells the open dashboards. */
@Injectable()
export class DueFollowUpsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly followUps: DueFollowUpsRepository,
    private readonly live: LiveService,
    private readonly runner: JobRunner
  ) {}

  onModuleInit(): void {
    this.runner.repeat('announce_due_follow_ups', EVERY_MINUTE, () => this.announce());
  }

  private announce(): Promise<void> {
    return this.database.transaction(async (tx) => {
      for (const providerId of await this.followUps.takeNewlyDue(tx, this.clock.now())) {
        await this.live.refreshStaff(tx, providerId);
      }
    });
  }
}
