import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { choose, pickDate, press, pullToRefresh, type } from '../../../dev/testing/actions';
import { openApp } from '../../../dev/testing/phone';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();

const NOT_MONITORED = 'Nobody is monitoring this plan any more. If you need help, call.';

async function openAction(clinic, action) {
  await openApp(server, clinic.nurse);
  await press('Margaret Okafor');
  await press(action);
}

it('Change of start date: the nurse sees what stops and starts before anything changes', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await openAction(clinic, 'Change start date');

  await pickDate('New start date', '2027-03-15');

  expect(await screen.findByLabelText('Stops: Ankle pumps, task')).toBeOnTheScreen();
  expect(screen.getByLabelText('Starts Thursday, March 11: Pack your bag, task')).toBeOnTheScreen();
  expect((await patient.today()).stageDay).toBe(1);
});

it('Change of start date: Patient Detail shows the new date once it is confirmed', async () => {
  const clinic = await openClinic(server);
  await clinic.patient();
  await openAction(clinic, 'Change start date');
  await pickDate('New start date', '2027-03-15');

  await press('Confirm new date');
  await screen.findByText('The plan has changed');

  expect(await screen.findByText('Mar 15, 2027')).toBeOnTheScreen();
});

it('offers to resume a plan once it is paused', async () => {
  const clinic = await openClinic(server);
  await clinic.patient();
  await openAction(clinic, 'Pause plan');

  await press('Pause now');

  expect(await screen.findByText('Resume plan')).toBeOnTheScreen();
});

it('resends the invite by text, to a number that was just added', async () => {
  const clinic = await openClinic(server);
  await clinic.invite();
  await openAction(clinic, 'Correct details');
  await type('Phone number', '202 555 0143');
  await press('Save details');

  await choose('(202) 555-0143');
  await press('Resend invite');
  await screen.findByText('A new invite is on its way');

  expect(await server.messagesTo('+12025550143')).toHaveLength(1);
});

it('says why a patient with a high alert cannot be discharged', async () => {
  const clinic = await openClinic(server);
  await (await clinic.patient()).answer('Pain check', pain(9));
  await openAction(clinic, 'Discharge');

  await press('Discharge patient');

  expect(await screen.findByText(/^Resolve this patient’s high alerts/)).toBeOnTheScreen();
});

it('tells a discharged patient on Today that nobody is monitoring', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await openApp(server, patient);
  await screen.findByText('Ankle pumps');
  await clinic.nurse.discharge(patient);

  pullToRefresh();

  expect(await screen.findByText(NOT_MONITORED)).toBeOnTheScreen();
  expect(screen.queryByText("You're all set for today.")).toBeNull();
});

it('adds to the advice that nobody is monitoring, for an answer finished after discharge', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const phone = await openApp(server, patient);
  await press('Pain check');
  await choose('9');
  await clinic.nurse.discharge(patient);
  phone.returnToApp();

  await press('Submit');

  expect(await screen.findByText(NOT_MONITORED)).toBeOnTheScreen();
  expect(screen.getByText('Contact your care team today.')).toBeOnTheScreen();
});
