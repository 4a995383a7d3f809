import { signIn } from '@mendalong/server/dev/people/client';
import { latestCodeIn } from '@mendalong/server/dev/people/codes';
import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { choose, press, type } from '#dev/testing/actions.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

async function openAccount() {
  const patient = await (await openClinic(server)).patient();
  const phone = await openAppAt(server, patient, ['Account']);
  return { patient, phone };
}

it('speaks Spanish as soon as it is chosen', async () => {
  await openAccount();

  await press('Language');
  await choose('Español');
  await press('Save');
  await press('Condiciones aceptadas');

  expect(await screen.findByText(/^Aceptó esta versión el 1 mar 2027/)).toBeOnTheScreen();
});

it('changes the unit of one reading and keeps the other', async () => {
  await openAccount();

  await press('Units');
  await choose('mmol/L');
  await press('Save');

  expect(await screen.findByText('lb · mmol/L · °F')).toBeOnTheScreen();
});

it('keeps the new password in its field when the current one is mistyped', async () => {
  const { patient } = await openAccount();
  await press('Change password');
  await type('Current password', 'a wrong guess');
  await type('New password', 'copper orchard swallow');
  await press('Save new password');
  await screen.findByText('That is not your current password.');

  await type('Current password', PASSWORD);
  await press('Save new password');

  await screen.findByText('Your password is changed');
  expect(await signIn(server.url, patient.email, 'copper orchard swallow')).toHaveProperty('token');
});

describe('a password that is reset from Change password', () => {
  async function resetPassword({ email }) {
    await press('Change password');
    await press('Forgot your password?');
    await press('Send the code');
    await screen.findByLabelText('Code');
    await type('Code', latestCodeIn(await server.messagesTo(email)));
    await type('New password', 'copper orchard swallow');
    await press('Save new password');
    await screen.findByText('Your password is changed');
  }

  it('needs no current password', async () => {
    const { patient } = await openAccount();

    await resetPassword(patient);

    expect(await signIn(server.url, patient.email, 'copper orchard swallow')).toHaveProperty(
      'token'
    );
  });

  it('leaves this phone signed in, also after a restart', async () => {
    const { patient, phone } = await openAccount();

    await resetPassword(patient);

    phone.kill();
    const { api } = await phone.openStores();
    expect(await api.get('/profile')).toMatchObject({ user: { id: patient.id } });
  });
});

it('shows a new phone number once its code has been typed', async () => {
  const { patient } = await openAccount();
  await press(patient.email);
  await press('Phone number');
  await type('New phone number', '202 555 0142');
  await type('Current password', PASSWORD);
  await press('Continue');
  await screen.findByLabelText('Code');

  await type('Code', latestCodeIn(await server.messagesTo('+12025550142')));
  await press('Confirm');

  expect(await screen.findByText('(202) 555-0142')).toBeOnTheScreen();
});
