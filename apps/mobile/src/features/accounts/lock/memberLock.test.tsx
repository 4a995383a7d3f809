import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, type } from '#dev/testing/actions.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
const LOCKED = 'Mendalong is locked';

let clinic, patient, phone;
beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
  phone = await openAppAt(server, patient, ['Account']);
  await phone.untilStored('/today');
});

const lockSwitch = () => screen.findByRole('switch', { name: 'App lock' });
const turn = async (isOn) => fireEvent(await lockSwitch(), 'valueChange', isOn);

it('never locks a patient who has not asked for it', async () => {
  phone.returnAfter(60);

  expect(await lockSwitch()).toBeVisible();
  expect(phone.device.screenLock.isHiddenInSwitcher).toBe(false);
});

it.each([
  ['refused', /^The lock is still off/],
  ['noPasscode', /^This phone has no passcode/],
])('stays off, and says why, when the phone answers %s', async (outcome, reason) => {
  phone.device.screenLock.outcome = outcome;

  await turn(true);

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(await lockSwitch()).not.toBeChecked();
});

describe('Once it is on', () => {
  beforeEach(async () => {
    await turn(true);
    await waitFor(() => expect(phone.device.screenLock.isHiddenInSwitcher).toBe(true));
  });

  it('starts locked, with no prompt over Get help', async () => {
    phone.relaunch();

    expect(await screen.findByText(LOCKED)).toBeOnTheScreen();
    expect(phone.device.screenLock.timesAsked).toBe(1);
  });

  it('gives the numbers to call with no signal', async () => {
    await phone.setReception('none');
    phone.relaunch();
    await screen.findByText(LOCKED);

    await press(/help/i);
    await press(/911/);

    await waitFor(() => expect(phone.device.system.openedUrls).toEqual(['tel:911']));
  });

  it('says that urgent advice is waiting, and not what about', async () => {
    await patient.answer('Pain check', pain(9));

    phone.returnAfter(5);

    expect(await screen.findByText(/^Urgent advice is waiting/)).toBeOnTheScreen();
    expect(screen.queryByText(/pain/i)).toBeNull();
  });

  it('opens with the password when the phone will not', async () => {
    phone.returnAfter(5);

    await press('Use my password');
    await type('Password', PASSWORD);
    await press('Unlock with password');

    expect(await lockSwitch()).toBeChecked();
  });

  it('turns itself off once the phone’s passcode is removed', async () => {
    phone.device.screenLock.outcome = 'noPasscode';
    phone.returnAfter(5);

    await press('Unlock');

    await waitFor(async () => expect(await lockSwitch()).not.toBeChecked());
  });

  it('stays off after a restart, once it is turned off', async () => {
    await turn(false);
    await waitFor(() => expect(phone.device.screenLock.isHiddenInSwitcher).toBe(false));

    phone.relaunch();

    expect(await screen.findByText('Good morning')).toBeVisible();
  });
});
