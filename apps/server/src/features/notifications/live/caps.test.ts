import { TOO_MANY_CONNECTIONS } from '@mendalong/shared/contracts/live';
import { expect, it } from 'vitest';
import { LiveClient } from '#dev/people/liveClient';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { LiveService } from './live.service';

const server = serverForTests();

async function inOrder(count, open) {
  const phones = [];
  while (phones.length < count) phones.push(await open());
  return phones;
}

async function expectStillServed(phones) {
  await server.running.app.get(LiveService).sendHeartbeats();
  const frames = await Promise.all(phones.map((phone) => phone.frame('heartbeat')));
  expect(frames).toEqual(phones.map(() => ({ kind: 'heartbeat' })));
}

it('keeps the newest three connections of a session', async () => {
  const { nurse } = await openClinic(server);

  const [oldest, ...others] = await inOrder(4, () => LiveClient.connect(nurse));

  expect(await oldest.closed).toBe(TOO_MANY_CONNECTIONS);
  await expectStillServed(others);
});

it('keeps the newest ten connections of a user', async () => {
  const clinic = await openClinic(server);

  const [oldest, ...others] = await inOrder(11, async () => {
    await clinic.signNurseIn();
    return LiveClient.connect(clinic.nurse);
  });

  expect(await oldest.closed).toBe(TOO_MANY_CONNECTIONS);
  await expectStillServed(others);
});

it('leaves a user’s other phone connected while one session opens many', async () => {
  const clinic = await openClinic(server);
  const otherPhone = await LiveClient.connect(clinic.nurse);
  await clinic.signNurseIn();

  await inOrder(20, () => LiveClient.connect(clinic.nurse));

  await expectStillServed([otherPhone]);
});

it('drops no phone when 600 have connected and have yet to say hello', async () => {
  const phones = await inOrder(600, () => LiveClient.open(server.url));

  expect(phones.filter(({ socket }) => socket.readyState === socket.OPEN)).toHaveLength(600);
  phones.forEach(({ socket }) => socket.terminate());
});
