import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { gone, press, pullToRefresh, type } from '../../../dev/testing/actions';
import { newPhone, openApp } from '../../../dev/testing/phone';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();

async function openDetail(clinic) {
  const phone = await openApp(server, clinic.nurse);
  await press('Margaret Okafor');
  return phone;
}

async function openPainAlert() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const painCheck = await patient.assessment('Pain check');
  await patient.answer('Pain check', pain(9));
  await openDetail(clinic);
  return { clinic, patient, painCheck };
}

it('acknowledges an alert in the nurse’s name', async () => {
  await openPainAlert();

  await press('Acknowledge');

  expect(await screen.findByText(/^Acknowledged by Nora Lindqvist/)).toBeOnTheScreen();
});

it('resolves an alert with a note', async () => {
  const { clinic, patient } = await openPainAlert();

  await press('Resolve');
  await type('What was done?', 'Phoned her.');
  await press('Mark as resolved');
  await screen.findByText('No open alerts.');

  expect(await clinic.nurse.alertsOf(patient)).toMatchObject([
    { state: 'resolved', note: 'Phoned her.' },
  ]);
});

it('stops a resolve when a breach arrived while the nurse was typing', async () => {
  const { patient, painCheck } = await openPainAlert();
  await press('Resolve');
  await type('What was done?', 'Phoned her.');
  await patient.sync(await patient.responseRecord(painCheck, pain(10)));

  await press('Mark as resolved');

  expect(await screen.findByText(/A new report arrived/)).toBeOnTheScreen();
});

it('shows a new alert on pulling down, where the live connection cannot get through', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const phone = await newPhone(server, clinic.nurse);
  const socketThatNeverOpens = { close: () => undefined };
  phone.device.sockets.open = () => socketThatNeverOpens;
  phone.launch();
  await press('Margaret Okafor');
  await screen.findByText('No open alerts.');
  await patient.answer('Pain check', pain(9));

  pullToRefresh();

  expect(
    await screen.findByText('The answer to “How bad is your pain?” is above 7')
  ).toBeOnTheScreen();
});

it('stops saying that there are no alerts once it cannot check', async () => {
  const clinic = await openClinic(server);
  await clinic.patient();
  const phone = await openDetail(clinic);
  await screen.findByText('No open alerts.');
  await phone.setReception('none');

  pullToRefresh();

  expect(await gone('No open alerts.')).toBeNull();
});
