import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { choose, press } from '#dev/testing/actions.ts';
import { openApp, openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

it('opens the privacy policy from Sign in', async () => {
  const { device } = await openApp(server);

  await press('Privacy policy');

  expect(device.system.openedUrls).toEqual([`${device.apiUrl}/privacy?language=en`]);
});

it('opens the privacy policy from Account, in the app’s language', async () => {
  const patient = await (await openClinic(server)).patient();
  const { device } = await openAppAt(server, patient, ['Account']);
  await press('Language');
  await choose('Español');
  await press('Save');

  await press('Política de privacidad');

  expect(device.system.openedUrls).toEqual([`${device.apiUrl}/privacy?language=es`]);
});
