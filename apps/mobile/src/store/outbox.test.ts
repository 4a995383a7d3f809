import { historyOf, log, measurementRecords } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { newPhone } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { attemptSending } from '#dev/testing/stores.ts';
import { todayQuery } from '#services/api/today.ts';
import { isWaiting } from './outboxEntry';
import { ownRecords } from './useOwnRecords';

const server = serverForTests();

const NOW = '2027-03-01T15:00:05Z';
const A_YEAR_AGO = '2026-03-01T15:00:00Z';

let clinic, patient, phone, stores, task;

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
  task = await patient.task('Ankle pumps');
  phone = await newPhone(server, patient);
  stores = await phone.openStores();
  await stores.session.getState().refreshProfile();
});

const addition = (fields) => ({
  title: 'Entry',
  draft: { ...fields, enrolmentId: patient.enrolmentId },
});
const tick = (fields = {}) => addition({ ...task, kind: 'task', state: 'done', ...fields });
const add = (...additions) => stores.outbox.getState().addAll(additions);
const waiting = () => stores.outbox.getState().entries.filter(isWaiting);

async function painOfNine() {
  const assessment = await patient.assessment('Pain check');
  return addition({ ...assessment, kind: 'response', answers: pain(9) });
}

async function failForLackOfSignal(entry) {
  await phone.setReception('none');
  await add(entry);
  await attemptSending(stores);
  await phone.setReception('good');
}

describe('a phone whose clock is changed', () => {
  it('keeps an edit made while it was a year slow, and put right before sending', async () => {
    const [weight] = await log(patient, { type: 'weight', value: 17 });
    await stores.session.getState().refreshProfile();
    phone.setClock(A_YEAR_AGO);
    await add(addition({ ...weight, value: 71 }));
    phone.setClock(NOW);

    await attemptSending(stores);

    expect(await historyOf(patient, patient)).toMatchObject([{ value: 71 }]);
  });

  it('keeps an undo made after it was turned back', async () => {
    await add(tick());
    phone.setClock(A_YEAR_AGO);
    await add(tick({ state: 'due' }));

    await attemptSending(stores);

    expect((await patient.task('Ankle pumps')).state).toBe('due');
  });

  it('still shows a sent tick over the copy from before it was turned back', async () => {
    const today = todayQuery(patient.enrolmentId);
    await stores.cache.getState().refresh(today);
    phone.setClock(A_YEAR_AGO);
    await add(tick());

    await attemptSending(stores);

    const { askedAt } = stores.cache.getState().copies[today.url];
    const { entries } = stores.outbox.getState();
    expect(ownRecords(entries, 'task', patient.enrolmentId, askedAt)).toHaveLength(1);
  });
});

describe('a pain of 9 reaches the nurse', () => {
  it('from behind a full batch when the disk has filled up', async () => {
    await add(...Array(100).fill(tick()), await painOfNine());
    phone.device.storage.isFull = true;

    await attemptSending(stores);

    expect(await clinic.nurse.alertsOf(patient)).toHaveLength(1);
  });

  it('from behind an entry that a firewall always stops', async () => {
    phone.signal.forbiddenWords = 'select all';
    await add(tick({ note: 'Could not select all' }), await painOfNine());
    await attemptSending(stores);
    await stores.session.getState().refreshProfile();

    await attemptSending(stores, 2);

    expect(await clinic.nurse.alertsOf(patient)).toHaveLength(1);
  });

  it('ahead of later entries, after the signal was lost for a second time', async () => {
    await failForLackOfSignal(tick());
    await attemptSending(stores);
    await failForLackOfSignal(await painOfNine());
    phone.signal.forbiddenWords = 'select all';
    await add(tick({ note: 'Could not select all' }));

    await attemptSending(stores);

    expect(await clinic.nurse.alertsOf(patient)).toHaveLength(1);
  });

  it('from behind a batch that is too large', async () => {
    const sixBytesInJson = '\u0001';
    await add(...Array(100).fill(tick({ note: sixBytesInJson.repeat(2000) })), await painOfNine());

    await attemptSending(stores, 2);

    expect(await clinic.nurse.alertsOf(patient)).toHaveLength(1);
  });
});

describe('an entry on which the server always fails', () => {
  beforeEach(async () => {
    await server.sql(`create or replace function fail() returns trigger language plpgsql
                      as 'begin raise exception $$A fault$$; end'`);
    await server.sql(`create or replace trigger fault before insert on task_notes
                      for each row when (new.words = 'Fatal') execute function fail()`);
    await add(tick({ note: 'Fatal' }), await painOfNine());
  });

  it('holds no other back', async () => {
    await attemptSending(stores, 3);

    expect(await clinic.nurse.alertsOf(patient)).toHaveLength(1);
  });

  it('goes on waiting', async () => {
    await attemptSending(stores, 5);

    expect(waiting()).toMatchObject([{ record: { note: 'Fatal' } }]);
  });
});

it('does not bring back an entry that is removed just as its answer arrives', async () => {
  await add(tick());
  const { entries, remove, noteAnswers } = stores.outbox.getState();

  const removal = remove(entries);
  noteAnswers([{ clientId: entries[0].record.clientId, status: 'saved' }]);
  await removal;

  expect((await phone.openStores()).outbox.getState().entries).toEqual([]);
});

describe('when the sign-in expires', () => {
  it('keeps an entry that was still being written', async () => {
    const { token, profile, expire, begin } = stores.session.getState();

    await Promise.all([add(tick()), expire()]);

    await begin({ token, profile });
    expect(waiting()).toHaveLength(1);
  });

  it('keeps the entries from the next person to sign in', async () => {
    await add(tick());
    await stores.session.getState().expire();

    await stores.session.getState().begin((await clinic.patient()).signedIn);

    expect(stores.outbox.getState().entries).toEqual([]);
  });
});

it('drains 5,000 waiting entries in 50 batches', async () => {
  // The server takes 2,500 readings of a type on one date.
  const readings = await measurementRecords(patient, [
    ...Array(2500).fill({ type: 'heart_rate', value: 70 }),
    ...Array(2500).fill({ type: 'oxygen', value: 97 }),
  ]);
  await add(...readings.map(addition));

  await attemptSending(stores);

  expect(phone.signal.requests.filter((request) => request === 'POST /sync')).toHaveLength(50);
  expect(await server.sql('select count(*) from measurements')).toEqual([{ count: 5000 }]);
});
