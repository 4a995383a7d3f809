import { Injectable } from '@nestjs/common';
import { setTimeout } from 'node:timers/promises';
import { Config } from '#config/config';
import { Database } from '#database/database';
import { unavailable } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { JobRunner } from '#jobs/jobRunner';

@Injectable()
export class HealthService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly jobRunner: JobRunner
  ) {}

  /** Checks the jobs too. Without them requests still work, but no invite or sign-in code is sent. */
  async requireHealthy(): Promise<void> {
    const hasAnswered = await Promise.race([
      this.database.ping().then(() => true),
      setTimeout(this.config.databaseDeadlines.probeMs, false, { ref: false }),
    ]);
    if (!hasAnswered) throw new Refusal(unavailable);
    if (!this.jobRunner.isWorking) throw new Refusal({ ...unavailable, code: 'jobs_stopped' });
  }
}
