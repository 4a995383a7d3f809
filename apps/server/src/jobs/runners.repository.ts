import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/database';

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
  async freeJobsOfSilent(db: Queryable, silenceMs: number): Promise<void> {
    await db.run(
      `with silent as (
         delete from job_runners where seen_at < now() - $1::integer * interval '1 ms'
         returning pool_id
       )
       select graphile_worker.force_unlock_workers(array[pool_id]) from silent`,
      [silenceMs]
    );
  }
}
