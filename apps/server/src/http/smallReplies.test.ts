import { SERVER_TIME_HEADER } from '@mendalong/shared/rules/clockSkew';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip, gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it } from 'vitest';
import { log } from '#dev/people/readings';
import { openClinic, PASSWORD } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { addVideoPathway } from '#dev/testing/videoPathway';

const server = serverForTests();

let clinic, patient;

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
});

/** The person as a caller who holds today's reply from that address. */
async function holding(person, path) {
  const { headers } = await person.get(path);
  return person.withHeaders({ 'if-none-match': headers.etag });
}

describe('a reply that the caller holds', () => {
  it.each(['/today', '/plan', '/library', '/progress', '/profile'])(
    'is not sent again from %s, though time has passed',
    async (path) => {
      const holder = await holding(patient, path);
      await server.advance({ minutes: 5 });

      expect(await holder.get(path)).toMatchObject({ status: 304, body: '' });
    }
  );

  it('is not sent again to a nurse who reopens the dashboard', async () => {
    const holder = await holding(clinic.nurse, '/dashboard');
    await server.advance({ minutes: 5 });

    expect((await holder.get('/dashboard')).status).toBe(304);
  });

  it('is sent once it has changed', async () => {
    const holder = await holding(patient, '/progress');

    await log(patient, { type: 'weight', value: 71 });

    expect((await holder.get('/progress')).status).toBe(200);
  });

  it('is confirmed with the server’s time, and may still not be stored', async () => {
    const holder = await holding(patient, '/today');

    expect((await holder.get('/today')).headers).toMatchObject({
      [SERVER_TIME_HEADER]: expect.any(String),
      'cache-control': 'no-store',
    });
  });

  it('is not confirmed to someone who has signed out', async () => {
    const holder = await holding(patient, '/today');

    await patient.delete('/account/sessions');

    expect((await holder.get('/today')).status).toBe(401);
  });

  it('goes into the audit log as a view', async () => {
    const path = `/enrolments/${patient.enrolmentId}`;
    const holder = await holding(clinic.nurse.withHeaders({ 'x-automatic': 'true' }), path);

    const { status } = await holder.withHeaders({ 'x-automatic': 'false' }).get(path);

    expect(status).toBe(304);
    expect(
      await server.sql(`select id from audit_log where action = 'read' and not is_automatic`)
    ).toHaveLength(1);
  });
});

describe('compression', () => {
  // The tests' usual client unpacks a reply, and hides that it did.
  async function ask(person, path, { method = 'GET', headers, body } = {}) {
    const allHeaders = { ...person.headers, 'accept-encoding': 'gzip', ...headers };
    const sent = request(server.url + path, { method, headers: allHeaders, agent: false });
    const [reply] = await once(sent.end(body), 'response');
    return reply;
  }

  async function encodingOf(asking) {
    const { statusCode, headers } = (await asking).resume();
    expect(statusCode).toBe(200);
    return headers['content-encoding'];
  }

  it('gives the same reply in gzip', async () => {
    const reply = await ask(patient, '/plan');

    expect(await json(reply.pipe(createGunzip()))).toEqual((await patient.get('/plan')).body);
  });

  it('covers an export that is streamed', async () => {
    const reply = await ask(patient, `/enrolments/${patient.enrolmentId}/fhir`);

    expect(await json(reply.pipe(createGunzip()))).toMatchObject({ resourceType: 'Bundle' });
  });

  it('is left out for a caller who does not ask for it', async () => {
    const headers = { 'accept-encoding': 'identity' };

    expect(await encodingOf(ask(patient, '/plan', { headers }))).toBeUndefined();
  });

  it('leaves out a reply that holds a token', async () => {
    const reply = await ask(server.visitor, '/auth/login', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ identifier: patient.email, password: PASSWORD }),
    });

    expect(await json(reply)).toHaveProperty('token');
  });

  it('leaves out the page that holds an invite’s code', async () => {
    const { code } = await clinic.carerInvite(patient);

    expect(await encodingOf(ask(server.visitor, `/join/${code}`))).toBeUndefined();
  });

  it('leaves out a video', async () => {
    await addVideoPathway(clinic);
    const [{ file_name }] = await server.sql('select file_name from media');

    expect(await encodingOf(ask(clinic.nurse, `/videos/${file_name}`))).toBeUndefined();
  });

  it('is not accepted in a request', async () => {
    const reply = await ask(server.visitor, '/auth/login', {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'content-encoding': 'gzip' },
      body: gzipSync(JSON.stringify({ identifier: patient.email, password: PASSWORD })),
    });

    expect(reply.resume().statusCode).toBe(400);
  });
});
