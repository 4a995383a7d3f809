import { expect, it } from 'vitest';
import { serverForTests } from './serverForTests';

const server = serverForTests();

it('resets the server after a test that left a job which no worker takes', async () => {
  await server.sql(`select graphile_worker.add_job('unknown')`);

  await server.reset();

  const jobs = await server.sql('select task_identifier from graphile_worker.jobs');
  expect(jobs).not.toContainEqual({ task_identifier: 'unknown' });
});
