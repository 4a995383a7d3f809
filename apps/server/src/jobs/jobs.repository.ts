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

  /** As `add`, but these wait behind every other job, so that thousands never hold up a high alert. */
  async addInBulk<Payload>(tx: Queryable, job: Job<Payload>, payloads: Payload[]): Promise<void> {
    await tx.run(
      `select count(*) from graphile_worker.add_jobs(array(
         select json_populate_record(null::graphile_worker.job_spec, json_build_object(
           'identifier', $1::text, 'payload', payload, 'max_attempts', $3::integer, 'priority', 1
         ))
         from json_array_elements($2) as payload
       ))`,
      [job.name, JSON.stringify(payloads), job.maxAttempts]
    );
  }
}
