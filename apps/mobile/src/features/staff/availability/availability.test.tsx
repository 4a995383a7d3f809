import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { choose, gone, press } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

it('sends alerts to the cover whom the nurse chose', async () => {
  const clinic = await openClinic(server);
  await clinic.addStaff({ name: 'Priya Raman' });
  await openApp(server, clinic.nurse);
  await press('Account');
  await press(/Availability/);
  await press('I am going away');
  await choose(/Priya Raman/);

  await press('Hand over my alerts');

  expect(
    await screen.findByText('High alerts for your patients go to Priya Raman.')
  ).toBeOnTheScreen();
});

it('lets a nurse who is still marked as away come back from the dashboard', async () => {
  const { nurse } = await openClinic(server);
  await nurse.put('/availability', { isAway: true, coverId: null });
  await openApp(server, nurse);

  expect(await gone(/You are marked as away/, { after: () => press('I am back') })).toBeNull();
});

it('names both the number and the e-mail address that alerts go to', async () => {
  const clinic = await openClinic(server);
  await openApp(
    server,
    await clinic.addStaff({ phone: '+12025550142', email: 'nora@example.test' })
  );
  await press('Account');

  await press(/Availability/);

  expect(await screen.findByText(/555-0142 and an e-mail to nora@example.test/)).toBeOnTheScreen();
});

it('says that a test alert was shown on the phone', async () => {
  await openApp(server, (await openClinic(server)).nurse);
  await press('Account');
  await press(/Availability/);

  await press('Send me a test alert');

  expect(await screen.findByText(/^Shown on the phone/)).toBeOnTheScreen();
});
