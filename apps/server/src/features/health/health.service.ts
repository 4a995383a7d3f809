import { Injectable } from '@nestjs/common';
import { setTimeout } from 'node:timers/promises';
import { Database } from '../../database/database';
import { unavailable } from '../../errors/reasons';
import { Refusal } from '../../errors/refusal';
import { JobRunner } from '../../jobs/jobRunner';
import { HealthRepository } from './health.repository';

const DATABASE_WAIT_MS = 5000;

@Injectable()
export class HealthService {
  constructor(
    private readonly database: Database,
    private readonly health: HealthRepository,
    private readonly jobRunner: JobRunner
  ) {}

  /** A server whose jobs have stopped still answers requests, but no alert reaches anyone. */
  async requireHealthy(): Promise<void> {
    const hasAnswered = await Promise.race([
      this.health.ping(this.database).then(() => true),
      setTimeout(DATABASE_WAIT_MS, false, { ref: false }),
    ]);
    if (!hasAnswered) throw new Refusal(unavailable);
    if (!this.jobRunner.isWorking) throw new Refusal({ ...unavailable, code: 'jobs_stopped' });
  }
}
