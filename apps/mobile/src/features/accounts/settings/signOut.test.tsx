import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { press, tick } from '#dev/testing/actions.ts';
import { signOut } from '#dev/testing/journeys.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

describe('signing out', () => {
  it('ends the sign-in on the server', async () => {
    const { nurse } = await openClinic(server);
    await openApp(server, nurse);

    await signOut();

    await waitFor(async () => expect((await nurse.get('/profile')).status).toBe(401));
  });

  it('with no signal ends the sign-in on the server later, even after a restart', async () => {
    const patient = await (await openClinic(server)).patient();
    const phone = await openApp(server, patient);
    await press('Account');
    await phone.setReception('none');
    await press('Sign out');
    await screen.findByText('Welcome to Mendalong');
    phone.relaunch();
    await screen.findByText('Welcome to Mendalong');

    await phone.setReception('good');

    await waitFor(async () => expect((await patient.get('/profile')).status).toBe(401));
  });

  it('leaves nothing of the patient on the phone', async () => {
    const clinic = await openClinic(server);
    const phone = await openApp(server, await clinic.patient());
    await tick('Ankle pumps');
    await screen.findByText('1 of 2 done');

    await signOut();

    await waitFor(() => expect(Object.keys(phone.device.storage.items)).toEqual(['installed']));
  });

  it('warns about entries that would be lost', async () => {
    const clinic = await openClinic(server);
    const phone = await openApp(server, await clinic.patient());
    await screen.findByText('Ankle pumps');
    await phone.setReception('none');
    await tick('Ankle pumps');
    await screen.findByText('1 of 2 done');

    await signOut();

    expect(await screen.findByText('1 entry has not reached your care team')).toBeOnTheScreen();
  });
});

it('returns to Sign in after signing out everywhere', async () => {
  await openApp(server, await (await openClinic(server)).patient());
  await press('Account');

  await press('Sign out everywhere');
  await press('Sign out on every phone');

  expect(await screen.findByText('Welcome to Mendalong')).toBeOnTheScreen();
});
