import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { expect, it, onTestFinished, vi } from 'vitest';
import { takeDatabaseDown } from '#dev/databases';
import { serverForTests } from '#dev/testing/serverForTests';
import { openWard } from '#dev/testing/ward';
import { DeliveryRounds } from '#features/monitoring/delivery/deliveryRounds';
import { JobRunner } from '#jobs/jobRunner';

const server = serverForTests();

async function checks() {
  const health = await server.visitor.get('/health');
  const ready = await server.visitor.get('/ready');
  return { health: health.body.code ?? health.status, ready: ready.status };
}

async function stop(part) {
  await server.running.app.get(part).onModuleDestroy();
  onTestFinished(() => server.restart());
}

function letAMinutePass() {
  const now = performance.now.bind(performance);
  const later = vi.spyOn(performance, 'now').mockImplementation(() => now() + MINUTE_MS);
  onTestFinished(() => {
    later.mockRestore();
    return server.restart();
  });
}

it('A process whose jobs have stopped is unhealthy, but ready', async () => {
  await stop(JobRunner);

  expect(await checks()).toEqual({ health: 'jobs_stopped', ready: 200 });
});

it('A process whose delivery rounds have stopped is unhealthy, but ready', async () => {
  await stop(DeliveryRounds);

  expect(await checks()).toEqual({ health: 'delivery_stopped', ready: 200 });
});

it('A process whose every round has failed for a minute is unhealthy', async () => {
  const { reportPain } = await openWard(server);
  await reportPain();
  await server.sql('alter view dispatch_needs rename to mislaid');
  await server.advance({ minutes: 1 });

  letAMinutePass();

  const restore = () => server.sql('alter view mislaid rename to dispatch_needs');
  expect(await checks().finally(restore)).toEqual({ health: 'delivery_stopped', ready: 200 });
});

it('A process with nothing to deliver stays healthy', async () => {
  letAMinutePass();

  await expect.poll(checks, { timeout: 10_000 }).toEqual({ health: 200, ready: 200 });
});

it('A process that cannot reach the database is not ready', async () => {
  const bringBack = await takeDatabaseDown(server.running.databaseUrl);

  const { ready } = await checks().finally(bringBack);

  await server.restart();
  expect(ready).toBe(503);
});
