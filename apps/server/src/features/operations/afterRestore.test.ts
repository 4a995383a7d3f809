import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { dropDatabase } from '#dev/databases';
import { latestCodeIn } from '#dev/people/codes';
import { openClinic, PASSWORD } from '#dev/testing/clinic';
import { restoreRelease } from '#dev/testing/releasedDatabase';
import { askForResetCode } from '#dev/testing/sentCodes';
import { serverForTests } from '#dev/testing/serverForTests';
import { createTestDatabase } from '#dev/testing/testSettings';

const server = serverForTests();

async function runSql(databaseUrl, sql) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client.query(sql).finally(() => client.end());
}

async function runScript(databaseUrl = server.running.databaseUrl) {
  await runSql(databaseUrl, await readFile('../../deploy/after-restore.sql', 'utf8'));
}

const newPatient = async () => (await openClinic(server)).patient();

async function latestLinkOf(person) {
  const { body } = (await server.messagesTo(person.email)).at(-1);
  return body.match(/\/keep-account\/[\w-]+/)[0];
}

describe('The step after a restore', () => {
  it('signs everyone out', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    const people = [clinic.nurse, patient, await clinic.carer(patient)];

    await runScript();

    const replies = await Promise.all(people.map((person) => person.get('/profile')));
    expect(replies.map(({ status }) => status)).toEqual([401, 401, 401]);
  });

  it('lets people sign in again', async () => {
    const patient = await newPatient();

    await runScript();

    expect((await server.visitor.trySignIn(patient.email, PASSWORD)).status).toBe(200);
  });

  it('cancels unused invites', async () => {
    const invitation = await (await openClinic(server)).invite();

    await runScript();

    expect((await server.visitor.tryRedeem(invitation)).body.code).toBe('invite_ended');
  });

  it('voids a code for a new password', async () => {
    const { email } = await newPatient();
    const code = await askForResetCode(server, email);

    await runScript();

    const reset = { identifier: email, code, password: 'copper lantern meadow' };
    expect((await server.visitor.post('/auth/reset-password', reset)).status).toBe(401);
  });

  it('voids a code for a new address', async () => {
    const patient = await newPatient();
    const address = 'margaret@example.test';
    await patient.post('/account/address', {
      channel: 'email',
      address,
      currentPassword: PASSWORD,
    });
    const code = latestCodeIn(await server.messagesTo(address));

    await runScript();

    const { token } = (await server.visitor.trySignIn(patient.email, PASSWORD)).body;
    const signedIn = server.visitor.withHeaders({ authorization: `Bearer ${token}` });
    expect((await signedIn.post('/account/address/confirm', { code })).status).toBe(400);
  });

  it('replaces the link that cancels a deletion', async () => {
    const patient = await newPatient();
    await patient.requestDeletion();
    const oldLink = await latestLinkOf(patient);

    await runScript();

    expect((await server.visitor.get(oldLink)).status).toBe(404);
    expect((await server.visitor.get(await latestLinkOf(patient))).status).toBe(200);
  });

  it('holds back for a week a purge that has come due', async () => {
    await (await newPatient()).requestDeletion();
    await server.sql(`update deletion_requests set purge_at = now() - interval '1 day'`);

    await runScript();

    const waits = await server.sql(
      'select round(extract(epoch from purge_at - now()) / 86400) as days from deletion_requests'
    );
    expect(waits).toEqual([{ days: 7 }]);
  });

  it('fits a backup of release 0.1.0', async () => {
    const databaseUrl = await createTestDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));
    await restoreRelease(databaseUrl, 22, 'database-022.sql');

    await runScript(databaseUrl);

    expect((await runSql(databaseUrl, 'select from sessions')).rows).toEqual([]);
  });
});
