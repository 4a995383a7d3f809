import { acceptAsCarer } from '@mendalong/server/dev/people/circle';
import { devicesOf, pair } from '@mendalong/server/dev/people/devices';
import { log } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pathwayWatching } from '@mendalong/server/dev/testing/readingRules';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressurePacket, weightPacket } from '#dev/standIns/packets.ts';
import { press, tick, type } from '#dev/testing/actions.ts';
import { expectHistory, openLogEntry } from '#dev/testing/logEntry.ts';
import { openApp, openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const YESTERDAY = new Date(2027, 1, 28, 7);
const THIS_MORNING = new Date(2027, 2, 1, 7);
const JUST_NOW = new Date(2027, 2, 1, 10);

const cuff = { bleId: 'cuff', name: 'Alder BP', kind: 'blood_pressure' };
const hers = pressurePacket(122, 80, { at: YESTERDAY });
const his = pressurePacket(195, 110, { at: THIS_MORNING });

let clinic, mother;

beforeEach(async () => {
  clinic = await openClinic(server, { pathway: { ...pathwayWatching(), assessments: [] } });
  mother = await clinic.patient({ stageDay: 3 });
});

async function openDevices(user, memory) {
  const phone = await openAppAt(server, user, ['Account', 'Devices']);
  phone.device.bluetooth.inRange = [{ ...cuff, memory }];
  return phone;
}

async function readCuff(user, ...memory) {
  const phone = await openDevices(user, memory);
  await press(/^Take a reading/);
  return phone;
}

async function leaveUnanswered(phone, { name }) {
  await press(/^Account/);
  await press(/^Devices/);
  await press(new RegExp(`^Take a reading.*${name}`));
  await screen.findByText('Is this your reading?');
  phone.relaunch();
}

async function shareCuffWithFather() {
  const father = await clinic.patient({ name: 'Walter Okafor', stageDay: 3 });
  const daughter = await clinic.carer(mother, { canCompleteTasks: true });
  const terms = { email: daughter.email, canCompleteTasks: true };
  await acceptAsCarer(daughter, await clinic.carerInvite(father, terms));
  await Promise.all([pair(mother, cuff), pair(father, cuff)]);
  return { father, daughter };
}

it('asks before answering for the other parent gives up what was typed', async () => {
  const { daughter } = await shareCuffWithFather();
  const phone = await openLogEntry(server, daughter, 'Blood pressure');
  phone.device.bluetooth.inRange = [{ ...cuff, memory: [hers] }];
  await type(/^Top number/, '130');
  await press(/^Take a reading/);
  await press('No, leave it out');

  await press('Answer for Margaret Okafor');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

it('gives each parent their own readings of one cuff, and alerts only for the right one', async () => {
  const { father, daughter } = await shareCuffWithFather();
  await readCuff(daughter, hers, his);
  await screen.findByText('Which readings are Walter Okafor’s?');
  await tick(/195\/110/);
  await press('Save 1, leave out 1');
  await press('Answer for Margaret Okafor');
  await press('Say whose it is');

  await press('Yes, save it');

  await expectHistory(father, [{ value: 195 }]);
  await expectHistory(mother, [{ value: 122 }]);
  expect(await clinic.nurse.alertsOf(father)).toHaveLength(1);
  expect(await clinic.nurse.alertsOf(mother)).toEqual([]);
});

it('ticks only the reading that was measured just now', async () => {
  await pair(mother, cuff);

  await readCuff(mother, hers, pressurePacket(125, 82, { at: JUST_NOW }));

  expect(await screen.findByRole('checkbox', { name: /125\/82/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /Feb 28/ })).not.toBeChecked();
});

it('offers no "Tick all" where each user has one reading', async () => {
  await pair(mother, cuff);

  await readCuff(mother, ...[1, 2].map((user) => pressurePacket(122, 80, { at: YESTERDAY, user })));

  await screen.findByText('Which readings are yours?');
  expect(screen.queryByText(/^Tick all/)).toBeNull();
});

it('asks again before a whole list is left out', async () => {
  await pair(mother, cuff);
  await readCuff(mother, hers, pressurePacket(125, 82, { at: THIS_MORNING }));

  await press('Leave them all out');

  expect(await screen.findByText('Leave out all 2 readings?')).toBeOnTheScreen();
});

it('goes on from one device’s waiting reading to another’s', async () => {
  const scale = { bleId: 'scale', name: 'Larch Scale', kind: 'weight' };
  await Promise.all([pair(mother, cuff), pair(mother, scale)]);
  const phone = await openApp(server, mother);
  phone.device.bluetooth.inRange = [
    { ...cuff, memory: [hers] },
    { ...scale, memory: [weightPacket(70, { at: YESTERDAY })] },
  ];
  await leaveUnanswered(phone, cuff);
  await leaveUnanswered(phone, scale);
  await userEvent.press((await screen.findAllByRole('button', { name: 'Say whose it is' }))[0]);
  await press('Yes, save it');
  await screen.findByText('Reading saved');

  await press('Say whose it is');

  expect(await screen.findByText('Is this your reading?')).toBeOnTheScreen();
});

it('lets a patient say that others use a device', async () => {
  await pair(mother, cuff);
  await openDevices(mother, []);

  await tick('Others use it too');

  await waitFor(async () =>
    expect(await devicesOf(mother, mother)).toMatchObject([{ device: { isShared: true } }])
  );
});

describe('a dangerous value that waits for an answer', () => {
  let phone;

  beforeEach(async () => {
    await pair(mother, cuff);
    phone = await readCuff(mother, his);
    await screen.findByText('Is this your reading?');
  });

  it('is on Today in place of "all set", after a restart with no signal', async () => {
    await phone.setReception('none');

    phone.relaunch();

    expect(await screen.findByText(/^A reading may be dangerous: 195\/110/)).toBeOnTheScreen();
    expect(screen.queryByText(/all set/)).toBeNull();
  });

  it('is not left out without a second question', async () => {
    await press('No, leave it out');

    expect(await screen.findByText('Leave out a reading that may be dangerous?')).toBeOnTheScreen();
  });
});

it('warns of a dangerous value under another user’s number', async () => {
  await pair(mother, { ...cuff, userNumber: 1 });

  await readCuff(mother, pressurePacket(195, 110, { at: JUST_NOW, user: 2 }));

  expect(await screen.findByText(/^A reading may be dangerous: 195\/110/)).toBeOnTheScreen();
});

describe('changing the user', () => {
  let phone;

  beforeEach(async () => {
    const { id } = await pair(mother, { ...cuff, userNumber: 2 });
    const reading = { type: 'blood_pressure', value: 150, value2: 90, source: 'device' };
    await log(mother, ...Array(60).fill({ ...reading, deviceId: id, deviceUser: 2 }));
    phone = await openDevices(mother, [pressurePacket(122, 80, { at: JUST_NOW, user: 1 })]);
    await phone.untilStored('/progress');
    await phone.untilStored('/devices');
  });

  async function chooseUserOne() {
    await press(/^Take a reading/);
    await press('Change the user');
    await press(/122\/80/);
  }

  it('first shows all that will go', async () => {
    await chooseUserOne();

    expect(
      await screen.findByText(/^These 60 readings of user 2 will be deleted/)
    ).toBeOnTheScreen();
  });

  it('withdraws the readings that a phone with no signal does not hold, too', async () => {
    await phone.setReception('none');
    await chooseUserOne();
    await press('Delete and change');
    await press('Yes, save it');

    await phone.setReception('good');

    await expectHistory(mother, [{ value: 122 }]);
  });
});
