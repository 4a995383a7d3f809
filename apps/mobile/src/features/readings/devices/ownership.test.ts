import { acceptAsCarer } from '@mendalong/server/dev/people/circle';
import { pair } from '@mendalong/server/dev/people/devices';
import { historyOf } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { glucosePacket, pressurePacket } from '#dev/standIns/packets.ts';
import { newDeviceReader } from '#dev/testing/deviceReader.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { countUnsent, leavePhone } from '#features/sync/leavePhone.ts';
import { sharersOf } from './ownership';

const server = serverForTests();

const BEFORE_PAIRING = new Date(2027, 1, 23, 8);
const PAIRED_AT = '2027-02-25T12:00:00Z';
const YESTERDAY = new Date(2027, 1, 28, 8);
const THIS_MORNING = new Date(2027, 2, 1, 8);
const JUST_NOW = new Date(2027, 2, 1, 10);
const NEVER_SET = new Date(2015, 0, 1);

const cuff = { name: 'Cuff', kind: 'blood_pressure', bleId: 'cuff', pairedAt: PAIRED_AT };
const meter = { name: 'Meter', kind: 'glucose', bleId: 'meter', pairedAt: PAIRED_AT };

const pressure = (systolic, at, user) => pressurePacket(systolic, 80, { at, user });
const hers = pressure(122, YESTERDAY);
const his = pressure(190, THIS_MORNING);
const fresh = pressure(125, JUST_NOW);

let mother, father, daughter, reader;

/** The reader is her own phone. */
async function motherWith(device) {
  mother = await (await openClinic(server)).patient({ stageDay: 10 });
  await pair(mother, device);
  reader = await newDeviceReader(server, mother);
}

/** The reader is their daughter's phone. */
async function parentsWith(mothersDevice, fathersDevice) {
  const clinic = await openClinic(server);
  mother = await clinic.patient({ stageDay: 10 });
  father = await clinic.patient({ stageDay: 40 });
  daughter = await clinic.carer(mother, { canCompleteTasks: true });
  const terms = { email: daughter.email, canCompleteTasks: true };
  await acceptAsCarer(daughter, await clinic.carerInvite(father, terms));
  await pair(mother, mothersDevice);
  await pair(father, fathersDevice);
  reader = await newDeviceReader(server, daughter);
}

describe('a device in two patients’ spaces', () => {
  beforeEach(() => parentsWith({ ...cuff, isShared: false }, cuff));

  it('saves nothing unasked, not even a fresh reading', async () => {
    await reader.transfer(mother, fresh);

    expect(reader.saved(mother)).toEqual([]);
    expect(reader.waiting(mother)).toEqual([125]);
  });

  it('keeps the question for both through a restart', async () => {
    await reader.transfer(mother, hers, his);

    await reader.restart();

    expect(reader.waiting(mother)).toEqual([122, 190]);
    expect(reader.waiting(father)).toEqual([122, 190]);
  });

  describe('once one patient has been given a record', () => {
    beforeEach(async () => {
      await reader.transfer(mother, hers, his);
      await reader.answer(mother, 122);
    });

    it('saves that record alone', () => {
      expect(reader.saved(mother)).toEqual([122]);
    });

    it('offers the other the declined record, without the device sending it again', async () => {
      await reader.restart();

      expect(reader.waiting(father)).toEqual([190]);
    });

    it('does not offer the given record to the other when the device sends it again', async () => {
      await reader.transfer(father, hers, his);

      expect(reader.waiting(father)).toEqual([190]);
    });

    it('tells the other when the device’s last record is the given one', async () => {
      expect((await reader.transfer(father, hers)).isLastTaken).toBe(true);
    });

    it('does not offer it on a second phone that has both spaces', async () => {
      await reader.sync();
      const second = await newDeviceReader(server, daughter);

      await second.transfer(father, hers, his);

      expect(second.waiting(father)).toEqual([190]);
    });

    it('does not offer it after the device has left the first space', async () => {
      await reader.writer(mother).remove(reader.pairing(mother).device);
      await reader.restart();

      await reader.transfer(father, hers, his);

      expect(reader.waiting(father)).toEqual([190]);
    });

    it('does not ask that patient about the declined record again, on any phone', async () => {
      await reader.sync();
      const mothers = await newDeviceReader(server, mother);

      await mothers.transfer(mother, hers, his);

      expect([...mothers.waiting(mother), ...mothers.saved(mother)]).toEqual([]);
    });
  });

  it('makes a patient’s own phone ask too, though it has only one space', async () => {
    await reader.transfer(mother, hers);
    await reader.answer(mother, 122);
    await reader.sync();
    const mothers = await newDeviceReader(server, mother);

    await mothers.transfer(mother, his);

    expect(mothers.waiting(mother)).toEqual([190]);
  });

  it('offers a record from before one episode in the other, which had begun', async () => {
    await reader.transfer(mother, pressure(150, new Date(2027, 0, 25)), hers);

    expect(reader.waiting(mother)).toEqual([122]);
    expect(reader.waiting(father)).toEqual([150, 122]);
  });
});

