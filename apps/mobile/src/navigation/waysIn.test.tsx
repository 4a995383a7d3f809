import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { press } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

// The tests of these screens open the app on them, and no other test takes the way there.

const server = serverForTests();

it('leads a patient from Progress to Log Entry', async () => {
  await openApp(server, await (await openClinic(server)).patient());
  await press(/^Progress/);

  await press('Log an entry');

  expect(await screen.findByText('Save entry')).toBeOnTheScreen();
});

it('leads a nurse from the dashboard to enrolment', async () => {
  await openApp(server, (await openClinic(server)).nurse);

  await press('Enrol');

  expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
});

it('leads an administrator from Clinic to the staff', async () => {
  await openApp(server, await (await openClinic(server)).addStaff({ role: 'admin' }));
  await press('Clinic');

  await press('Staff');

  expect(await screen.findByText('Invite staff')).toBeOnTheScreen();
});
