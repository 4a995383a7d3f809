import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { press, tick } from '#dev/testing/actions.ts';
import { signIn } from '#dev/testing/journeys.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let patient, phone;

async function failToStart(times) {
  for (let tries = 0; tries < times; tries++) {
    phone.relaunch();
    await screen.findByText('Try again');
  }
}

async function reset() {
  await press('Reset the app');
  await press('Reset now');
}

// One tick is waiting to be sent.
beforeEach(async () => {
  // React logs each error that reaches the crash screen.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  patient = await (await openClinic(server)).patient();
  phone = await openApp(server, patient);
  await phone.untilStored('/plan');
  await phone.setReception('none');
  await tick('Ankle pumps');
  await phone.untilStored('outbox/');
  phone.kill();
  await phone.setReception('good');
});
afterEach(() => jest.mocked(console.error).mockRestore());

describe('With a storage key that the phone cannot read,', () => {
  beforeEach(() => void phone.device.secureStore.unreadable.add('storageKey').add('retiredToken'));

  it('two failed starts offer no reset', async () => {
    await failToStart(2);

    expect(screen.queryByText('Reset the app')).toBeNull();
  });

  it('background runs do not count as tries', async () => {
    for (let runs = 0; runs < 3; runs++) await phone.runInBackground().catch(() => undefined);

    await failToStart(2);

    expect(screen.queryByText('Reset the app')).toBeNull();
  });

  it('a start that works begins the count again', async () => {
    await failToStart(2);
    phone.device.secureStore.unreadable.clear();
    await press('Try again');
    await screen.findByText('Done today');
    phone.device.secureStore.unreadable.add('storageKey');

    await failToStart(1);

    expect(screen.queryByText('Reset the app')).toBeNull();
  });

  it('the emergency number can still be called', async () => {
    await failToStart(1);

    await press('Emergency? Call 911');

    expect(phone.device.system.openedUrls).toEqual(['tel:911']);
  });

  it('the third failed start offers a reset, which first says what is lost', async () => {
    await failToStart(3);

    await press('Reset the app');

    expect(screen.getByText(/^1 entry may not have reached your care team/)).toBeOnTheScreen();
    expect(phone.storedNames()).toContain('outbox/');
  });

  it('the reset erases the sealed data and the reminders', async () => {
    phone.device.fileStorage.items.photo = 'c2VhbGVk';
    await failToStart(3);

    await reset();

    await waitFor(() => expect(phone.storedNames()).toBe('installed'));
    expect(phone.device.fileStorage.items).toEqual({});
    await waitFor(() => expect(phone.device.reminders.byId.size).toBe(0));
  });

  it('the reset leaves an app that can be signed in to', async () => {
    await failToStart(3);
    await reset();

    await signIn(patient.email, PASSWORD);

    expect(await screen.findByText('Ankle pumps')).toBeOnTheScreen();
  });

  it('the reset ends the sign-in on the server, which would go on sending pushes to it', async () => {
    await failToStart(3);

    await reset();

    await waitFor(async () => expect((await patient.get('/profile')).status).toBe(401));
  });

  it('the reset erases nothing if the key can be read after all', async () => {
    await failToStart(3);
    phone.device.secureStore.unreadable.clear();

    await reset();

    await waitFor(async () => expect((await patient.task('Ankle pumps')).state).toBe('done'));
  });

  it('a reset that the phone refuses says what to do, and erases nothing', async () => {
    await failToStart(3);
    jest.spyOn(phone.device.secureStore, 'remove').mockRejectedValue(new Error('No keystore'));

    await reset();

    expect(await screen.findByText(/^The app could not be reset/)).toBeOnTheScreen();
    expect(phone.storedNames()).toContain('outbox/');
  });
});

it('keeps unsent entries if only the sign-in cannot be read', async () => {
  phone.device.secureStore.unreadable.add('sessionToken');
  await failToStart(3);
  await reset();

  await signIn(patient.email, PASSWORD);

  await waitFor(async () => expect((await patient.task('Ankle pumps')).state).toBe('done'));
});
