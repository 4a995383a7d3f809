import { describe, expect, it } from 'vitest';
import { Person, signIn } from '#dev/people/client';
import { atOnce } from '#dev/testing/atOnce';
import { openClinic, PASSWORD } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const NEW_PASSWORD = 'copper orchard swallow';

const newPatient = async () => (await openClinic(server)).patient();
const secondPhoneOf = async ({ email }) =>
  new Person(server.url, await signIn(server.url, email, PASSWORD));

it('changes one preference and keeps the others', async () => {
  const patient = await newPatient();

  await patient.put('/account/preferences', { glucoseUnit: 'mmol/L' });

  expect(await patient.account()).toMatchObject({
    language: 'en',
    weightUnit: 'lb',
    glucoseUnit: 'mmol/L',
  });
});

it('saves a new name without the spaces around it', async () => {
  const patient = await newPatient();

  await patient.put('/account/name', { name: ' Maggie Okafor ' });

  expect((await patient.account()).name).toBe('Maggie Okafor');
});

it('puts a patient’s new name in the audit log as a change', async () => {
  const patient = await newPatient();

  await patient.put('/account/name', { name: 'Maggie Okafor' });

  expect(
    await server.sql('select action, subject from audit_log where actor_id = $1 order by id', [
      patient.id,
    ])
  ).toEqual([
    { action: 'change', subject: 'enrolment' },
    { action: 'change', subject: 'details' },
  ]);
});

it('signs out everywhere', async () => {
  const patient = await newPatient();
  const secondPhone = await secondPhoneOf(patient);

  await patient.delete('/account/sessions');

  expect((await patient.get('/profile')).status).toBe(401);
  expect((await secondPhone.get('/profile')).status).toBe(401);
});

describe('changing the password', () => {
  const change = (person, currentPassword = PASSWORD, password = NEW_PASSWORD) =>
    person.post('/account/password', { currentPassword, password });

  it('replaces the old one', async () => {
    const patient = await newPatient();

    await change(patient);

    expect((await server.visitor.trySignIn(patient.email, PASSWORD)).status).toBe(401);
    expect((await server.visitor.trySignIn(patient.email, NEW_PASSWORD)).status).toBe(200);
  });

  it('signs out every phone but this one', async () => {
    const patient = await newPatient();
    const secondPhone = await secondPhoneOf(patient);

    await change(patient);

    expect((await patient.get('/profile')).status).toBe(200);
    expect((await secondPhone.get('/profile')).status).toBe(401);
  });

  it('refuses a common one', async () => {
    expect((await change(await newPatient(), PASSWORD, 'qwertyuiop')).body.code).toBe(
      'password_common'
    );
  });

  it('tries only five of ten guesses at the current one', async () => {
    const patient = await newPatient();

    const replies = await atOnce(10, () => change(patient, 'a wrong guess'));

    expect(replies.filter(({ status }) => status === 423)).toHaveLength(5);
  });
});
