import { expect, it } from 'vitest';
import { openClinic } from '../../../dev/testing/clinic';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();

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

it('sends a test alert to whoever asked, even while they are away', async () => {
  const nurse = await awayColleague(await openClinic(server));

  await nurse.post('/availability/test-alert');

  expect(await server.messages()).toMatchObject([{ to: nurse.id, title: 'Test alert' }]);
});

it('falls back once, however many test alerts were asked for', async () => {
  const { nurse } = await openClinic(server);
  await Promise.all([1, 2, 3].map(() => nurse.post('/availability/test-alert')));

  await server.advance({ seconds: 45 });

  expect(await server.messagesTo(nurse.email)).toMatchObject([{ title: 'Test alert' }]);
});

it('sends a patient no test alert', async () => {
  const patient = await (await openClinic(server)).patient();

  expect((await patient.post('/availability/test-alert')).status).toBe(403);
});
