import { describe, expect, it } from 'vitest';
import { Database } from '#database/database';
import { Client } from '#dev/people/client';
import { LiveClient } from '#dev/people/liveClient';
import { openClinic } from '#dev/testing/clinic';
import { startRelayedServer } from '#dev/testing/relayedServer';
import { Roadblock } from '#dev/testing/roadblock';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';
import { JobRunner } from '#jobs/jobRunner';

const server = serverForTests();

const SHORT_DEADLINES = { connectMs: 1000, statementMs: 900, graceMs: 100, probeMs: 500 };
const EVENTUALLY = { timeout: 30_000 };

async function silenceServer() {
  const silenced = await startRelayedServer(server.running, SHORT_DEADLINES);
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const phone = await LiveClient.connect(clinic.nurse, silenced.url);
  await server.messages();
  // A busy server has several connections in its pool, and each fails once before it is dropped.
  const database = silenced.app.get(Database);
  await Promise.all([1, 2, 3, 4].map(() => database.run('select 1')));
  silenced.relay.fallSilent();
  return { ...silenced, nurse: new Client(silenced.url, clinic.nurse.headers), patient, phone };
}

describe('A server whose link to the database has fallen silent', () => {
  it('tells a request to try again', async () => {
    const { nurse } = await silenceServer();

    expect((await nurse.get('/dashboard')).status).toBe(503);
  });

  it('fails its health check', async () => {
    const { url } = await silenceServer();

    expect((await new Client(url).get('/health')).status).toBe(503);
  });

  it('reads its job queue again once new connections get through', async () => {
    const { app, relay } = await silenceServer();
    const isReadingQueue = () => app.get(JobRunner).isWorking;
    await expect.poll(isReadingQueue, EVENTUALLY).toBe(false);

    relay.carryNewConnections();

    await expect.poll(isReadingQueue, EVENTUALLY).toBe(true);
  });

  it('passes pushes on again once new connections get through', async () => {
    const { relay, patient, phone } = await silenceServer();
    await patient.answer('Pain check', pain(9));
    await server.messages();

    relay.carryNewConnections();

    expect(await phone.firstPush()).toMatchObject({ title: 'High alert' });
  });
});

it('Workers whose first query runs out of time are replaced', async () => {
  const roadblock = await Roadblock.raise(
    server.running.databaseUrl,
    'lock graphile_worker.jobs in share mode'
  );
  const { app } = await startRelayedServer(server.running, { lockMs: 50 });
  const runner = app.get(JobRunner);
  await expect.poll(() => runner.isWorking, EVENTUALLY).toBe(false);
  await roadblock.lift();

  await runner.tend();

  expect(runner.isWorking).toBe(true);
});
