import { once } from 'node:events';
import { createServer } from 'node:http';
import { SERVER_TIME_HEADER } from '@mendalong/shared/rules/clockSkew';
import { z } from 'zod';
import { ApiClient } from './client';

const server = createServer((_request, response) => {
  response.setHeader(SERVER_TIME_HEADER, '2027-03-01T12:00:00Z');
  response.end(JSON.stringify({ title: 'Ankle pumps' }));
});
let api;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  api = new ApiClient(
    { apiUrl: `http://127.0.0.1:${server.address().port}`, appVersion: '0.2.0' },
    { identity: () => ({ token: null, language: 'en' }), onAnswer() {}, onFailure() {} }
  );
});

afterAll(() => once(server.close(), 'close'));

it('reads a reply that was stored under a looser limit', async () => {
  const reply = await api.get('/task', z.object({ title: z.string().max(5) }));

  expect(reply).toEqual({ title: 'Ankle pumps' });
});

it('fails a write whose reply has another shape', async () => {
  const write = api.post('/task', {}, z.object({ id: z.string() }));

  await expect(write).rejects.toThrow(z.ZodError);
});
