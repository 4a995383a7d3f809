import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { press, pullToRefresh, type } from '../../../dev/testing/actions';
import { openApp } from '../../../dev/testing/phone';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();

async function openDetail(clinic) {
  await openApp(server, clinic.nurse);
  await press('Margaret Okafor');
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

it('shows a new alert on pulling down', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await openDetail(clinic);
  await screen.findByText('No open alerts.');
  await patient.answer('Pain check', pain(9));

  pullToRefresh();

  expect(
    await screen.findByText('The answer to “How bad is your pain?” is above 7')
  ).toBeOnTheScreen();
});

it('shows each answer with its question', async () => {
  await openPainAlert();

  await press('Answers');

  expect(await screen.findByText('How bad is your pain?')).toBeOnTheScreen();
  expect(screen.getByText('9 / 10')).toBeOnTheScreen();
});

it('shows why a task was skipped', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await patient.skip('Ankle pumps', 'Felt dizzy');
  await openDetail(clinic);

  await press('Tasks');

  expect(await screen.findByText('Felt dizzy')).toBeOnTheScreen();
});

it('resends the invite of a patient who has not joined', async () => {
  const clinic = await openClinic(server);
  await clinic.invite({ email: 'margaret@example.test' });
  await openDetail(clinic);

  await press('Resend invite');
  await screen.findByText('A new invite is on its way');

  expect(await server.messagesTo('margaret@example.test')).toHaveLength(2);
});
