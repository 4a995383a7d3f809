import { expect, it } from 'vitest';
import { openClinic, PASSWORD } from '#dev/testing/clinic';
import { askForResetCode, askForSignInCode } from '#dev/testing/sentCodes';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const PHONE = '+12025550143';
const proof = { identifier: PHONE, phone: PHONE, password: PASSWORD, dateOfBirth: '1952-04-17' };

it('gives a new account the language that was chosen before joining', async () => {
  const invitation = await (await openClinic(server)).invite({ language: 'en' });

  const { body } = await server.visitor.tryRedeem({ ...invitation, language: 'es' });

  expect(body.profile.user.language).toBe('es');
});

it.each([
  ['/auth/login', () => undefined],
  ['/auth/verify-code', () => askForSignInCode(server, PHONE)],
  ['/auth/reset-password', () => askForResetCode(server, PHONE)],
])('takes the language that was chosen before %s', async (path, askForCode) => {
  await (await openClinic(server)).patient({ phone: PHONE, language: 'en' });
  const code = await askForCode();

  const { body } = await server.visitor.post(path, { ...proof, code, language: 'es' });

  expect(body.profile.user.language).toBe('es');
});

it('keeps the account’s language when none was chosen', async () => {
  await (await openClinic(server)).patient({ phone: PHONE, language: 'es' });

  const { body } = await server.visitor.trySignIn(PHONE, PASSWORD);

  expect(body.profile.user.language).toBe('es');
});
