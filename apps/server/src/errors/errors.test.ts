import { expect, it } from 'vitest';
import { takeDatabaseDown } from '#dev/databases';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

it('says so when a body is not JSON', async () => {
  const client = server.visitor.withHeaders({ 'content-type': 'application/json' });

  const reply = await client.post('/auth/login', Buffer.from('{"identifier":'));

  expect(reply).toMatchObject({ status: 400, body: { code: 'malformed_request' } });
});

it('names each field that breaks the contract', async () => {
  const reply = await server.visitor.post('/auth/login', { identifier: 'ada@example.test' });

  expect(reply.body.fields).toEqual([{ path: 'password', reason: 'Please fill this in.' }]);
});

it('gives its reasons in the language of the request', async () => {
  const reply = await server.visitor.withHeaders({ 'accept-language': 'es-MX' }).get('/today');

  expect(reply.body.reason).toBe('Vuelva a iniciar sesión.');
});

it('says that it is unavailable while the database is', async () => {
  const { nurse } = await openClinic(server);
  const bringBack = await takeDatabaseDown(server.running.databaseUrl);

  const reply = await nurse.get('/dashboard').finally(bringBack);

  expect(reply).toMatchObject({ status: 503, body: { code: 'unavailable' } });
});

it.each([
  ['badly encoded', '%'],
  ['far too long', 'x'.repeat(1000)],
])('says in the user’s language that an address that is %s leads nowhere', async (_fault, id) => {
  const visitor = server.visitor.withHeaders({ 'accept-language': 'es' });

  expect(await visitor.get(`/enrolments/${id}`)).toMatchObject({
    status: 404,
    body: { reason: 'No lo hemos encontrado.' },
  });
});
