import { expect, it } from 'vitest';
import { LiveClient } from '#dev/people/liveClient';
import { atOnce } from '#dev/testing/atOnce';
import { openClinic } from '#dev/testing/clinic';
import { Roadblock } from '#dev/testing/roadblock';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

it('tells the colleague who has been named as cover', async () => {
  const clinic = await openClinic(server);
  const cover = await clinic.addStaff({});

  await clinic.nurse.put('/availability', { isAway: true, coverId: cover.id });

  expect(await server.messagesTo(cover.email)).toMatchObject([
    { title: 'You are covering for a colleague' },
  ]);
});

it('refreshes the open list of the colleague who begins to cover', async () => {
  const clinic = await openClinic(server);
  const cover = await clinic.addStaff({});
  const phone = await LiveClient.connect(cover);

  await clinic.nurse.put('/availability', { isAway: true, coverId: cover.id });

  expect(await phone.frame('changed')).toMatchObject({ kind: 'changed' });
});

it('refreshes the open list of the colleague whose cover ends', async () => {
  const clinic = await openClinic(server);
  const cover = await clinic.addStaff({});
  // Not by the route, whose own refresh might arrive late.
  await server.sql('update users set is_away = true, cover_id = $2 where id = $1', [
    clinic.nurse.id,
    cover.id,
  ]);
  const phone = await LiveClient.connect(cover);

  await clinic.nurse.put('/availability', { isAway: false, coverId: null });

  expect(await phone.frame('changed')).toMatchObject({ kind: 'changed' });
});

it('forgets the cover when the nurse is back', async () => {
  const clinic = await openClinic(server);
  const cover = await clinic.addStaff({});
  await clinic.nurse.put('/availability', { isAway: true, coverId: cover.id });

  await clinic.nurse.put('/availability', { isAway: false, coverId: cover.id });

  const { body } = await clinic.nurse.get('/availability');
  expect(body).toMatchObject({ isAway: false, coverId: null });
});

async function awayColleague(clinic) {
  const colleague = await clinic.addStaff({});
  await colleague.put('/availability', { isAway: true, coverId: null });
  return colleague;
}

it.each([
  ['the nurse themselves', (clinic) => clinic.nurse],
  ['a patient', (clinic) => clinic.patient()],
  ['a colleague who is away', awayColleague],
  ['another provider’s nurse', async () => (await openClinic(server)).nurse],
])('refuses %s as cover', async (_who, coverAt) => {
  const clinic = await openClinic(server);
  const cover = await coverAt(clinic);

  const reply = await clinic.nurse.put('/availability', { isAway: true, coverId: cover.id });

  expect(reply.body.code).toBe('cover_not_available');
});

it('refuses one of two nurses who name each other as cover at once', async () => {
  const clinic = await openClinic(server);
  const colleague = await clinic.addStaff({});
  const roadblock = await Roadblock.raise(server.running.databaseUrl, 'lock users in share mode');
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

  const replies = Promise.all([
    clinic.nurse.put('/availability', { isAway: true, coverId: colleague.id }),
    colleague.put('/availability', { isAway: true, coverId: clinic.nurse.id }),
  ]);
  await expect.poll(() => server.sql(waiting), { timeout: 15_000 }).toHaveLength(2);
  await roadblock.lift();

  expect((await replies).map((reply) => reply.status).sort()).toEqual([204, 409]);
});

it('sends a test alert to whoever asked, even while they are away', async () => {
  const nurse = await awayColleague(await openClinic(server));

  await nurse.post('/availability/test-alert');

  expect(await server.messages()).toMatchObject([{ to: nurse.id, title: 'Test alert' }]);
});

it('falls back once, however many test alerts were asked for', async () => {
  const { nurse } = await openClinic(server);
  await atOnce(3, () => nurse.post('/availability/test-alert'));

  await server.advance({ seconds: 45 });

  expect(await server.messagesTo(nurse.email)).toMatchObject([{ title: 'Test alert' }]);
});

it('gives a phone that connects late only the latest test alert', async () => {
  const { nurse } = await openClinic(server);
  await nurse.post('/availability/test-alert');
  await server.advance({ seconds: 1 });
  await nurse.post('/availability/test-alert');
  await server.advance({ seconds: 1 });

  const phone = await LiveClient.connect(nurse);

  expect(phone.pushes).toMatchObject([{ title: 'Test alert' }]);
});
