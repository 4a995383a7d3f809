import { book } from '@mendalong/server/dev/people/appointments';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { press } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

let phone;
beforeEach(async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await book(clinic.nurse, patient, { title: 'Wound check', date: '2027-03-02', time: '10:30' });
  await book(clinic.nurse, patient, { title: 'X-ray', date: '2027-03-20', time: '09:00' });
  phone = await openApp(server, patient);
  await screen.findByText('Wound check');
});

it('shows only the next one on Today', () => {
  expect(screen.getByText('Tuesday, March 2')).toBeOnTheScreen();
  expect(screen.queryByText('X-ray')).toBeNull();
});

it('moves on to the following one with no signal', async () => {
  await phone.untilStored('/plan');
  await phone.setReception('none');

  phone.setClock('2027-03-04T09:00:00-05:00');
  phone.relaunch();

  expect(await screen.findByText('X-ray')).toBeOnTheScreen();
  expect(screen.queryByText('Wound check')).toBeNull();
});

it('lists the later ones in the journey', async () => {
  await press('See journey');

  expect(await screen.findByText('X-ray')).toBeOnTheScreen();
});
