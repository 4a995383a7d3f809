import { expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { openClinic } from '#dev/testing/clinic';
import { Roadblock } from '#dev/testing/roadblock';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const enrol = async (clinic, options) =>
  clinic.nurse.post('/enrolments', await clinic.enrolRequest(options));

it('refuses a different person on a taken e-mail address, whatever its case', async () => {
  const clinic = await openClinic(server);
  await enrol(clinic, { email: 'ada@example.test' });

  const reply = await enrol(clinic, { name: 'Ben Ito', email: 'ADA@example.test' });

  expect(reply.body.code).toBe('email_taken');
});

it('refuses a different person on a taken phone number, however it is spelt', async () => {
  const clinic = await openClinic(server);
  await enrol(clinic, { phone: '+12025550143' });

  const reply = await enrol(clinic, { name: 'Ben Ito', phone: '(202) 555-0143' });

  expect(reply.body.code).toBe('phone_taken');
});

it('gives a returning patient a second enrolment on the same account', async () => {
  const clinic = await openClinic(server);
  const { email, id } = await clinic.patient();

  await enrol(clinic, { name: 'margaret okafor', email, stageDay: -5 });

  expect(await server.sql('select id from enrolments where patient_id = $1', [id])).toHaveLength(2);
});

it('gives a returning patient the language that they are enrolled in', async () => {
  const clinic = await openClinic(server);
  const { email } = await clinic.patient();

  const second = await clinic.invite({ email, stageDay: -5, language: 'es' });

  expect((await clinic.nurse.detailOf(second)).language).toBe('es');
});

it('leaves a returning patient their language when none is named', async () => {
  const clinic = await openClinic(server);
  const { email } = await clinic.patient({ language: 'es' });

  const second = await clinic.invite({ email, stageDay: -5, language: undefined });

  expect((await clinic.nurse.detailOf(second)).language).toBe('es');
});

it('enrols two people who share a name and a date of birth', async () => {
  const clinic = await openClinic(server);
  await enrol(clinic, { email: 'first@example.test' });

  await enrol(clinic, { email: 'second@example.test' });

  expect(await clinic.nurse.dashboard()).toHaveLength(2);
});

it('does not enrol twice when the same request is repeated', async () => {
  const clinic = await openClinic(server);
  await enrol(clinic, { email: 'ada@example.test' });

  expect((await enrol(clinic, { email: 'ada@example.test' })).body.code).toBe('already_enrolled');
});

it('refuses a date of birth in the future', async () => {
  const clinic = await openClinic(server);

  expect((await enrol(clinic, { dateOfBirth: '2052-04-17' })).body.fields).toMatchObject([
    { path: 'dateOfBirth' },
  ]);
});

it('refuses another provider’s pathway', async () => {
  const clinic = await openClinic(server);
  const { pathwayId } = await openClinic(server);

  expect((await enrol(clinic, { pathwayId })).status).toBe(404);
});

it('gives no patient to a nurse who is deactivated while enrolling them', async () => {
  const clinic = await openClinic(server);
  const admin = await clinic.addStaff({ role: 'admin' });
  const request = await clinic.enrolRequest({});
  const roadblock = await Roadblock.raise(server.running.databaseUrl, 'lock pathways');
  const enrolling = clinic.nurse.post('/enrolments', request);
  await roadblock.reached();

  await bodyOf(admin.post(`/staff/${clinic.nurse.id}/deactivation`, {}));
  await roadblock.lift();
  await enrolling;

  expect(await admin.dashboard({ scope: 'all' })).toEqual([]);
});