describe('a meter in two patients’ spaces', () => {
  const tests = [glucosePacket('high', 7, YESTERDAY), glucosePacket(99, 8, THIS_MORNING)];

  beforeEach(async () => {
    await parentsWith(meter, meter);
    await reader.transfer(mother, ...tests);
  });

  it('reports its "high" only for the patient it is given to', async () => {
    await reader.answer(mother, 99);

    await reader.answer(father, null);

    expect(reader.inOutbox(mother, 'out_of_range')).toEqual([]);
    expect(reader.inOutbox(father, 'out_of_range')).toMatchObject([{ meterSays: 'high' }]);
  });

  it('is not read past a record that waits for an answer', () => {
    expect(reader.pairing(mother).device.lastSequence).toBe(7);
  });

  it('is read on from its last record after the answer', async () => {
    await reader.answer(mother, 99);

    expect(reader.pairing(mother).device.lastSequence).toBe(8);
  });
});

it('asks nothing of a carer whose parents each have a cuff of their own', async () => {
  await parentsWith(cuff, { ...cuff, bleId: 'another' });

  await reader.transfer(mother, fresh);

  expect(reader.saved(mother)).toEqual([125]);
});

it('does not take a device in two episodes of one patient for shared', () => {
  const pairings = ['left knee', 'right knee'].map((enrolmentId) => ({
    space: { enrolmentId, patientId: 'margaret' },
    device: { ...cuff, otherBleIds: [] },
  }));

  expect(sharersOf(pairings[0], { pairings })).toEqual([]);
});

it('asks before it reports a "high" of unknown age that a newly added meter holds', async () => {
  await motherWith(meter);

  await reader.transfer(mother, glucosePacket('high', 3, NEVER_SET));

  expect(reader.inOutbox(mother, 'out_of_range')).toEqual([]);
  expect(reader.waiting(mother)).toHaveLength(1);
});

describe('a device in one space', () => {
  beforeEach(() => motherWith(cuff));

  it('saves a fresh reading with no question', async () => {
    await reader.transfer(mother, fresh);

    expect(reader.saved(mother)).toEqual([125]);
  });

  it('asks about what it holds before it saves anything', async () => {
    await reader.transfer(mother, pressure(190, BEFORE_PAIRING), fresh);

    expect(reader.saved(mother)).toEqual([]);
    expect(reader.waiting(mother)).toEqual([190, 125]);
  });

  it('takes a reading of ten minutes ago for a stored one', async () => {
    const outcome = await reader.transfer(mother, pressure(125, new Date(2027, 2, 1, 9, 50)));

    expect(outcome).toMatchObject({ results: [], freshId: undefined });
  });

  it('stops asking once all that it held was the patient’s', async () => {
    await reader.transfer(mother, hers);
    await reader.answer(mother, 122);

    await reader.transfer(mother, hers, pressure(124, THIS_MORNING));

    expect(reader.saved(mother)).toEqual([122, 124]);
  });

  it('still asks then about a record from before it was added', async () => {
    await reader.transfer(mother, hers);
    await reader.answer(mother, 122);

    await reader.transfer(mother, pressure(190, BEFORE_PAIRING), hers);

    expect(reader.waiting(mother)).toEqual([190]);
  });

  it('saves a fresh reading with no question after it was handed down', async () => {
    await reader.transfer(mother, pressure(190, BEFORE_PAIRING));
    await reader.answer(mother);

    await reader.transfer(mother, pressure(190, BEFORE_PAIRING), fresh);

    expect(reader.saved(mother)).toEqual([125]);
  });

  it('asks about every reading once a spouse has been seen to use it', async () => {
    await reader.transfer(mother, his);
    await reader.answer(mother);

    await reader.transfer(mother, his, fresh);

    expect(reader.waiting(mother)).toEqual([125]);
  });

  it('forgets a declined record after 30 days, but not one that waits', async () => {
    await reader.transfer(mother, his);
    await reader.answer(mother);
    await reader.transfer(mother, hers);
    reader.phone.setClock('2027-04-05T15:00:00Z');

    await reader.transfer(mother, hers);

    expect(reader.stores.deviceRecords.getState().held).toMatchObject([{ value: 122 }]);
  });
});

