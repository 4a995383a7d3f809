import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { firstWeek } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { press } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

let clinic;
beforeEach(async () => {
  clinic = await openClinic(server);
});

it('does not call a stage completed that passed before joining', async () => {
  await openApp(server, await clinic.patient());

  await press('See journey');

  expect(await screen.findByText('Before joining the app')).toBeOnTheScreen();
  expect(screen.queryByText('Completed')).toBeNull();
});

it('dates the stages ahead', async () => {
  await openApp(server, await clinic.patient());

  await press('See journey');

  expect(await screen.findByText('From Mar 8, 2027')).toBeOnTheScreen();
});

it('promises no date while staff hold the patient in a stage', async () => {
  const patient = await clinic.patient();
  await clinic.nurse.moveStage(patient, firstWeek.id);
  await openApp(server, patient);

  await press('See journey');

  expect(await screen.findByText('Still to come')).toBeOnTheScreen();
  expect(screen.queryByText(/^From /)).toBeNull();
});

it('dates a stage that began while the phone had no signal', async () => {
  const phone = await openApp(server, await clinic.patient({ stageDay: 6 }));
  await phone.untilStored('/plan');
  await phone.setReception('none');
  phone.setClock('2027-03-05T15:00:00Z');
  phone.relaunch();

  await press('See journey');

  expect(await screen.findByText('Mar 1, 2027 – Mar 2, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Since Mar 3, 2027')).toBeOnTheScreen();
});
