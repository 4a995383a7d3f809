import { describe, expect, it } from 'vitest';
import { Person, signIn } from '../../../dev/people/client';
import { latestCodeIn } from '../../../dev/people/codes';
import { openClinic, PASSWORD } from '../../../dev/testing/clinic';
import { secondServerFor } from '../../../dev/testing/secondServer';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();

const NEW_PASSWORD = 'copper orchard swallow';
const NEW_EMAIL = 'margaret@example.test';

const newPatient = async () => (await openClinic(server)).patient();
const userOf = async (person) => (await person.get('/profile')).body.user;
const secondPhoneOf = async ({ email }) =>
  new Person(server.url, await signIn(server.url, email, PASSWORD));
const trySignIn = (identifier, password) =>
  server.visitor.post('/auth/login', { identifier, password });

it('changes one preference and keeps the others', async () => {
  const patient = await newPatient();

  await patient.put('/account/preferences', { glucoseUnit: 'mmol/L' });

  expect(await userOf(patient)).toMatchObject({
    language: 'en',
    weightUnit: 'lb',
    glucoseUnit: 'mmol/L',
  });
});

it('puts a patient’s new name in the audit log as a change', async () => {
  const patient = await newPatient();

  await patient.put('/account/name', { name: ' Maggie Okafor ' });

  expect((await userOf(patient)).name).toBe('Maggie Okafor');
  expect(
    await server.sql('select action, subject from audit_log where actor_id = $1', [patient.id])
  ).toEqual([{ action: 'change', subject: 'details' }]);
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

    expect((await trySignIn(patient.email, PASSWORD)).status).toBe(401);
    expect((await trySignIn(patient.email, NEW_PASSWORD)).status).toBe(200);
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

    const replies = await Promise.all(
      Array.from({ length: 10 }, () => change(patient, 'a wrong guess'))
    );

    expect(replies.filter(({ status }) => status === 423)).toHaveLength(5);
  });
});

describe('a new address', () => {
  const ask = (person, fields = {}) =>
    person.post('/account/address', {
      channel: 'email',
      address: NEW_EMAIL,
      currentPassword: PASSWORD,
      ...fields,
    });
  const codeSentTo = async (address) => latestCodeIn(await server.messagesTo(address));
  const confirm = (person, code) => person.post('/account/address/confirm', { code });

  it('needs the current password', async () => {
    const reply = await ask(await newPatient(), { currentPassword: 'a wrong guess' });

    expect(reply.body.fields).toMatchObject([{ path: 'currentPassword' }]);
  });

  it('is saved only once the code that was sent to it comes back', async () => {
    const patient = await newPatient();
    await ask(patient, { address: ' Margaret@Example.test' });
    expect((await userOf(patient)).email).toBe(patient.email);

    await confirm(patient, await codeSentTo(NEW_EMAIL));

    expect((await userOf(patient)).email).toBe(NEW_EMAIL);
  });

  it('may be a phone number in its national spelling', async () => {
    const patient = await newPatient();
    await ask(patient, { channel: 'sms', address: '(202) 555-0142' });

    await confirm(patient, await codeSentTo('+12025550142'));

    expect(await userOf(patient)).toMatchObject({ email: patient.email, phone: '+12025550142' });
  });

  it('is never a phone number where no code can be sent to prove it', async () => {
    const patient = await newPatient();
    const withoutSms = await secondServerFor(server.running, { smsSender: null });

    const reply = await ask(withoutSms.withHeaders(patient.headers), {
      channel: 'sms',
      address: '(202) 555-0142',
    });

    expect(reply.body.code).toBe('sms_not_offered');
    expect((await userOf(patient)).phone).toBeNull();
  });

  it('is announced at the old one', async () => {
    const patient = await newPatient();

    await ask(patient);

    expect((await server.messagesTo(patient.email)).at(-1).title).toBe(
      'Your contact details are being changed'
    );
  });

  it('is not saved after five wrong codes', async () => {
    const patient = await newPatient();
    await ask(patient);
    const code = await codeSentTo(NEW_EMAIL);
    const wrongCode = code === '000000' ? '111111' : '000000';
    await Promise.all(Array.from({ length: 5 }, () => confirm(patient, wrongCode)));

    expect((await confirm(patient, code)).status).toBe(400);
  });

  it('is not saved after 10 minutes', async () => {
    const patient = await newPatient();
    await ask(patient);
    const code = await codeSentTo(NEW_EMAIL);
    await server.setClock('2027-03-01T15:11:00Z');

    expect((await confirm(patient, code)).status).toBe(400);
  });

  it('is said to be taken only to someone who can read its mail', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    expect((await ask(patient, { address: clinic.nurse.email })).status).toBe(204);

    const reply = await confirm(patient, await codeSentTo(clinic.nurse.email));

    expect(reply.body.code).toBe('email_taken');
  });
});
