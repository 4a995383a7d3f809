import { glucosePacket } from '#dev/standIns/packets.ts';
import { newDeviceReader } from '#dev/testing/deviceReader.ts';
import {
  BEFORE_PAIRING,
  cuff,
  fresh,
  hers,
  his,
  meter,
  motherWith,
  NEVER_SET,
  parentsWith,
  pressure,
  THIS_MORNING,
  YESTERDAY,
} from '#dev/testing/household.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { countUnsent, eraseAndSignOut } from '#features/sync/eraseAndSignOut.ts';
import { sharersOf } from './ownership';

const server = serverForTests();

describe('a device in two patients’ spaces', () => {
  let mother, father, daughter, reader;
  beforeEach(async () => {
    ({ mother, father, daughter, reader } = await parentsWith(
      server,
      { ...cuff, isShared: false },
      cuff
    ));
  });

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

  let mother, father, reader;
  beforeEach(async () => {
    ({ mother, father, reader } = await parentsWith(server, meter, meter));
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
  const { mother, reader } = await parentsWith(server, cuff, { ...cuff, bleId: 'another' });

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
  const { mother, reader } = await motherWith(server, meter);

  await reader.transfer(mother, glucosePacket('high', 3, NEVER_SET));

  expect(reader.inOutbox(mother, 'out_of_range')).toEqual([]);
  expect(reader.waiting(mother)).toHaveLength(1);
});

describe('a device in one space', () => {
  let mother, reader;
  beforeEach(async () => {
    ({ mother, reader } = await motherWith(server, cuff));
  });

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
  let mother, reader;
  beforeEach(async () => {
    ({ mother, reader } = await motherWith(server, cuff));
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
    await eraseAndSignOut(reader.stores);

    expect(reader.phone.storedNames()).not.toContain('deviceRecords');
  });
});
