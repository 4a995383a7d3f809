import { bodyOf } from '@mendalong/server/dev/people/client';
import { feedOf, sendUpdate } from '@mendalong/server/dev/people/correspondence';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { newPhone } from '#dev/testing/phone.tsx';
import { photoOfSide } from '#dev/testing/photos.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { pageAt } from '#services/api/query.ts';
import { todayQuery } from '#services/api/today.ts';
import { memberUpdatesQuery } from '#services/api/updates.ts';
import { keptData } from '#store/cache.ts';
import { listenToPhone } from '#store/listenToPhone.ts';

const server = serverForTests();
const REQUEST_TIMEOUT_MS = 15_000;
let clinic, patient, phone;

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
  phone = await newPhone(server, patient);
});

async function leaveTickUnsent() {
  const { outbox } = await phone.openStores();
  const task = await patient.task('Ankle pumps');
  const draft = { ...task, kind: 'task', state: 'done', enrolmentId: patient.enrolmentId };
  await outbox.getState().add({ title: 'Ankle pumps', draft });
}

async function giveMedicineAt(at) {
  const words = { title: 'Heart tablet', instructions: 'One, with water.', kind: 'medicine' };
  const timing = {
    frequency: 'daily',
    times: [{ slot: 0, at }],
    from: '2027-03-01',
    until: '2027-03-01',
  };
  await changePlan({ action: 'add_task', ...words, ...timing });
}

async function changePlan(decision) {
  const path = `/enrolments/${patient.enrolmentId}/plan/changes`;
  await bodyOf(clinic.nurse.post(path, { clientId: randomUUID(), decision }));
}

async function letPass(duration) {
  await server.advance(duration);
  phone.setClock(await server.visitor.serverTime());
}

const taskState = async () => (await patient.task('Ankle pumps')).state;
const requestsEndingIn = (end) => phone.signal.requests.filter((request) => request.endsWith(end));

describe('a background run with an entry waiting', () => {
  beforeEach(leaveTickUnsent);

  it('empties the outbox with no screen mounted', async () => {
    await phone.runInBackground();

    expect(await taskState()).toBe('done');
    expect(phone.storedNames()).not.toContain('outbox/');
  });

  it.each([
    ['at the same moment', () => Promise.resolve()],
    ['while the entry is on its way', () => phone.signal.untilRequest('POST /sync')],
  ])('empties the outbox exactly once when the app starts %s', async (_when, untilThen) => {
    const run = phone.runInBackground();
    await untilThen();

    phone.launch();
    await screen.findByText('1 of 2 done');
    await waitFor(() => run);

    await waitFor(() => expect(phone.storedNames()).not.toContain('outbox/'));
    expect(await taskState()).toBe('done');
    expect(requestsEndingIn('/sync')).toHaveLength(1);
  });

  it('empties the outbox when only Today was fetched since the entry was saved', async () => {
    const { cache, sender, vault } = await phone.openStores();
    await sender.sendUntil(Infinity);
    await cache.getState().refresh(todayQuery(patient.enrolmentId));
    await vault.untilWritten();

    await phone.runInBackground();

    expect(phone.storedNames()).not.toContain('outbox/');
  });

  it('keeps the entry when there is no signal', async () => {
    await phone.setReception('none');

    await phone.runInBackground();

    expect(phone.storedNames()).toContain('outbox/');
  });

  it('sets no timer for a retry when there is no signal', async () => {
    await phone.setReception('none');
    const setTimer = jest.spyOn(globalThis, 'setTimeout');

    await phone.runInBackground();

    const { calls } = setTimer.mock;
    setTimer.mockRestore();
    // A request's timeout is a timer only in Node. A phone keeps it in native code.
    expect(calls.filter(([, waitMs]) => waitMs !== REQUEST_TIMEOUT_MS)).toEqual([]);
  });

  it('leaves the entry to an app that opens after a run with no signal', async () => {
    await phone.setReception('none');
    await phone.runInBackground();
    await phone.setReception('good');

    phone.launch();

    await waitFor(async () => expect(await taskState()).toBe('done'));
  });

  it('begins no more requests once its time is up', async () => {
    const run = phone.runInBackground();
    await phone.signal.untilRequest('POST /sync');

    phone.device.system.clockOffsetMs += 61_000;
    await run;

    expect(requestsEndingIn('/today')).toEqual([]);
  });

  it.each([
    ['the terms are new', () => clinic.publishTerms()],
    ['the app is too old', () => phone.setAppVersion('0.1.9')],
  ])('sends the entry and fetches nothing when %s', async (_when, arrange) => {
    await arrange();

    await phone.runInBackground();

    const { outbox } = await phone.openStores();
    expect(outbox.getState().entries).toMatchObject([{ answer: { status: 'saved' } }]);
    expect(requestsEndingIn('/today')).toEqual([]);
  });

  it.each([
    ['refuses to be read', 'secureStore', 'get', () => Promise.reject(new Error('Locked'))],
    ['shows no secrets', 'secureStore', 'get', () => Promise.resolve(null)],
    ['shows an empty disk', 'storage', 'keys', () => Promise.resolve([])],
  ])('loses nothing on a phone that %s for a while', async (_fault, service, method, answer) => {
    const secrets = { ...phone.device.secureStore.items };
    const fault = jest.spyOn(phone.device[service], method).mockImplementation(answer);

    await Promise.allSettled([phone.runInBackground()]);
    fault.mockRestore();
    await phone.runInBackground();

    expect(phone.device.secureStore.items).toEqual(secrets);
    expect(await taskState()).toBe('done');
  });

  describe('after the sign-in was ended elsewhere', () => {
    beforeEach(async () => {
      await bodyOf(patient.post('/auth/logout'));
      await phone.runInBackground();
    });

    it('keeps the entry', () => {
      expect(phone.storedNames()).toContain('outbox/');
    });

    it('says that reminders have stopped', () => {
      expect(phone.device.notifications.local.get('signedOut')).toMatchObject({
        body: 'This phone gives no reminders and sends no entries until you sign in again.',
      });
    });

    it('asks for no more runs', () => {
      expect(phone.device.backgroundRuns.areWanted).toBe(false);
    });
  });
});

