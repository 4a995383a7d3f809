import { once } from 'node:events';
import { request } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { Roadblock } from '#dev/testing/roadblock';
import { serverForTests } from '#dev/testing/serverForTests';
import { largeUploadTurns, proofTurns } from './queues';

const server = serverForTests();
const LARGE_JSON = JSON.stringify({ padding: 'x'.repeat(2 ** 21) });

function begin(method, path, body, headers = {}) {
  const outgoing = request(server.url + path, {
    method,
    headers: { 'content-type': 'application/json', 'content-length': body.length, ...headers },
  });
  outgoing.on('error', () => undefined);
  onTestFinished(() => void outgoing.destroy());
  return outgoing;
}

function spyOnTurns(turns) {
  const take = vi.spyOn(turns, 'take');
  onTestFinished(() => take.mockRestore());
  return take;
}

it('answers a large save while two others are still arriving', async () => {
  const clinic = await openClinic(server);
  const beginSave = async () => {
    const { signedIn } = await clinic.addStaff({ role: 'admin' });
    const headers = { authorization: `Bearer ${signedIn.token}` };
    return begin('PUT', `/pathways/${clinic.pathwayId}/draft`, LARGE_JSON, headers);
  };
  const take = spyOnTurns(largeUploadTurns);
  (await beginSave()).write('{');
  (await beginSave()).write('{');
  await expect.poll(() => take.mock.calls).toHaveLength(2);

  const [reply] = await once((await beginSave()).end(LARGE_JSON), 'response');

  expect(reply.resume().statusCode).toBe(400);
});

it('does not check the password of someone who hung up while waiting', async () => {
  const login = { identifier: 'ada@example.test', password: 'Not the password' };
  const roadblock = await Roadblock.raise(server.running.databaseUrl, 'lock users');
  const take = spyOnTurns(proofTurns);
  const ahead = [1, 2].map(() => server.visitor.post('/auth/login', login));
  await expect.poll(() => take.mock.calls).toHaveLength(2);
  const body = JSON.stringify(login);
  const leaver = begin('POST', '/auth/login', body).end(body);
  await expect.poll(() => take.mock.calls).toHaveLength(3);

  leaver.destroy();
  await expect.poll(() => take.mock.calls[2][1].hasGone()).toBe(true);
  await roadblock.lift();
  await Promise.all(ahead);

  await expect(take.mock.results[2].value).rejects.toMatchObject({ reason: { code: 'busy' } });
});
