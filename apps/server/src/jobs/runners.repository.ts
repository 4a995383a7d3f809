import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class RunnersRepository {
  async markAlive(db: Queryable, poolId: string): Promise<void> {
    await db.run(
      `insert into job_runners (pool_id, seen_at) values ($1, now())
       on conflict (pool_id) do update set seen_at = excluded.seen_at`,
      [poolId]
    );
  }

  /** Left to itself, graphile-worker keeps a dead process's jobs locked for four hours. */
  async freeJobsOfDeadRunners(db: Queryable, silenceMs: number): Promise<void> {
    await db.run(
      `with silent as (
         delete from job_runners where seen_at < now() - $1::integer * interval '1 ms'
         returning pool_id
       ), never_heard as (
         select locked_by as pool_id from graphile_worker.jobs
         where locked_at < now() - $1::integer * interval '1 ms'
           and locked_by not in (select pool_id from job_runners)
       )
       select graphile_worker.force_unlock_workers(array[pool_id])
       from (select pool_id from silent union select pool_id from never_heard) dead`,
      [silenceMs]
    );
  }

  /**
   * If the connection drops just as a job is taken, the job stays locked and no worker runs it. This
   * unlocks such jobs, but not while the pool has a recent lock, whose job may be about to start.
   */
  async freeLostJobs(db: Queryable, poolId: string, lostAfterMs: number): Promise<void> {
    await db.run(
      `select graphile_worker.force_unlock_workers(array[$1::text])
       from graphile_worker.jobs where locked_by = $1
       having max(locked_at) < now() - $2::integer * interval '1 ms'`,
      [poolId, lostAfterMs]
    );
  }
}
