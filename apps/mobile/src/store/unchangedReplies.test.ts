import { log } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { newPhone } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { progressQuery } from '#services/api/progress.ts';

const server = serverForTests();

let clinic, patient, phone, stores, progress;

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
  progress = progressQuery(patient.enrolmentId);
  phone = await newPhone(server, patient);
  stores = await phone.openStores();
  await stores.cache.getState().refresh(progress);
});

const copy = () => stores.cache.getState().copies[progress.url];

async function reopen() {
  await stores.vault.untilWritten();
  stores = await phone.openStores();
}

/** A reply that comes whole is a new object, and one that a 304 confirms is the same one. */
async function isDownloadedAgain(query = progress) {
  const before = copy()?.reply;
  await stores.cache.getState().refresh(query);
  expect(stores.cache.getState().failures[progress.url]).toBeUndefined();
  return copy().reply !== before;
}

describe('a copy that is unchanged', () => {
  it('is not downloaded again after the app is reopened', async () => {
    await reopen();

    expect(await isDownloadedAgain()).toBe(false);
  });

  it('counts as fresh once it is confirmed, on disk too', async () => {
    await server.advance({ minutes: 5 });
    await stores.session.getState().refreshProfile();
    const { lastHeardAt } = stores.connection.getState();

    await stores.cache.getState().refresh(progress);
    await reopen();

    expect(copy().askedAt).toBe(lastHeardAt);
  });

  it('still corrects the phone’s clock', async () => {
    phone.setClock('2026-03-01T15:00:00Z');

    await stores.cache.getState().refresh(progress);

    expect(new Date(stores.connection.getState().now()).getUTCFullYear()).toBe(2027);
  });

  it('clears the failure of an earlier refresh', async () => {
    stores.cache.setState({ failures: { [progress.url]: new Error('timeout') } });

    await stores.cache.getState().refresh(progress);

    expect(stores.cache.getState().failures[progress.url]).toBeUndefined();
  });
});

describe('a copy is downloaded again', () => {
  it('once it has changed', async () => {
    await log(patient, { type: 'weight', value: 71 });

    expect(await isDownloadedAgain()).toBe(true);
  });

  it('after the app is updated', async () => {
    phone.device.appVersion = '99.0.0';
    await reopen();

    expect(await isDownloadedAgain()).toBe(true);
  });

  it('after a change of language', async () => {
    stores.session.setState({ language: 'es' });

    expect(await isDownloadedAgain()).toBe(true);
  });

  it('if it no longer fits its contract', async () => {
    const kept = copy().reply;
    const read = (reply) => (reply === kept ? undefined : reply);

    expect(await isDownloadedAgain({ ...progress, read })).toBe(true);
  });

  it('for the next person who signs in', async () => {
    const patientsReply = copy().reply;
    const carer = await clinic.carer(patient);
    await stores.session.getState().begin(carer.signedIn);

    await stores.cache.getState().refresh(progress);

    expect(copy().reply).not.toBe(patientsReply);
  });
});
