import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { press } from '#dev/testing/actions.ts';
import { requestDeletion } from '#dev/testing/journeys.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

it('does not present a deletion as requested while there is no signal', async () => {
  const phone = await openApp(server, await (await openClinic(server)).patient());
  await press('Account');
  await phone.setReception('none');

  await requestDeletion();

  expect(await screen.findByText(/^We cannot reach the server/)).toBeOnTheScreen();
});

it('lets someone who will not accept the terms ask for deletion', async () => {
  const patient = await (await openClinic(server)).patient();
  await server.sql('delete from consents where user_id = $1', [patient.id]);
  await openApp(server, patient);

  await requestDeletion();

  expect(await screen.findByText(/^Your account is closed/)).toBeOnTheScreen();
});

it('cancels a deletion request', async () => {
  const clinic = await openClinic(server);
  await (await clinic.patient()).requestDeletion();
  await openApp(server, await clinic.addStaff({ role: 'admin' }));
  await press('Clinic');
  await press('Deletion requests');

  await press('Cancel request');
  await press('Restore the account');

  expect(await screen.findByText('No requests are waiting')).toBeOnTheScreen();
});

it('tells a nurse on Patient Detail that the patient has asked for deletion', async () => {
  const clinic = await openClinic(server);
  await (await clinic.patient()).requestDeletion();
  await openApp(server, clinic.nurse);

  await press('Margaret Okafor');

  expect(await screen.findByText(/will be erased on Mar 29, 2027/)).toBeOnTheScreen();
  expect(screen.queryByText('Actions')).toBeNull();
});
