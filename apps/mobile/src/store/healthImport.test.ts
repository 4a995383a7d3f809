import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { newPhone } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { attemptSending } from '#dev/testing/stores.ts';
import { isUnsent } from './outboxEntry';

const server = serverForTests();
let clinic, patient, phone, health;

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
  phone = await newPhone(server, patient);
  health = phone.device.healthStore;
});

/** The phone's stores, connected to its health store, with no screens on top. */
async function connectedStores(on = phone) {
  const stores = await on.openStores();
  await stores.healthImport.getState().connect(patient.enrolmentId);
  return stores;
}

function runImport({ healthImport, session }) {
  return healthImport.getState().run(session.getState().profile.spaces, () => 'An entry');
}

describe('an import', () => {
  const queued = ({ outbox }) => outbox.getState().entries.map(({ record }) => record.value);

  beforeEach(() => health.walk(phone.device.system.now() - 60_000, 4200));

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

    expect(phone.storedNames()).not.toMatch(/healthLedger|outbox/);
  });
});

it('shows no failed entry for what it imported before hearing of a discharge', async () => {
  const stores = await connectedStores();
  await clinic.nurse.discharge(patient);
  await server.advance({ minutes: 60 });
  phone.setClock(await patient.serverTime());
  health.measure('heart_rate', phone.device.system.now() - 60_000, 70);
  await runImport(stores);

  await attemptSending(stores);

  expect(stores.outbox.getState().entries.map(isUnsent)).toEqual([false]);
});
