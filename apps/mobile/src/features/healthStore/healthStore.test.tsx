import { historyOf } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { fastHeartRule, pathwayWatching } from '@mendalong/server/dev/testing/readingRules';
import { screen, waitFor } from '@testing-library/react-native';
import { gone, press } from '../../../dev/testing/actions';
import { newPhone } from '../../../dev/testing/phone';
import { serverForTests } from '../../../dev/testing/serverForTests';
import { attemptSending } from '../../../dev/testing/stores';
import { isUnsent } from '../../store/outboxEntry';

const server = serverForTests();
let clinic, patient, phone, health;

beforeEach(async () => {
  clinic = await openClinic(server, { pathway: pathwayWatching(fastHeartRule) });
  patient = await clinic.patient();
  phone = await newPhone(server, patient);
  health = phone.device.healthStore;
});

const secondsAgo = (seconds) => phone.device.system.now() - seconds * 1000;

async function openDevices() {
  phone.launch();
  await press(/^Account/);
  await press(/^Devices/);
}

/** The phone's stores, connected to its health store, with no screens on top. */
async function connectedStores(on = phone) {
  const stores = await on.openStores();
  await stores.healthImport.getState().connect(patient.enrolmentId);
  return stores;
}

function runImport({ healthImport, session }) {
  return healthImport.getState().run(session.getState().profile.spaces, () => 'An entry');
}

it('Steps counted twice: connecting sends 4,200, and a return to the app makes it 6,000', async () => {
  health.walk(secondsAgo(60), 4200);
  await openDevices();
  await press('Connect to Apple Health');
  await screen.findByText(/^4,200 steps/);

  health.walk(secondsAgo(1), 1800);
  phone.returnToApp();

  await waitFor(async () =>
    expect(await historyOf(patient, patient)).toMatchObject([
      { value: 6000, source: 'health_store' },
    ])
  );
});

it('Only the first page is read: the last of 1,200 heart rates opens one alert', async () => {
  for (let age = 1200; age > 1; age--) health.measure('heart_rate', secondsAgo(age), 70);
  health.measure('heart_rate', secondsAgo(1), 140);
  await connectedStores();

  phone.launch();

  await waitFor(async () =>
    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ breaches: [{ value: 140 }] }])
  );
});

it('gives the advice for imported readings on Today, once', async () => {
  health.measure('heart_rate', secondsAgo(90), 135);
  health.measure('heart_rate', secondsAgo(60), 140);
  await connectedStores();
  phone.launch();

  await press('See what to do');
  await screen.findByText(fastHeartRule.advice);
  await press('Done');

  expect(await gone('See what to do')).toBeNull();
});

it('offers to tell the care team of a reading outside the limits, and does not store it', async () => {
  health.measure('blood_pressure', secondsAgo(60), 270, 140);
  await connectedStores();
  phone.launch();

  await press('See what to do');
  await press('Tell my care team');
  await screen.findByText('Your care team has been sent this reading.');

  expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ breaches: [{ value: 270 }] }]);
  expect(await historyOf(patient, patient)).toEqual([]);
});

it('imports nothing, only to have it refused, on the first opening after a discharge', async () => {
  await connectedStores();
  await clinic.nurse.discharge(patient);
  await server.advance({ minutes: 60 });
  phone.setClock(await patient.serverTime());
  health.measure('heart_rate', secondsAgo(60), 70);

  await openDevices();
  await waitFor(() => expect(Object.keys(phone.device.storage.items).join()).toContain('/plan'));

  expect(Object.keys(phone.device.storage.items).join()).not.toContain('outbox');
});

it('shows no failed entry for what it imported before hearing of a discharge', async () => {
  const stores = await connectedStores();
  await clinic.nurse.discharge(patient);
  await server.advance({ minutes: 60 });
  phone.setClock(await patient.serverTime());
  health.measure('heart_rate', secondsAgo(60), 70);
  await runImport(stores);

  await attemptSending(stores);

  expect(stores.outbox.getState().entries.map(isUnsent)).toEqual([false]);
});

it('leads to Settings when nothing comes back, as after a refusal on iOS', async () => {
  await openDevices();
  await press('Connect to Apple Health');
  await screen.findByText(/^Nothing was found in Apple Health/);

  await press('Open Settings');

  expect(health.hasOpenedSettings).toBe(true);
});

it('keeps manual entry one tap away after a refusal', async () => {
  health.allowed = [];
  await openDevices();
  await press('Connect to Apple Health');

  await press('Log an entry by hand');

  expect(await screen.findByText('Save entry')).toBeOnTheScreen();
});

it('imports on coming back from Settings with access granted', async () => {
  Object.assign(health, { name: 'healthConnect', allowed: [] });
  health.measure('weight', secondsAgo(60), 70);
  await openDevices();
  await press('Connect to Health Connect');
  await screen.findByText('Mendalong is not allowed to read from Health Connect.');

  health.allowed = ['weight'];
  phone.returnToApp();

  await waitFor(async () =>
    expect(await historyOf(patient, patient)).toMatchObject([{ value: 70 }])
  );
});

it('says when Health Connect has to be installed', async () => {
  Object.assign(health, { name: 'healthConnect', state: 'needsUpdate' });

  await openDevices();

  expect(await screen.findByText('Open Google Play')).toBeOnTheScreen();
});

describe('an import', () => {
  const queued = ({ outbox }) => outbox.getState().entries.map(({ record }) => record.value);

  beforeEach(() => health.walk(secondsAgo(60), 4200));

  it('reads nothing on a carer’s phone', async () => {
    const carersPhone = await newPhone(
      server,
      await clinic.carer(patient, { canCompleteTasks: true })
    );
    carersPhone.device.healthStore = health;
    const stores = await connectedStores(carersPhone);

    await runImport(stores);

    expect(queued(stores)).toEqual([]);
  });

  it('reads nothing once the patient has disconnected', async () => {
    const stores = await connectedStores();
    await stores.healthImport.getState().disconnect(patient.enrolmentId);

    await runImport(stores);

    expect(queued(stores)).toEqual([]);
  });

  it('does not queue an unchanged value again after a restart', async () => {
    await runImport(await connectedStores());
    const restarted = await phone.openStores();

    await runImport(restarted);

    expect(queued(restarted)).toEqual([4200]);
  });

  it('queues a value once when two begin together', async () => {
    const stores = await connectedStores();

    await Promise.all([runImport(stores), runImport(stores)]);

    expect(queued(stores)).toEqual([4200]);
  });

  it('finds again what a full disk could not take', async () => {
    const stores = await connectedStores();
    await stores.session.getState().refreshProfile();
    phone.device.storage.isFull = true;
    await runImport(stores);
    phone.device.storage.isFull = false;

    await runImport(stores);

    expect(queued(stores)).toEqual([4200]);
  });

  it('leaves no readings on the phone when a sign-out overtakes it', async () => {
    const stores = await connectedStores();
    jest.spyOn(health, 'timesAsleep').mockImplementation(() =>
      stores.session
        .getState()
        .end()
        .then(() => [])
    );

    await runImport(stores);

    expect(Object.keys(phone.device.storage.items).join()).not.toMatch(/healthLedger|outbox/);
  });
});
