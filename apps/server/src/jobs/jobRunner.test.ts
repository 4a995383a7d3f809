import { expect, it, onTestFinished } from 'vitest';
import { Roadblock } from '../../dev/testing/roadblock';
import { serverForTests } from '../../dev/testing/serverForTests';
import { JobRunner } from './jobRunner';

const server = serverForTests();

const tend = () => server.running.app.get(JobRunner).tend();

async function holderOf(task) {
  const [job] = await server.sql(
    'select locked_by from graphile_worker.jobs where task_identifier = $1',
    [task]
  );
  return job.locked_by;
}

function lockAMinuteAgo(task, poolId) {
  return server.sql(
    `update graphile_worker._private_jobs set locked_by = $2, locked_at = now() - interval '1 minute'
     where id in (select id from graphile_worker.jobs where task_identifier = $1)`,
    [task, poolId]
  );
}

async function startSlowJob() {
  const roadblock = await Roadblock.raise(server.running.databaseUrl, 'lock one_time_codes');
  await server.sql(`select graphile_worker.add_job('forget_expired_codes')`);
  await roadblock.reached();
  return { poolId: await holderOf('forget_expired_codes'), finish: () => roadblock.lift() };
}

it('frees a job that was locked for its workers but never reached them', async () => {
  const { poolId, finish } = await startSlowJob();
  await finish();
  await server.messages();
  await server.sql(`select graphile_worker.add_job('lost', run_at => now() + interval '1 day')`);
  await lockAMinuteAgo('lost', poolId);

  await tend();

  await expect.poll(() => holderOf('lost'), { timeout: 15_000 }).toBeNull();
});

it('leaves a job locked while its workers are running it', async () => {
  const { poolId, finish } = await startSlowJob();
  onTestFinished(finish);
  await lockAMinuteAgo('forget_expired_codes', poolId);

  await tend();

  expect(await holderOf('forget_expired_codes')).toBe(poolId);
});
