import { once } from 'node:events';
import { expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { Config } from '#config/config';
import { atOnce } from '#dev/testing/atOnce';
import { secondServerFor } from '#dev/testing/secondServer';
import { serverForTests } from '#dev/testing/serverForTests';
import { LIMITS } from '#rateLimits/limits';

const server = serverForTests();

// The tests' requests come from 127.0.0.1, so with any other address they have gone round the proxy.
function behindProxyAt(address) {
  const config = { ...server.running.app.get(Config), tlsProxies: [address] };
  return secondServerFor(server.running, { config });
}

function guessCode(visitor, forwardedFor) {
  const headers = { 'x-forwarded-proto': 'https', 'x-forwarded-for': forwardedFor };
  return visitor.withHeaders(headers).post('/invites/preview', { code: 'ABCDEFGH' });
}

function useUpGuesses(visitor, forwardedFor) {
  return atOnce(LIMITS.guessedCodesByNetwork.uses, () => guessCode(visitor, forwardedFor));
}

it('limits each client behind the proxy apart', async () => {
  const proxy = await behindProxyAt('127.0.0.1');

  await useUpGuesses(proxy, '203.0.113.7');

  expect((await guessCode(proxy, '203.0.113.8')).status).toBe(401);
});

it('goes by the address that the proxy added, and not one that the client claims', async () => {
  const proxy = await behindProxyAt('127.0.0.1');

  await useUpGuesses(proxy, '203.0.113.7');

  expect((await guessCode(proxy, '203.0.113.8, 203.0.113.7')).status).toBe(429);
});

it('ignores a forwarded address where no proxy is declared', async () => {
  await useUpGuesses(server.visitor, '203.0.113.7');

  expect((await guessCode(server.visitor, '203.0.113.8')).status).toBe(429);
});

it('refuses a plain request that has gone round the proxy', async () => {
  const direct = await behindProxyAt('192.0.2.1');

  const reply = await guessCode(direct, '203.0.113.7');

  expect(reply).toMatchObject({ status: 403, body: { code: 'tls_needed' } });
});

it('refuses a request that reached the proxy without TLS', async () => {
  const proxy = await behindProxyAt('127.0.0.1');

  const reply = await proxy.withHeaders({ 'x-forwarded-proto': 'http' }).get('/today');

  expect(reply.status).toBe(403);
});

it('answers a health check that comes direct', async () => {
  const direct = await behindProxyAt('192.0.2.1');

  expect((await direct.get('/health')).status).toBe(200);
  expect((await direct.get('/ready')).status).toBe(200);
});

it('refuses a live connection that reached the proxy without TLS', async () => {
  const proxy = await behindProxyAt('127.0.0.1');

  const socket = new WebSocket(`${proxy.apiUrl}/live`, {
    headers: { 'x-forwarded-proto': 'http' },
  });

  await expect(once(socket, 'open')).rejects.toThrow('socket hang up');
});
