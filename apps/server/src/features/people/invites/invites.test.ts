import { expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const enrol = async (clinic, options) =>
  clinic.nurse.post('/enrolments', await clinic.enrolRequest(options));

it('texts the invite to a number typed in its national spelling', async () => {
  const clinic = await openClinic(server);

  await enrol(clinic, { channel: 'sms', phone: '202 555 0143' });

  expect(await server.messages()).toMatchObject([{ channel: 'sms', to: '+12025550143' }]);
});

it.each([
  ['\u202d(202) 555-0143\u202c', '+12025550143'],
  ['(+44) 7700 900123', '+447700900123'],
])('texts the invite to a number pasted as %j', async (phone, to) => {
  await enrol(await openClinic(server), { channel: 'sms', phone });

  expect(await server.messages()).toMatchObject([{ to }]);
});

it('asks for the area code of a Canadian number that has none', async () => {
  const reply = await enrol(await openClinic(server, { country: 'CA' }), { phone: '555-0143' });

  expect(reply.body.fields).toEqual([
    { path: 'phone', reason: 'Enter a full phone number, with its area code.' },
  ]);
});

it('writes the invite in the patient’s language', async () => {
  const clinic = await openClinic(server);

  await enrol(clinic, { language: 'es' });

  expect(await server.messages()).toMatchObject([{ title: 'Su invitación a Mendalong' }]);
});

it('keeps the treatment out of the invite', async () => {
  const clinic = await openClinic(server);

  await clinic.invite();

  expect(JSON.stringify(await server.messages())).not.toMatch(/Knee replacement/);
});

it('sends the invite once the mail server is back', async () => {
  const clinic = await openClinic(server);
  await server.setChannelsDown(['email']);
  await enrol(clinic, { email: 'ada@example.test' });

  await server.setChannelsDown([]);
  await server.advance({ minutes: 1 });

  expect(await server.messagesTo('ada@example.test')).toHaveLength(1);
});
