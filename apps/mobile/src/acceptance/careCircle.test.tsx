import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { press } from '../../dev/testing/actions';
import { openApp } from '../../dev/testing/phone';
import { serverForTests } from '../../dev/testing/serverForTests';

const server = serverForTests();

it('Circle limit: with 5 active members, inviting a sixth says that the circle is full', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await Promise.all(Array.from({ length: 5 }, () => clinic.carer(patient)));
  await openApp(server, patient);
  await press('Account');
  await press(/Care Circle/);

  await press('Invite someone');

  expect(await screen.findByText('Care circle is full.')).toBeOnTheScreen();
});

it('Carer permission: a carer without task permission opens a task, and there is no Done button', async () => {
  const clinic = await openClinic(server);
  await openApp(server, await clinic.carer(await clinic.patient(), { canCompleteTasks: false }));

  await press(/Ankle pumps/);

  expect(
    await screen.findByText('You can follow this task, but not complete it.')
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});
