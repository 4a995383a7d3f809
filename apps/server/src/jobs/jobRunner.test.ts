import { expect, it, onTestFinished, vi } from 'vitest';
import { Roadblock } from '#dev/testing/roadblock';
import { serverForTests } from '#dev/testing/serverForTests';
import { openWard } from '#dev/testing/ward';
import { Logger } from '#services/logger';
import { JobRunner } from './jobRunner';

const server = serverForTests();

const tend = () => server.running.app.get(JobRunner).tend();

function queued(task) {
  return server.sql('select locked_by from graphile_worker.jobs where task_identifier = $1', [
    task,
  ]);
}

async function holderOf(task) {
  const [job] = await queued(task);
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

it('logs a job whose payload does not fit', async () => {
  const logError = vi.spyOn(server.running.app.get(Logger), 'error');

  await server.sql(`select graphile_worker.add_job('tell_notice', '{}', max_attempts => 1)`);

  await server.messages();
  expect(logError).toHaveBeenCalledWith('Job failed', expect.anything(), { job: 'tell_notice' });
});

it.each(['phone', 'email'])(
  'sends a queued notice that names no channel to the %s',
  async (address) => {
    const { nurse } = await openWard(server, '+12025550142');
    const payload = { userId: nurse.id, notice: 'patientsHandedOver' };

    await server.sql(`select graphile_worker.add_job('tell_notice', $1)`, [
      JSON.stringify(payload),
    ]);

    expect(await server.messagesTo(nurse[address])).toHaveLength(1);
  }
);

it.each([
  ['removes a job whose last attempt failed 8 days ago', 3, 8, 0],
  ['keeps a job whose last attempt failed 6 days ago', 3, 6, 1],
  ['keeps a job that has an attempt left, however overdue', 2, 8, 1],
])('%s', async (_idea, attempts, daysAgo, jobsLeft) => {
  await server.sql(`select graphile_worker.add_job('old', max_attempts => 3)`);
  await server.sql(
    `update graphile_worker._private_jobs set attempts = $1, run_at = now() - make_interval(days => $2)
     where id in (select id from graphile_worker.jobs where task_identifier = 'old')`,
    [attempts, daysAgo]
  );

  await server.sql(`select graphile_worker.add_job('forget_spent_jobs')`);

  await expect.poll(() => queued('forget_spent_jobs'), { timeout: 15_000 }).toEqual([]);
  expect(await queued('old')).toHaveLength(jobsLeft);
});
