import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import { unavailable } from '../../errors/reasons';
import { Refusal } from '../../errors/refusal';
import { JobRunner } from '../../jobs/jobRunner';
import { HealthRepository } from './health.repository';

@Injectable()
export class HealthService {
  constructor(
    private readonly database: Database,
    private readonly health: HealthRepository,
    private readonly jobRunner: JobRunner
  ) {}

  /** A server whose jobs have stopped still answers requests, but no alert reaches anyone. */
  async requireHealthy(): Promise<void> {
    await this.health.ping(this.database);
    if (!this.jobRunner.isWorking) throw new Refusal({ ...unavailable, code: 'jobs_stopped' });
  }
}
