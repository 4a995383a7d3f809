import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { fireEvent, screen } from '@testing-library/react-native';
import { Blob } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { StyleSheet } from 'react-native';
import { choose, press, type } from '#dev/testing/actions.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
const logo = readFileSync(join(__dirname, '../../../../../server/dev/demo/riverside.png'));

async function openProvider() {
  const admin = await (await openClinic(server)).addStaff({ role: 'admin' });
  const phone = await openAppAt(server, admin, ['Clinic', 'Provider']);
  return { phone, saved: async () => (await admin.get('/profile')).body.provider };
}

it('shows a new name as soon as it is saved', async () => {
  await openProvider();
  await press('Name, phones and hours');

  await type('Provider’s name', 'Alder Orthopaedics');
  await press('Save');

  expect(await screen.findByText('Alder Orthopaedics')).toBeOnTheScreen();
});

it('asks before it saves an emergency number of 91', async () => {
  const { saved } = await openProvider();
  await press('Name, phones and hours');
  await type('Emergency number', '91');

  await press('Save');

  await screen.findByText('Is 91 your emergency number?');
  expect((await saved()).emergencyPhone).toBe('911');
});

it('saves an unusual emergency number that the administrator confirms', async () => {
  const { saved } = await openProvider();
  await press('Name, phones and hours');
  await type('Emergency number', '15');
  await press('Save');

  await press('Yes, use 15');

  await screen.findByText('Saved');
  expect((await saved()).emergencyPhone).toBe('15');
});

it('previews a colour before it is saved', async () => {
  await openProvider();
  await press('Colour');

  await type('Or type your own colour code', '4338ca');

  const views = screen.getByLabelText(/^A preview of the colour/).findAllByType('View');
  const grounds = views.map(({ props }) => StyleSheet.flatten(props.style)?.backgroundColor);
  expect(grounds).toContain('#4338ca');
});

it('uploads a logo', async () => {
  const { phone, saved } = await openProvider();
  phone.device.documents.nextFile = new Blob([logo]);

  await press('Upload a logo');

  await screen.findByText('Replace the logo');
  expect((await saved()).logoUrl).toMatch(/\.png$/);
});

it('finds a time zone by its city, and changes to it', async () => {
  const { saved } = await openProvider();
  await press('Time zone');

  await type('Search by city or zone', 'los ángeles');
  await choose('Los Angeles');
  await press('Change');

  await screen.findByText('Saved');
  expect((await saved()).timeZone).toBe('America/Los_Angeles');
});

it('stays on the screen that the administrator went back to while a change was on its way', async () => {
  await openProvider();
  await press('Country');
  await choose('Albania');
  await press('Change');

  fireEvent.press(screen.getByLabelText('Close'));
  fireEvent(screen.getByText('Albania'), 'headerBackButtonClicked');
  await screen.findByText('Saved');

  expect(screen.getByText('Upload a logo')).toBeOnTheScreen();
});

it('marks the terms as a model-written sample until the provider publishes its own', async () => {
  await openProvider();
  await press('Terms');
  await screen.findByText(/still a model-written sample/);

  await press('Write a new version');
  await type('Terms in English', 'Our own terms.');
  await press('Continue');
  await press('Publish');

  await screen.findByText('Version 2');
  expect(screen.queryByText(/still a model-written sample/)).toBeNull();
});