describe('a background run with nothing to send', () => {
  it('sets the reminder for a medicine that staff added after the last run', async () => {
    await phone.runInBackground();
    phone.kill();
    await giveMedicineAt('16:00');
    await letPass({ minutes: 61 });

    await phone.runInBackground();

    expect(phone.device.reminders.titled('It is time')).toEqual(['2027-03-01T21:00:00.000Z']);
  });

  it('cancels the reminder for a dose that staff stopped since a fetch within the hour', async () => {
    await giveMedicineAt('11:00');
    await phone.runInBackground();
    const { templateId } = await patient.task('Heart tablet');
    await changePlan({ action: 'stop_task', templateId, from: '2027-03-01', until: null });
    await letPass({ minutes: 45 });

    await phone.runInBackground();

    expect(phone.device.reminders.titled('It is time')).toEqual([]);
  });

  it('does not keep a sign-in alive that nobody has used for 30 days', async () => {
    await letPass({ days: 29 });
    await phone.runInBackground();
    await letPass({ days: 2 });

    await phone.runInBackground();

    expect(phone.device.notifications.local.has('signedOut')).toBe(true);
  });

  it('stores a new update for when there is no signal', async () => {
    await sendUpdate(clinic.nurse, patient);

    await phone.runInBackground();

    const { cache } = await phone.openStores();
    const updates = keptData(cache, pageAt(memberUpdatesQuery(patient.enrolmentId), 0));
    expect(updates.items).toHaveLength(1);
  });

  it('fetches nothing again within the hour', async () => {
    await phone.runInBackground();
    await letPass({ minutes: 45 });

    await phone.runInBackground();

    expect(requestsEndingIn('/today')).toHaveLength(1);
  });

  it('is not logged as a carer looking at the record', async () => {
    const carer = await clinic.carer(patient);
    phone = await newPhone(server, carer);

    await phone.runInBackground();

    const reads = await server.sql(
      `select distinct is_automatic from audit_log where action = 'read' and actor_id = $1`,
      [carer.id]
    );
    expect(reads).toEqual([{ is_automatic: true }]);
  });
});

it('uploads a waiting photo, after everything else', async () => {
  const { outbox, unfinishedMessages } = await phone.openStores();
  const { enrolmentId } = patient;
  phone.device.photoPicker.next = await photoOfSide(40);
  await unfinishedMessages.getState().addPhoto({ enrolmentId, updateId: null }, 'camera');
  const [{ photos }] = unfinishedMessages.getState().all;
  const draft = { kind: 'message', enrolmentId, body: 'Red.', photoIds: [photos[0].id] };
  await outbox.getState().add({ title: 'Message', draft, photos });

  await phone.runInBackground();

  const [{ replies }] = await feedOf(clinic.nurse, patient);
  expect(replies[0].photos).toMatchObject([{ size: { width: 40 } }]);
  expect(phone.signal.requests.at(-1)).toMatch(/^PUT .*\/photos\//);
});

it('asks for no runs while staff are signed in', async () => {
  phone = await newPhone(server, clinic.nurse);

  expect(phone.device.backgroundRuns.areWanted).toBe(false);
});

it('asks the server nothing if the phone runs it for staff all the same', async () => {
  phone = await newPhone(server, clinic.nurse);
  phone.device.backgroundRuns.areWanted = true;

  await phone.runInBackground();

  expect(phone.signal.requests).toEqual([]);
});

it('tries to send as the app leaves the screen, with no timer to wake it', async () => {
  await leaveTickUnsent();
  const stores = await phone.openStores();
  await phone.setReception('none');
  const stop = listenToPhone(stores);
  await stores.sender.sendNow();
  const sendNow = jest.spyOn(stores.sender, 'sendNow');

  phone.leaveApp();
  stop();

  expect(sendNow).toHaveBeenCalledTimes(1);
});
