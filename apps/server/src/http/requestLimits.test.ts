import { expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

it('refuses a body of more than 1 MiB', async () => {
  const reply = await server.running.app.inject({
    method: 'POST',
    url: '/auth/login',
    body: { identifier: 'x'.repeat(2 ** 20) },
  });

  expect([reply.statusCode, reply.json().code]).toEqual([413, 'request_too_large']);
});

it('refuses a large draft from a visitor without parsing it', async () => {
  const { pathwayId } = await openClinic(server);

  const reply = await server.running.app.inject({
    method: 'PUT',
    url: `/pathways/${pathwayId}/draft`,
    headers: { 'content-type': 'application/json' },
    body: 'This is not JSON. '.repeat(100_000),
  });

  expect(reply.statusCode).toBe(401);
});

it('refuses a time whose offset no place has', async () => {
  const patient = await (await openClinic(server)).patient();

  const reply = await patient.post('/sync', { sentAt: '2027-03-01T10:00:00+16:00', records: [] });

  expect(reply).toMatchObject({ status: 400, body: { fields: [{ path: 'sentAt' }] } });
});

it('names the limit to a batch of more than 100 records', async () => {
  const patient = await (await openClinic(server)).patient();
  const records = Array.from({ length: 101 }, (_unused, index) => ({ clientId: String(index) }));

  const reply = await patient.post('/sync', { sentAt: await patient.serverTime(), records });

  expect(reply).toMatchObject({
    status: 400,
    body: { reason: 'Send at most 100 entries at a time.' },
  });
});

it('takes a full batch of the longest notes, in the widest characters', async () => {
  const patient = await (await openClinic(server)).patient();
  const record = await patient.taskRecord(await patient.task('Ankle pumps'), {
    note: '膝'.repeat(2000),
  });

  const results = await patient.sync(
    ...Array.from({ length: 100 }, () => ({ ...record, clientId: crypto.randomUUID() }))
  );

  expect(results.filter(({ status }) => status === 'saved')).toHaveLength(100);
});

it('names the limit to a note of more than 2,000 characters', async () => {
  const patient = await (await openClinic(server)).patient();

  expect(await patient.skip('Ankle pumps', 'x'.repeat(2001))).toMatchObject([
    { status: 'refused', reason: 'Use at most 2,000 characters.' },
  ]);
});

it('states a limit for every text and list that a request may hold', async () => {
  const { body } = await server.visitor.get('/openapi.json');
  const unlimited = [];
  const visit = (node, path) => {
    if (typeof node !== 'object' || node === null) return;
    const limit = node.maxLength ?? node.maxItems ?? node.enum ?? node.const ?? node.pattern;
    if (['string', 'array'].includes(node.type) && limit === undefined) unlimited.push(path);
    for (const [key, child] of Object.entries(node)) visit(child, `${path} ${key}`);
  };

  for (const [path, routes] of Object.entries(body.paths)) {
    for (const route of Object.values(routes)) {
      visit(route.requestBody?.content['application/json'], path);
    }
  }

  expect(unlimited).toEqual([]);
});
