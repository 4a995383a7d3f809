import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { press } from '../../dev/testing/actions';
import { requestDeletion, signIn } from '../../dev/testing/journeys';
import { openApp } from '../../dev/testing/phone';
import { serverForTests } from '../../dev/testing/serverForTests';

const server = serverForTests();

it('Data deletion: after confirming, the user is signed out, cannot sign in again, and the request is pending', async () => {
  const patient = await (await openClinic(server)).patient();
  await openApp(server, patient);

  await press('Account');
  await requestDeletion();
  await screen.findByText(/your data will be deleted on Mar 29, 2027/);
  await signIn(patient.email, PASSWORD);

  expect(await screen.findByText(/Those details do not match an account/)).toBeOnTheScreen();
  expect(await server.sql('select user_id, state from deletion_requests')).toEqual([
    { user_id: patient.id, state: 'pending' },
  ]);
});
