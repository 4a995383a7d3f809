import { describe, expect, it } from 'vitest';
import { latestCodeIn } from '../../../dev/people/codes';
import { openClinic, PASSWORD } from '../../../dev/testing/clinic';
import { secondServerFor } from '../../../dev/testing/secondServer';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();

const PHONE = '+12025550143';
const EMAIL = 'ada@example.test';
const BORN = '1950-12-10';
const NEW_PASSWORD = 'copper kettle morning';

const post = (path, body) => server.visitor.post(`/auth/${path}`, body);
const logIn = (password) => post('login', { identifier: EMAIL, password });
const verify = (code, fields = {}) =>
  post('verify-code', { phone: PHONE, code, dateOfBirth: BORN, ...fields });
const reset = (code, fields = {}) =>
  post('reset-password', {
    identifier: EMAIL,
    code,
    password: NEW_PASSWORD,
    dateOfBirth: BORN,
    ...fields,
  });
const otherThan = (code) => (code === '000000' ? '111111' : '000000');
const times = (count, request) => Promise.all(Array.from({ length: count }, request));

async function addPatient(clinicName = 'Alder Clinic') {
  const clinic = await openClinic(server, { name: clinicName });
  return clinic.patient({ email: EMAIL, phone: PHONE, dateOfBirth: BORN });
}

async function smsCode(phone = PHONE) {
  await post('sms-code', { phone });
  return latestCodeIn(await server.messagesTo(PHONE));
}

async function resetCode(identifier = EMAIL) {
  await post('reset-code', { identifier });
  return latestCodeIn(await server.messagesTo(identifier));
}

describe('a code by SMS', () => {
  it('signs in the owner of a number, however it is spelled', async () => {
    const patient = await addPatient();

    const reply = await verify(await smsCode('(202) 555-0143'), { phone: '202 555 0143' });

    expect(reply.body.profile.user.id).toBe(patient.id);
  });

  it('works once, even when it is sent twice at once', async () => {
    await addPatient();
    const code = await smsCode();

    const replies = await times(2, () => verify(code));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('stops working after 10 minutes', async () => {
    await addPatient();
    const code = await smsCode();

    await server.advance({ minutes: 10 });

    expect(await verify(code)).toMatchObject({ status: 401, body: { code: 'wrong_code' } });
  });

  it('shares the count of failures with passwords, and a new code does not reset it', async () => {
    await addPatient();
    await times(4, () => logIn('a wrong password'));
    await verify(otherThan(await smsCode()));

    expect((await verify(await smsCode())).status).toBe(423);
  });

  it('is not sent to someone who is only invited, and the reply does not say so', async () => {
    await (await openClinic(server)).invite({ phone: PHONE });

    expect((await post('sms-code', { phone: PHONE })).status).toBe(204);
    expect(await server.messagesTo(PHONE)).toEqual([]);
  });

  it('is not offered by a server with no SMS sender', async () => {
    await addPatient();
    const visitor = await secondServerFor(server.running, { smsSender: null });

    const reply = await visitor.post('/auth/sms-code', { phone: PHONE });

    expect(reply.body.code).toBe('sms_not_offered');
    expect((await visitor.get('/auth/options')).body).toEqual({ offersSms: false });
  });

  it('is not used up by the question of which provider', async () => {
    await addPatient();
    await addPatient('Birch Clinic');
    const code = await smsCode();
    const { providers } = (await verify(code)).body;

    const reply = await verify(code, { providerId: providers[1].id });

    expect(reply.body.profile.provider.name).toBe('Birch Clinic');
  });
});

describe('a forgotten password', () => {
  it.each([EMAIL, PHONE])('is replaced with a code sent to %s', async (identifier) => {
    await addPatient();

    await reset(await resetCode(identifier), { identifier });

    expect((await logIn(NEW_PASSWORD)).status).toBe(200);
    expect((await logIn(PASSWORD)).status).toBe(401);
  });

  it('signs other phones out when it is replaced', async () => {
    const patient = await addPatient();

    await reset(await resetCode());

    expect((await patient.get('/today')).status).toBe(401);
  });

  it('can be replaced during a lock, which that lifts', async () => {
    await addPatient();
    await times(5, () => logIn('a wrong password'));

    await reset(await resetCode());

    expect((await logIn(NEW_PASSWORD)).status).toBe(200);
  });
});

describe('the code for a forgotten password', () => {
  it('works once', async () => {
    await addPatient();
    const code = await resetCode();
    await reset(code);

    expect((await reset(code)).status).toBe(401);
  });

  it('is voided by a newer one', async () => {
    await addPatient();
    const code = await resetCode();
    await resetCode();

    expect((await reset(code)).status).toBe(401);
  });

  it('stops working after 30 minutes', async () => {
    await addPatient();
    const code = await resetCode();

    await server.advance({ minutes: 30 });

    expect((await reset(code)).status).toBe(401);
  });

  it('outlives a refused password', async () => {
    await addPatient();
    const code = await resetCode();
    await reset(code, { password: 'qwertyuiop' });

    expect((await reset(code)).status).toBe(200);
  });

  it('opens no other account', async () => {
    const clinic = await openClinic(server);
    await clinic.patient({ email: EMAIL });

    expect((await reset(await resetCode(), { identifier: clinic.nurse.email })).status).toBe(401);
  });
});

describe('a number that staff typed, and that the invite did not go to', () => {
  const noBirthDate = { dateOfBirth: undefined };

  it('does not sign in by a code alone', async () => {
    await addPatient();

    expect((await verify(await smsCode(), noBirthDate)).body.code).toBe('birth_date_needed');
  });

  it('does not reset the password by a code alone', async () => {
    await addPatient();

    const reply = await reset(await resetCode(PHONE), { identifier: PHONE, ...noBirthDate });

    expect(reply.body.code).toBe('birth_date_needed');
  });

  it('allows one guess at the date of birth for each code', async () => {
    await addPatient();
    const code = await smsCode();

    await verify(code, { dateOfBirth: '1960-01-01' });

    expect((await verify(code)).body.code).toBe('wrong_code');
  });

  it('needs the date of birth only once', async () => {
    await addPatient();
    await verify(await smsCode());

    expect((await verify(await smsCode(), noBirthDate)).status).toBe(200);
  });
});

it('signs in by a code alone at the number that the invite went to', async () => {
  await (await openClinic(server)).patient({ channel: 'sms', phone: PHONE });

  expect((await verify(await smsCode(), { dateOfBirth: undefined })).status).toBe(200);
});
