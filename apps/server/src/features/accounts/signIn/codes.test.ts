import { describe, expect, it } from 'vitest';
import { latestCodeIn } from '#dev/people/codes';
import { atOnce } from '#dev/testing/atOnce';
import { openClinic } from '#dev/testing/clinic';
import { secondServerFor } from '#dev/testing/secondServer';
import { askForSignInCode } from '#dev/testing/sentCodes';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const PHONE = '+12025550143';
const EMAIL = 'ada@example.test';
const BORN = '1950-12-10';

const verify = (code, fields = {}) =>
  server.visitor.post('/auth/verify-code', { phone: PHONE, code, dateOfBirth: BORN, ...fields });
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function addPatient(clinicName = 'Alder Clinic') {
  const clinic = await openClinic(server, { name: clinicName });
  return clinic.patient({ email: EMAIL, phone: PHONE, dateOfBirth: BORN });
}

describe('a code by SMS', () => {
  it('signs in the owner of a number, however it is spelled', async () => {
    const patient = await addPatient();
    await server.visitor.post('/auth/sms-code', { phone: '(202) 555-0143' });
    const code = latestCodeIn(await server.messagesTo(PHONE));

    const reply = await verify(code, { phone: '202 555 0143' });

    expect(reply.body.profile.user.id).toBe(patient.id);
  });

  it('works once, even when it is sent twice at once', async () => {
    await addPatient();
    const code = await askForSignInCode(server, PHONE);

    const replies = await atOnce(2, () => verify(code));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('stops working after 10 minutes', async () => {
    await addPatient();
    const code = await askForSignInCode(server, PHONE);

    await server.advance({ minutes: 10 });

    expect(await verify(code)).toMatchObject({ status: 401, body: { code: 'wrong_code' } });
  });

  it('shares the count of failures with passwords, and a new code does not reset it', async () => {
    await addPatient();
    await atOnce(4, () => server.visitor.trySignIn(EMAIL, 'a wrong password'));
    await verify(otherThan(await askForSignInCode(server, PHONE)));

    expect((await verify(await askForSignInCode(server, PHONE))).status).toBe(423);
  });

  it('is not sent to someone who is only invited, and the reply does not say so', async () => {
    await (await openClinic(server)).invite({ phone: PHONE });

    expect((await server.visitor.post('/auth/sms-code', { phone: PHONE })).status).toBe(204);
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
    const code = await askForSignInCode(server, PHONE);
    const { providers } = (await verify(code)).body;

    const reply = await verify(code, { providerId: providers[1].id });

    expect(reply.body.profile.provider.name).toBe('Birch Clinic');
  });
});
