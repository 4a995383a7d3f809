import { beforeEach, describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { askForResetCode, askForSignInCode } from '#dev/testing/sentCodes';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const PHONE = '+12025550143';
const BORN = '1950-12-10';

const verify = (code, dateOfBirth) =>
  server.visitor.post('/auth/verify-code', { phone: PHONE, code, dateOfBirth });

describe('a number that staff typed, and that the invite did not go to', () => {
  beforeEach(async () => {
    await (await openClinic(server)).patient({ channel: 'email', phone: PHONE, dateOfBirth: BORN });
  });

  it('does not sign in by a code alone', async () => {
    const code = await askForSignInCode(server, PHONE);

    expect((await verify(code)).body.code).toBe('birth_date_needed');
  });

  it('does not reset the password by a code alone', async () => {
    const code = await askForResetCode(server, PHONE);

    const reply = await server.visitor.post('/auth/reset-password', {
      identifier: PHONE,
      code,
      password: 'copper kettle morning',
    });

    expect(reply.body.code).toBe('birth_date_needed');
  });

  it('allows one guess at the date of birth for each code', async () => {
    const code = await askForSignInCode(server, PHONE);

    await verify(code, '1960-01-01');

    expect((await verify(code, BORN)).body.code).toBe('wrong_code');
  });

  it('needs the date of birth only once', async () => {
    await verify(await askForSignInCode(server, PHONE), BORN);

    expect((await verify(await askForSignInCode(server, PHONE))).status).toBe(200);
  });
});

it('signs in by a code alone at the number that the invite went to', async () => {
  await (await openClinic(server)).patient({ channel: 'sms', phone: PHONE });

  expect((await verify(await askForSignInCode(server, PHONE))).status).toBe(200);
});
