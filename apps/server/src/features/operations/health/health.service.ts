import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { Config } from '#config/config';
import { Database } from '#database/database';
import { unavailable } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { DeliveryRounds } from '#features/monitoring/delivery/deliveryRounds';
import { JobRunner } from '#jobs/jobRunner';
import { answerWithin } from '../answerWithin';

@Injectable()
export class HealthService implements OnModuleDestroy {
  private isStopping = false;

  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly jobRunner: JobRunner,
    private readonly rounds: DeliveryRounds
  ) {}

  onModuleDestroy(): void {
    this.isStopping = true;
  }

  /** Asks only whether requests can be served, so that stalled jobs do not take the dashboard away. */
  async requireReady(): Promise<void> {
    if (this.isStopping) throw new Refusal(unavailable);
    await answerWithin(this.config.databaseDeadlines.probeMs, this.database.ping());
  }

  /** Without its jobs a process sends no invite or code, and without its rounds no high alert. */
  async requireHealthy(): Promise<void> {
    await this.requireReady();
    if (!this.jobRunner.isWorking) throw new Refusal({ ...unavailable, code: 'jobs_stopped' });
    if (!this.rounds.areWorking) throw new Refusal({ ...unavailable, code: 'delivery_stopped' });
  }
}
