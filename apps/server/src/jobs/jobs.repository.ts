import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/database';
import type { Job } from './job';

@Injectable()
export class JobsRepository {
  /** The job is committed, or rolled back, with the rest of the transaction. */
  async add<Payload>(tx: Queryable, job: Job<Payload>, payload: Payload): Promise<void> {
    await tx.run('select graphile_worker.add_job($1, $2, max_attempts => $3)', [
      job.name,
      JSON.stringify(payload),
      job.maxAttempts,
    ]);
  }
}
