import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { act, screen, waitFor } from '@testing-library/react-native';
import { choose, press, type } from '#dev/testing/actions.ts';
import { signIn } from '#dev/testing/journeys.ts';
import { newPhone, openApp, openAppAt } from '#dev/testing/phone.tsx';
import { recordOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
const LOCKED = 'Mendalong is locked';
const NO_PASSCODE = /^Mendalong found no passcode/;
const STILL_LOCKED = /^It is still locked/;

let clinic, patient, phone;
beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient({ phone: '+12025550142' });
});

async function openRecord() {
  phone = await openAppAt(server, clinic.nurse, recordOf(patient));
  await screen.findByText('No open alerts.');
  phone.device.screenLock.outcome = 'refused';
}

async function comeBackLocked() {
  phone.returnAfter(5);
  await screen.findByText(STILL_LOCKED);
}

async function unlock() {
  phone.device.screenLock.outcome = 'confirmed';
  await press('Unlock');
}

it('starts locked when it finds a sign-in on the phone', async () => {
  phone = await newPhone(server, clinic.nurse);
  phone.device.screenLock.outcome = 'refused';

  phone.launch();

  expect(await screen.findByText(STILL_LOCKED)).toBeOnTheScreen();
});

it('asks nothing more of someone who has just signed in', async () => {
  phone = await openApp(server);

  await signIn(clinic.nurse.email, PASSWORD);

  await screen.findByText(patient.name);
  expect(phone.device.screenLock).toMatchObject({ timesAsked: 0, isHiddenInSwitcher: true });
});

describe('With a record open', () => {
  beforeEach(openRecord);

  it('stays open after four minutes away', () => {
    phone.returnAfter(4);

    expect(screen.getByText('No open alerts.')).toBeVisible();
  });

  it('hides the record, from a screen reader too, after five', async () => {
    await comeBackLocked();

    expect(screen.queryByText(/Margaret/)).toBeNull();
  });

  it('locks when the server shows that the clock was set back while the phone slept', async () => {
    await phone.setReception('none');
    phone.leaveApp();
    await server.advance({ minutes: 30 });
    phone.returnToApp();

    await phone.setReception('good');

    expect(await screen.findByText(LOCKED)).toBeOnTheScreen();
  });

  it('blanks an open sheet for the app switcher', async () => {
    await press('Add a contact note');
    const question = await screen.findByText('How did it go?');

    act(() => phone.device.system.interruptions.tell());

    expect(question).not.toBeVisible();
  });

  it('takes a sheet away, and brings it back with its typing', async () => {
    await press('Add a contact note');
    await choose('Spoke');
    await type('Note', 'The wound is');
    await comeBackLocked();
    expect(screen.queryByText('How did it go?', { includeHiddenElements: true })).toBeNull();

    await unlock();

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('The wound is');
  });

  it('offers the note of a long call after unlocking', async () => {
    await press('Call');
    await waitFor(() => expect(phone.device.system.openedUrls).toHaveLength(1));
    await comeBackLocked();

    await unlock();

    expect(await screen.findByText('How did it go?')).toBeOnTheScreen();
  });

  it('does not ask again when a cancelled prompt returns to the app', async () => {
    await comeBackLocked();
    const { timesAsked } = phone.device.screenLock;

    phone.returnAfter(0);

    expect(phone.device.screenLock.timesAsked).toBe(timesAsked);
  });

  it('stays unlocked when a slow prompt answers before the app is back', async () => {
    // A reply would bring the server's time, which this test does not move.
    await phone.setReception('none');
    await comeBackLocked();
    let answer;
    phone.device.screenLock.outcome = new Promise((resolve) => (answer = resolve));
    await press('Unlock');
    phone.leaveApp();
    phone.device.system.clockOffsetMs += 6 * 60_000;
    await act(async () => answer('confirmed'));

    phone.returnToApp();

    expect(screen.queryByText(LOCKED)).toBeNull();
  });

  it('does not accept a passcode that was set after it found none', async () => {
    phone.device.screenLock.outcome = 'noPasscode';
    phone.returnAfter(5);
    await screen.findByText(NO_PASSCODE);
    phone.device.screenLock.outcome = 'confirmed';

    phone.relaunch();

    expect(await screen.findByText(NO_PASSCODE)).toBeOnTheScreen();
  });

  it('signs out from the lock screen', async () => {
    await comeBackLocked();

    await press('Sign out');
    await press('Sign out now');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
    expect(phone.device.screenLock.isHiddenInSwitcher).toBe(false);
  });
});

describe('On a phone with no passcode', () => {
  beforeEach(async () => {
    phone = await newPhone(server);
    phone.device.screenLock.outcome = 'noPasscode';
    phone.launch();
    await signIn(clinic.nurse.email, PASSWORD);
    await screen.findByText(patient.name);
    phone.returnAfter(5);
    await screen.findByText(NO_PASSCODE);
  });

  it('does not accept a passcode that anyone could have set since', async () => {
    phone.device.screenLock.outcome = 'confirmed';

    phone.relaunch();

    expect(await screen.findByText(NO_PASSCODE)).toBeOnTheScreen();
  });

  it('accepts a new passcode once the password has been given', async () => {
    phone.device.screenLock.outcome = 'confirmed';
    await type('Password', PASSWORD);
    await press('Unlock with password');
    await screen.findByText(patient.name);

    phone.returnAfter(5);

    await waitFor(() => expect(phone.device.screenLock.timesAsked).toBe(1));
  });

  it('unlocks with the account’s password', async () => {
    await type('Password', PASSWORD);
    await press('Unlock with password');

    expect(await screen.findByText(patient.name)).toBeVisible();
  });

  it('stays locked after a wrong one', async () => {
    await type('Password', 'not the password');
    await press('Unlock with password');

    await screen.findByText(/^Those details do not match/);
    expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  });
});

describe('While locked', () => {
  async function alertedPush() {
    await patient.answer('Pain check', pain(9));
    await waitFor(() => expect(phone.device.notifications.shown).not.toEqual([]));
    return phone.device.notifications.shown[0];
  }

  async function nursesLog(admin) {
    const { body } = await admin.get(`/audit/staff/${clinic.nurse.signedIn.profile.user.id}`);
    return body.items;
  }

  it('shows a high alert’s notification, and opens its patient only after unlocking', async () => {
    phone = await openApp(server, clinic.nurse);
    await screen.findByText(patient.name);
    phone.device.screenLock.outcome = 'refused';
    await comeBackLocked();
    const push = await alertedPush();

    act(() => phone.device.notifications.taps.tell({ push }));
    expect(screen.queryByText('Acknowledge', { includeHiddenElements: true })).toBeNull();
    await unlock();

    expect(await screen.findByText('Acknowledge')).toBeVisible();
  });

  it('logs no view of the record that is behind the lock', async () => {
    await openRecord();
    const admin = await clinic.addStaff({ role: 'admin' });
    const before = await nursesLog(admin);
    // The log gives times to the minute.
    await server.advance({ minutes: 2 });

    await comeBackLocked();
    await alertedPush();

    expect(await nursesLog(admin)).toEqual(before);
  });
});