describe('a record that waits for an answer', () => {
  beforeEach(async () => {
    await motherWith(cuff);
    await reader.transfer(mother, hers);
  });

  it('outlasts an expired sign-in', async () => {
    const { profile, expire, begin } = reader.stores.session.getState();
    await expire();

    await begin({ ...mother.signedIn, profile });
    await reader.sync();

    expect(reader.waiting(mother)).toEqual([122]);
  });

  it('counts in the warning before signing out', () => {
    expect(countUnsent(reader.stores)).toBe(1);
  });

  it('leaves the phone on signing out', async () => {
    await leavePhone(reader.stores);

    expect(reader.phone.storedNames()).not.toContain('deviceRecords');
  });
});

describe('a device with user numbers', () => {
  const household = [pressure(122, YESTERDAY, 1), pressure(190, THIS_MORNING, 2)];

  it('asks even about a fresh reading until the patient’s number is known', async () => {
    await motherWith(cuff);

    await reader.transfer(mother, pressure(125, JUST_NOW, 1));

    expect(reader.waiting(mother)).toEqual([125]);
  });

  it('learns the number from the answer, and then saves only that user’s readings', async () => {
    await motherWith(cuff);
    await reader.transfer(mother, ...household);
    await reader.answer(mother, 122);

    await reader.transfer(mother, pressure(125, JUST_NOW, 1), pressure(170, JUST_NOW, 2));

    expect(reader.saved(mother)).toEqual([122, 125]);
  });

  it('learns no number from readings of two users', async () => {
    await motherWith(cuff);
    await reader.transfer(mother, ...household);

    await reader.answer(mother, 122, 190);

    expect(reader.pairing(mother).device.userNumber).toBeNull();
  });

  it('never gives a guest’s reading as the patient’s', async () => {
    await motherWith({ ...cuff, userNumber: 1 });

    await reader.transfer(mother, pressure(125, JUST_NOW, 255));

    expect([...reader.saved(mother), ...reader.waiting(mother)]).toEqual([]);
  });

  it('offers each user’s records in the space that has their number', async () => {
    await parentsWith(cuff, { ...cuff, userNumber: 2 });

    await reader.transfer(mother, ...household);

    expect([reader.waiting(mother), reader.waiting(father)]).toEqual([[122], [190]]);
  });

  it('offers a record that its own user declined to the other patient', async () => {
    await parentsWith({ ...cuff, userNumber: 1 }, { ...cuff, userNumber: 2 });
    await reader.transfer(mother, pressure(190, JUST_NOW, 1));

    await reader.answer(mother);

    expect(reader.waiting(father)).toEqual([190]);
  });

  describe('whose user is changed', () => {
    beforeEach(async () => {
      await parentsWith({ ...cuff, userNumber: 2 }, cuff);
      await reader.transfer(mother, ...household);
      await reader.answer(mother, 190);
      await reader.sync();
      await reader.intake(mother).changeUser(1, await historyOf(mother, mother));
    });

    it('asks about the new user’s records without another transfer', () => {
      expect(reader.waiting(mother)).toEqual([122]);
    });

    it('offers the withdrawn readings to the other patient', () => {
      expect(reader.waiting(father)).toEqual([190]);
    });
  });
});
