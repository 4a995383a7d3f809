import { once } from 'node:events';
import { request } from 'node:https';
import { createServer } from 'node:net';
import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';
import { takeDatabaseDown } from '#dev/databases';
import { bodyOf, Client } from '#dev/people/client';
import { LiveClient } from '#dev/people/liveClient';
import { portOf } from '#dev/ports';
import { codeSentTo, createProvider, inviteNurse, joinAsStaff } from '#dev/testing/firstAdmin';
import { Installation } from '#dev/testing/installation';

const NO_CERTIFICATE = { TLS_CERT_FILE: '', TLS_KEY_FILE: '' };

let installation;

beforeEach(async () => {
  installation = await Installation.create();
});
afterEach(() => installation.remove());

function expectHealthOf(server) {
  const check = async () => (await new Client(server.url).get('/health')).status;
  return expect.poll(check, { timeout: 30_000, interval: 200 });
}

/** A server that is stuck in the job of inviting a nurse, because its mail server says nothing. */
async function serverInMidJob(nurseEmail) {
  const silentMail = createServer((socket) => socket.on('error', () => socket.destroy()));
  await once(silentMail.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void silentMail.close());

  const code = await createProvider(installation);
  const server = await installation.startServer({
    SMTP_URL: `smtp://127.0.0.1:${portOf(silentMail)}`,
  });
  const connected = once(silentMail, 'connection');
  await bodyOf(inviteNurse(await joinAsStaff(server.url, code), nurseEmail));
  const [mailConnection] = await connected;
  return { server, mailConnection };
}

it('New clinic: the server refuses to start with neither a certificate nor a TLS proxy', async () => {
  const server = installation.run('main', [], NO_CERTIFICATE);

  expect(await server.exitCode).toBe(1);
  expect(server.output).toContain('The server does not run without TLS.');
});

it('New clinic: a database that cannot be reached is explained, with no stack', async () => {
  await takeDatabaseDown(installation.databaseUrl);

  const server = installation.run('main');

  expect(await server.exitCode).toBe(1);
  expect(server.output).toMatch(/^The database cannot be reached\. Check DATABASE_URL\.\n.+\n$/);
});

it('New clinic: health fails while the job runner cannot read its queue', async () => {
  const server = await installation.startServer();
  await expectHealthOf(server).toBe(200);

  await installation.sql('alter schema graphile_worker rename to mislaid');

  await expectHealthOf(server).toBe(503);
});

it('New clinic: health fails while the database is away in mid-job, and then recovers', async () => {
  const { server, mailConnection } = await serverInMidJob('nora@example.test');

  const bringBack = await takeDatabaseDown(installation.databaseUrl);
  mailConnection.end('421 Closing\r\n');
  await server.says(/Job failed/);

  await expectHealthOf(server).toBe(503);
  await bringBack();
  await expectHealthOf(server).toBe(200);
});

it('New clinic: a server that is finishing a job before it stops is no longer ready', async () => {
  const { server } = await serverInMidJob('nora@example.test');
  const check = async () => (await new Client(server.url).get('/ready')).status;

  void server.stop();

  await expect.poll(check, { timeout: 5000 }).toBe(503);
});

it('New clinic: a metrics port that is taken is explained, with no stack', async () => {
  const { port } = new URL((await installation.startServer()).url);

  const second = installation.run('main', [], { METRICS_PORT: port });

  expect(await second.exitCode).toBe(1);
  expect(second.output).toMatch(/^The metrics cannot be served\. .+\n.+\n$/);
});

it('New clinic: a job that a killed server left locked is taken up within a minute', async () => {
  const { server } = await serverInMidJob('nora@example.test');

  await server.kill();
  await installation.sql(`update job_runners set seen_at = seen_at - interval '31 seconds'`);
  await installation.startServer();

  expect(await codeSentTo(installation, 'nora@example.test')).toHaveLength(8);
});

it('New clinic: the server stops cleanly while a live connection is open', async () => {
  const server = await installation.startServer();
  await LiveClient.open(server.url);

  expect(await server.stop()).toBe(0);
});

it('New clinic: a request that is under way is answered before the server stops', async () => {
  const server = await installation.startServer();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const lookUp = request(`${server.url}/invites/preview`, { method: 'POST', headers });
  await once(lookUp, 'continue');

  const stopped = server.stop();
  await server.says(/Stopping/);
  const [reply] = await once(lookUp.end('{"code":"ABCDEFGH"}'), 'response');

  expect(reply.resume().statusCode).toBe(401);
  expect(await stopped).toBe(0);
});

it('New clinic: the operator closes the account of someone who has no app', async () => {
  const email = 'nora@example.test';
  const code = await createProvider(installation, { name: 'Alder Clinic' });
  const server = await installation.startServer();
  await bodyOf(inviteNurse(await joinAsStaff(server.url, code), email));
  const nurse = await joinAsStaff(server.url, await codeSentTo(installation, email));

  const args = ['--address', email, '--provider', 'Alder Clinic'];
  const command = installation.run('requestDeletion', args);

  expect(await command.exitCode).toBe(0);
  expect((await nurse.get('/consent')).status).toBe(401);
});
