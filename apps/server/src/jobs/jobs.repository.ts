import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Job } from './job';

const ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

@Injectable()
export class JobsRepository {
  /** The job is committed, or rolled back, with the rest of the transaction. */
  async add<Payload>(tx: Queryable, job: Job<Payload>, payload: Payload): Promise<void> {
    await tx.run('select graphile_worker.add_job($1, $2, max_attempts => $3, flags => $4)', [
      job.name,
      JSON.stringify(payload),
      job.maxAttempts,
      idsIn(payload),
    ]);
  }

  /** As `add`, but these wait behind every other job, so that thousands never hold up a sign-in code. */
  async addInBulk<Payload>(tx: Queryable, job: Job<Payload>, payloads: Payload[]): Promise<void> {
    const jobs = payloads.map((payload) => ({ payload, flags: idsIn(payload) }));
    await tx.run(
      `select count(*) from graphile_worker.add_jobs(array(
         select json_populate_record(null::graphile_worker.job_spec, json_build_object(
           'identifier', $1::text, 'payload', job -> 'payload', 'flags', job -> 'flags',
           'max_attempts', $3::integer, 'priority', 1
         ))
         from json_array_elements($2) as job
       ))`,
      [job.name, JSON.stringify(jobs), job.maxAttempts]
    );
  }

  /** Removes every waiting or failed job whose payload holds one of the ids. */
  async removeAbout(tx: Queryable, ids: string[]): Promise<void> {
    await tx.run(
      'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs where flags ?| $1))',
      [ids]
    );
  }

  /** Removes jobs that used up their attempts that long ago, by the queue's own clock. */
  async removeSpent(db: Queryable, ageMs: number): Promise<void> {
    await db.run(
      `select graphile_worker.complete_jobs(array(
         select id from graphile_worker.jobs
         where attempts >= max_attempts and locked_at is null
           and run_at < now() - $1::integer * interval '1 ms'
       ))`,
      [ageMs]
    );
  }
}

/** The queue's public view shows a job's flags but not its payload, so each id is also a flag. */
function idsIn(payload: unknown): string[] {
  return JSON.stringify(payload).match(ID) ?? [];
}
