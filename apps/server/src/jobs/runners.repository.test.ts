import { afterEach, expect, it } from 'vitest';
import { serverForTests } from '#dev/testing/serverForTests';
import { RunnersRepository } from './runners.repository';

const server = serverForTests();
const runners = new RunnersRepository();

async function lockJobForAMinute(poolId) {
  await server.sql(`select graphile_worker.add_job('slow', run_at => now() + interval '1 day')`);
  await server.sql(
    `update graphile_worker._private_jobs set locked_by = $1, locked_at = now() - interval '1 minute'
     where run_at > now() + interval '1 hour'`,
    [poolId]
  );
}

async function holderAfterSweep() {
  await runners.freeJobsOfDeadRunners(server.running.database, 30_000);
  const [job] = await server.sql(
    `select locked_by from graphile_worker.jobs where task_identifier = 'slow'`
  );
  return job.locked_by;
}

afterEach(() => server.sql(`select graphile_worker.force_unlock_workers(array['other'])`));

it('frees the job of workers that died before their first heartbeat', async () => {
  await lockJobForAMinute('other');

  expect(await holderAfterSweep()).toBeNull();
});

it('leaves a long job with workers that are alive', async () => {
  await runners.markAlive(server.running.database, 'other');
  await lockJobForAMinute('other');

  expect(await holderAfterSweep()).toBe('other');
});
