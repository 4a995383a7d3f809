import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, gone, press, tick } from '#dev/testing/actions.ts';
import { signIn } from '#dev/testing/journeys.ts';
import { newPhone, openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { downloadCopies } from '#store/useOfflineCopies.ts';

const server = serverForTests();

const storedPlans = (phone) =>
  Object.keys(phone.device.storage.items).filter((name) => name.includes('/plan'));

/** A patient on Monday 1 March, whose phone has the week's plan and then loses its signal. */
async function goOffline({ stageDay = 1, reception = 'none' } = {}) {
  const clinic = await openClinic(server);
  const patient = await clinic.patient({ stageDay });
  const phone = await openApp(server, patient);
  await waitFor(() => expect(storedPlans(phone)).toHaveLength(1));
  await phone.setReception(reception);
  return { clinic, patient, phone };
}

async function tickAndWait() {
  await tick('Ankle pumps');
  await screen.findByText('Offline · 1 entry waiting');
}

function expectDoneOnServer(patient) {
  return waitFor(async () => expect((await patient.task('Ankle pumps')).state).toBe('done'));
}

it('shows day 5, unticked, on a return at 07:00 after day 4 was finished at 21:00', async () => {
  await server.setClock('2027-03-01T21:00:00-05:00');
  const patient = await (await openClinic(server)).patient({ stageDay: 4 });
  await patient.complete('Ankle pumps');
  await patient.complete('Take your medicine');
  const phone = await openApp(server, patient);
  await screen.findByText('2 of 2 done');
  await server.travelTo('2027-03-02T07:00:00-05:00');
  phone.setClock('2027-03-02T07:00:00-05:00');

  phone.returnToApp();

  expect(await screen.findByText('Day 5')).toBeOnTheScreen();
  expect(screen.getByText('0 of 2 done')).toBeOnTheScreen();
});

it('says so when a try at sending now does not get through', async () => {
  await goOffline();
  await tickAndWait();
  await press('Offline · 1 entry waiting');

  await press('Try sending now');

  expect(
    await screen.findByText('Not sent yet. The app keeps trying while it is open.')
  ).toBeOnTheScreen();
});

describe('Today with no signal', () => {
  it('appears on a cold start while no request is answered', async () => {
    const { phone } = await goOffline({ reception: 'stalled' });

    phone.relaunch();

    expect(await screen.findByText('Ankle pumps')).toBeOnTheScreen();
  });

  it('takes a tick while no request is answered', async () => {
    await goOffline({ reception: 'stalled' });

    await tick('Ankle pumps');

    expect(
      await screen.findByRole('checkbox', { name: 'Ankle pumps', checked: true })
    ).toBeOnTheScreen();
  });

  it('turns to the next day overnight, without yesterday’s ticks', async () => {
    const { phone } = await goOffline({ stageDay: 4 });
    await tickAndWait();

    phone.setClock('2027-03-02T07:00:00-05:00');
    phone.returnToApp();

    expect(await screen.findByText('Day 5')).toBeOnTheScreen();
    expect(screen.getByText('0 of 2 done')).toBeOnTheScreen();
  });

  it('keeps the new day when a weak signal brings everything but Today', async () => {
    const { patient, phone } = await goOffline({ stageDay: 4 });
    phone.kill();
    await server.setClock('2027-03-02T07:00:00-05:00');
    phone.setClock('2027-03-02T07:00:00-05:00');
    await phone.setReception('good');
    phone.signal.lostRequest = 'GET /today';
    await downloadCopies(await phone.openStores(), patient.enrolmentId);

    phone.launch();

    expect(await screen.findByText('Day 5')).toBeOnTheScreen();
  });

  it('is ready in a space that the user has not opened', async () => {
    const clinic = await openClinic(server);
    const [mother, father] = [await clinic.patient(), await clinic.patient()];
    const carer = await clinic.carer(mother);
    const { code, dateOfBirth } = await clinic.carerInvite(father, { email: carer.email });
    await carer.post('/invites/accept', { code, dateOfBirth });

    const phone = await openApp(server, carer);

    await waitFor(() => expect(storedPlans(phone)).toHaveLength(2));
  });

  it('says that the plan is not downloaded once the week has run out', async () => {
    const { phone } = await goOffline({ stageDay: 30 });

    phone.setClock('2027-03-09T07:00:00-05:00');
    phone.returnToApp();

    expect(await screen.findByText('Today’s plan has not been downloaded')).toBeOnTheScreen();
    expect(screen.queryByText("You're all set for today.")).toBeNull();
  });
});

describe('the outbox', () => {
  it('credits a week of ticks to their own days when the signal returns', async () => {
    const { phone } = await goOffline();
    for (let day = 1; day <= 7; day += 1) {
      phone.setClock(`2027-03-0${day}T18:00:00-05:00`);
      phone.returnToApp();
      await screen.findByText(`Day ${day}`);
      await tick('Ankle pumps');
      await screen.findByText('1 of 2 done');
    }
    await server.travelTo('2027-03-07T18:00:00-05:00');

    await phone.setReception('good');

    const doneDates = `select distinct due_date from task_instances where state = 'done'`;
    await waitFor(async () => expect(await server.sql(doneDates)).toHaveLength(7));
  });

  it('does not count the opening of an article as an entry', async () => {
    await goOffline();
    await press(/^Your first days/);

    await gone('I understand', { after: () => press('I understand') });

    expect(screen.getByText('Offline · 1 entry waiting')).toBeOnTheScreen();
  });

  it('survives the app being killed', async () => {
    const { patient, phone } = await goOffline();
    await tickAndWait();

    phone.kill();
    await phone.setReception('good');
    phone.launch();

    await expectDoneOnServer(patient);
  });

  it('survives a lost reply, and sends the entry until it is answered', async () => {
    const { phone } = await goOffline({ reception: 'oneWay' });
    await tickAndWait();

    await gone(/1 entry waiting/, { after: () => phone.signal.set('good') });

    expect(
      phone.signal.requests.filter((request) => request === 'POST /sync').length
    ).toBeGreaterThan(1);
    expect(await server.sql('select client_id from sync_receipts')).toHaveLength(1);
  });

  it('survives an expired sign-in, and waits for the same user', async () => {
    const { clinic, patient, phone } = await goOffline();
    await tickAndWait();
    await patient.post('/auth/logout');
    await phone.setReception('good');

    await signIn(patient.email, PASSWORD);

    await waitFor(async () => expect((await clinic.nurse.tasksOf(patient))[0].state).toBe('done'));
  });

  it('does not show a tick that could not be written to disk', async () => {
    const { phone } = await goOffline();
    phone.device.storage.isFull = true;

    await tick('Ankle pumps');

    expect(await screen.findByText('That did not work. Please try again.')).toBeOnTheScreen();
    expect(screen.getByText('0 of 2 done')).toBeOnTheScreen();
  });

  it('keeps a refused entry visible with its reason', async () => {
    const { phone } = await goOffline();
    phone.setClock('2027-03-02T07:00:00-05:00');
    phone.returnToApp();
    await screen.findByText('Day 2');
    await tickAndWait();

    await phone.setReception('good');
    await press('1 entry was not accepted');

    expect(await screen.findByText(/a day that has not begun/)).toBeOnTheScreen();
  });

  it('does not call a refused answer sent once it is discarded', async () => {
    const { clinic, patient, phone } = await goOffline();
    await clinic.nurse.discharge(patient);
    await server.advance({ minutes: 60 });
    phone.setClock(await patient.serverTime());
    await press(/^Pain check/);
    await choose('9');
    await press('Submit');
    await phone.setReception('good');
    await press('1 entry was not accepted');

    await press('Discard');
    await press('Yes, discard it');
    await screen.findByText('Nothing is waiting');

    const onTheScreenBehind = { includeHiddenElements: true };
    expect(screen.getByText(/nothing more can be added/, onTheScreenBehind)).toBeOnTheScreen();
  });
});

describe('stored data', () => {
  it('holds no readable word', async () => {
    const { phone } = await goOffline();
    await tickAndWait();

    const stored = Object.values(phone.device.storage.items);
    const decoded = stored.map((value) => Buffer.from(value, 'base64').toString());

    expect([...stored, ...decoded].join()).not.toMatch(/Ankle|Margaret/);
  });

  it.each([
    ['includes', 699_000, true],
    ['leaves out, as too large for Android,', 700_000, false],
  ])('%s a reply of %i two-byte letters', async (_verdict, letters, isKept) => {
    const { api, cache } = await (await newPhone(server)).openStores();
    jest.spyOn(api, 'getLatest').mockResolvedValue({ reply: { body: 'ñ'.repeat(letters) } });
    await cache.getState().refresh({ url: '/long', keepOffline: true, read: (reply) => reply });

    await cache.getState().load();

    expect('/long' in cache.getState().copies).toBe(isKept);
  });

  it('cannot be opened without the key', async () => {
    const { patient, phone } = await goOffline();
    await tickAndWait();
    phone.kill();
    await phone.device.secureStore.remove('storageKey');

    const { outbox } = await phone.openStores();
    await outbox.getState().load(patient.id);

    expect(outbox.getState().entries).toEqual([]);
  });
});
