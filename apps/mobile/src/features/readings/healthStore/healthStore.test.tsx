import { historyOf } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { fastHeartRule, pathwayWatching } from '@mendalong/server/dev/testing/readingRules';
import { screen, waitFor } from '@testing-library/react-native';
import { press } from '#dev/testing/actions.ts';
import { expectHistory } from '#dev/testing/logEntry.ts';
import { newPhone } from '#dev/testing/phone.tsx';
import { navigationStateOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let clinic, patient, phone, health;

beforeEach(async () => {
  clinic = await openClinic(server, { pathway: pathwayWatching(fastHeartRule) });
  patient = await clinic.patient();
  phone = await newPhone(server, patient);
  health = phone.device.healthStore;
});

const secondsAgo = (seconds) => phone.device.system.now() - seconds * 1000;

async function connectBeforeLaunch() {
  const { healthImport } = await phone.openStores();
  await healthImport.getState().connect(patient.enrolmentId);
}

function openDevices() {
  phone.launch(navigationStateOf('patient', ['Account', 'Devices']));
}

it('Steps counted twice: connecting sends 4,200, and a return to the app makes it 6,000', async () => {
  health.walk(secondsAgo(60), 4200);
  openDevices();
  await press('Connect to Apple Health');
  await screen.findByText(/^4,200 steps/);

  health.walk(secondsAgo(1), 1800);
  phone.returnToApp();

  await expectHistory(patient, [{ value: 6000, source: 'health_store' }]);
});

it('Only the first page is read: the last of 1,200 heart rates opens one alert', async () => {
  for (let age = 1200; age > 1; age--) health.measure('heart_rate', secondsAgo(age), 70);
  health.measure('heart_rate', secondsAgo(1), 140);
  await connectBeforeLaunch();

  phone.launch();

  await waitFor(async () =>
    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ breaches: [{ value: 140 }] }])
  );
});

it('charts a watch’s latest sample and the average of them all, and not its spike', async () => {
  const pulses = [60, 113, ...Array(14).fill(62), 64];
  pulses.forEach((pulse, index) => health.measure('heart_rate', secondsAgo(60 - index), pulse));
  await connectBeforeLaunch();
  phone.launch();

  await press(/^Progress/);

  const figures = /Latest 64 bpm, average 65 bpm, lowest 60 bpm, highest 113 bpm/;
  expect(await screen.findByRole('img', { name: figures })).toBeOnTheScreen();
});

it('gives the advice for imported readings on Today, once', async () => {
  health.measure('heart_rate', secondsAgo(90), 135);
  health.measure('heart_rate', secondsAgo(60), 140);
  await connectBeforeLaunch();

  phone.launch();

  await screen.findByText(fastHeartRule.advice);
  expect(screen.getByText(/^Heart rate: /)).toHaveTextContent(/140 bpm/);
});

it('offers to tell the care team of a reading outside the limits, and does not store it', async () => {
  health.measure('blood_pressure', secondsAgo(60), 270, 140);
  await connectBeforeLaunch();
  phone.launch();

  await press('See what to do');
  await press('Tell my care team');
  await screen.findByText('Your care team has been sent this reading.');

  expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ breaches: [{ value: 270 }] }]);
  expect(await historyOf(patient, patient)).toEqual([]);
});

it('imports nothing, only to have it refused, on the first opening after a discharge', async () => {
  await connectBeforeLaunch();
  await clinic.nurse.discharge(patient);
  await server.advance({ minutes: 60 });
  phone.setClock(await patient.serverTime());
  health.measure('heart_rate', secondsAgo(60), 70);

  openDevices();
  await phone.untilStored('/plan');

  expect(phone.storedNames()).not.toContain('outbox');
});

it('leads to Settings when nothing comes back, as after a refusal on iOS', async () => {
  openDevices();
  await press('Connect to Apple Health');
  await screen.findByText(/^Nothing was found in Apple Health/);

  await press('Open Settings');

  expect(health.hasOpenedSettings).toBe(true);
});

it('keeps manual entry one tap away after a refusal', async () => {
  health.allowed = [];
  openDevices();
  await press('Connect to Apple Health');

  await press('Log an entry by hand');

  expect(await screen.findByText('Save entry')).toBeOnTheScreen();
});

it('imports on coming back from Settings with access granted', async () => {
  Object.assign(health, { name: 'healthConnect', allowed: [] });
  health.measure('weight', secondsAgo(60), 70);
  openDevices();
  await press('Connect to Health Connect');
  await screen.findByText('Mendalong is not allowed to read from Health Connect.');

  health.allowed = ['weight'];
  phone.returnToApp();

  await expectHistory(patient, [{ value: 70 }]);
});

it('says when Health Connect has to be installed', async () => {
  Object.assign(health, { name: 'healthConnect', state: 'needsUpdate' });

  openDevices();

  expect(await screen.findByText('Open Google Play')).toBeOnTheScreen();
});

it('asks a patient who connected with an earlier release to allow the newer kinds', async () => {
  await connectBeforeLaunch();
  health.notYetAsked = ['temperature', 'oxygen'];
  health.measure('oxygen', secondsAgo(60), 97);
  openDevices();

  await press('Allow more kinds of reading');

  await expectHistory(patient, [{ type: 'oxygen', value: 97 }]);
});
