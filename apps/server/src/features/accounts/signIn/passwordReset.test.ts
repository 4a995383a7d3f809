import { describe, expect, it } from 'vitest';
import { atOnce } from '#dev/testing/atOnce';
import { openClinic, PASSWORD } from '#dev/testing/clinic';
import { askForResetCode } from '#dev/testing/sentCodes';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const PHONE = '+12025550143';
const EMAIL = 'ada@example.test';
const BORN = '1950-12-10';
const NEW_PASSWORD = 'copper kettle morning';

const reset = (code, fields = {}) =>
  server.visitor.post('/auth/reset-password', {
    identifier: EMAIL,
    code,
    password: NEW_PASSWORD,
    dateOfBirth: BORN,
    ...fields,
  });

async function addPatient() {
  return (await openClinic(server)).patient({ email: EMAIL, phone: PHONE, dateOfBirth: BORN });
}

describe('a forgotten password', () => {
  it.each([EMAIL, PHONE])('is replaced with a code sent to %s', async (identifier) => {
    await addPatient();

    await reset(await askForResetCode(server, identifier), { identifier });

    expect((await server.visitor.trySignIn(EMAIL, NEW_PASSWORD)).status).toBe(200);
    expect((await server.visitor.trySignIn(EMAIL, PASSWORD)).status).toBe(401);
  });

  it('is reported to its owner when it is replaced', async () => {
    await addPatient();

    await reset(await askForResetCode(server, EMAIL));

    expect((await server.messagesTo(EMAIL)).at(-1).title).toBe('Your password was changed');
  });

  it('signs other phones out when it is replaced', async () => {
    const patient = await addPatient();

    await reset(await askForResetCode(server, EMAIL));

    expect((await patient.get('/today')).status).toBe(401);
  });

  it('can be replaced during a lock, which that lifts', async () => {
    await addPatient();
    await atOnce(5, () => server.visitor.trySignIn(EMAIL, 'a wrong password'));

    await reset(await askForResetCode(server, EMAIL));

    expect((await server.visitor.trySignIn(EMAIL, NEW_PASSWORD)).status).toBe(200);
  });
});

describe('the code for a forgotten password', () => {
  it('works once', async () => {
    await addPatient();
    const code = await askForResetCode(server, EMAIL);
    await reset(code);

    expect((await reset(code)).status).toBe(401);
  });

  it('is voided by a newer one', async () => {
    await addPatient();
    const code = await askForResetCode(server, EMAIL);
    await askForResetCode(server, EMAIL);

    expect((await reset(code)).status).toBe(401);
  });

  it('stops working after 30 minutes', async () => {
    await addPatient();
    const code = await askForResetCode(server, EMAIL);

    await server.advance({ minutes: 30 });

    expect((await reset(code)).status).toBe(401);
  });

  it('outlives a refused password', async () => {
    await addPatient();
    const code = await askForResetCode(server, EMAIL);
    await reset(code, { password: 'qwertyuiop' });

    expect((await reset(code)).status).toBe(200);
  });

  it('opens no other account', async () => {
    const clinic = await openClinic(server);
    await clinic.patient({ email: EMAIL });

    expect(
      (await reset(await askForResetCode(server, EMAIL), { identifier: clinic.nurse.email })).status
    ).toBe(401);
  });
});
