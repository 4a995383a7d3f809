import { pair } from '@mendalong/server/dev/people/devices';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { glucosePacket, pressurePacket, weightPacket } from '#dev/standIns/packets.ts';
import { newDeviceReader } from '#dev/testing/deviceReader.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const YESTERDAY = new Date(2027, 1, 28, 8);
const THIS_MORNING = new Date(2027, 2, 1, 8);
const NEVER_SET = new Date(2015, 0, 1, 0, 4);
const ABOUT_NOW = expect.stringMatching(/^2027-03-01T15:0/);

let patient, reader;

/** A device that has been the patient's alone for a week. */
async function pairOwn(kind, fields = {}) {
  patient = await (await openClinic(server)).patient({ stageDay: 10 });
  const pairedAt = '2027-02-22T12:00:00Z';
  await pair(patient, { name: 'Own', kind, bleId: 'own', pairedAt, isShared: false, ...fields });
  reader = await newDeviceReader(server, patient);
}

const transfer = (...packets) => reader.transfer(patient, ...packets);
const saved = () => reader.inOutbox(patient, 'measurement');
const reported = () => reader.inOutbox(patient, 'out_of_range');

describe('stored records', () => {
  const yesterdays = pressurePacket(122, 80, { at: YESTERDAY });

  beforeEach(() => pairOwn('blood_pressure'));

  it('are saved at their own time, with no question', async () => {
    await transfer(yesterdays);

    expect(saved()).toMatchObject([{ start: YESTERDAY.toISOString(), date: '2027-02-28' }]);
  });

  it('outlast an app that is killed before the transfer ends', async () => {
    await reader.receive(patient, yesterdays);

    await reader.restart();

    expect(reader.waiting(patient)).toEqual([122]);
  });

  it('are no news when they are sent again', async () => {
    await transfer(yesterdays);

    expect((await transfer(yesterdays)).results).toEqual([]);
  });

  it('have the same id on another phone', async () => {
    const other = await newDeviceReader(server, patient);

    await Promise.all([transfer(yesterdays), other.transfer(patient, yesterdays)]);

    expect(other.inOutbox(patient, 'measurement')[0].id).toBe(saved()[0].id);
  });

  it('are saved at the end if the first write failed', async () => {
    reader.phone.device.storage.isFull = true;
    await reader.receive(patient, yesterdays);
    reader.phone.device.storage.isFull = false;

    await reader.intake(patient).finish();

    expect(saved()).toHaveLength(1);
  });

  it('do not bring back a device that was removed during the transfer', async () => {
    await reader.receive(patient, yesterdays);
    await reader.writer(patient).remove(reader.pairing(patient).device);

    await reader.intake(patient).finish();

    expect(reader.inOutbox(patient, 'device')).toMatchObject([{ isRemoved: true }]);
  });

  describe('from before the episode', () => {
    const lastYears = pressurePacket(190, 110, { at: new Date(2026, 5, 1) });

    it('are left out', async () => {
      const outcome = await transfer(lastYears, yesterdays);

      expect(outcome).toMatchObject({
        misdatedCount: 1,
        results: [{ measurement: { value: 122 } }],
      });
    });

    it('are mentioned only once', async () => {
      await transfer(lastYears, yesterdays);

      expect((await transfer(lastYears, yesterdays)).misdatedCount).toBe(0);
    });
  });
});

it('starts a meter’s next transfer at its last record', async () => {
  await pairOwn('glucose');

  await transfer(glucosePacket(101, 7, YESTERDAY), glucosePacket(99, 8, THIS_MORNING));

  expect(reader.pairing(patient).device.lastSequence).toBe(8);
});

describe('a device’s clock', () => {
  beforeEach(() => pairOwn('weight'));

  it.each([
    ['was never set', NEVER_SET],
    ['is a day ahead', new Date(2027, 2, 2, 10)],
  ])('that %s dates no reading, and the user is asked', async (_idea, at) => {
    await transfer(weightPacket(71.4, { at }));

    expect(reader.waiting(patient)).toEqual([71.4]);
  });

  it('gives way to the time of arrival for the last reading alone, once it is confirmed', async () => {
    await transfer(...[68, 71.4].map((kilograms) => weightPacket(kilograms, { at: NEVER_SET })));
    reader.phone.setClock('2027-03-02T15:00:00Z');

    await reader.answer(patient, 68, 71.4);

    expect(saved()).toMatchObject([{ value: 71.4, start: ABOUT_NOW }]);
  });

  it('keeps an unanswered question open through the next transfer', async () => {
    const packet = weightPacket(71.4, { at: NEVER_SET });
    await transfer(packet);

    await transfer(packet, weightPacket(71.2, { at: THIS_MORNING }));

    expect(reader.waiting(patient)).toEqual([71.4]);
  });

  it('that is an hour fast dates nothing in the future', async () => {
    await transfer(weightPacket(71.4, { at: new Date(2027, 2, 1, 11) }));

    expect(saved()).toMatchObject([{ start: ABOUT_NOW }]);
  });
});

describe('a scale with no clock', () => {
  beforeEach(() => pairOwn('weight'));

  it('gives only the weight that it settled on', async () => {
    await transfer(weightPacket(31), weightPacket(69), weightPacket(71.4));

    expect(saved()).toMatchObject([{ value: 71.4, start: ABOUT_NOW }]);
  });

  it('gives nothing when the weighing ends in failure', async () => {
    const outcome = await transfer(weightPacket(31), Uint8Array.of(0, 255, 255));

    expect(outcome).toMatchObject({ results: [], failure: 'special-value' });
  });

  it('gives two readings for the same weight on two days', async () => {
    await transfer(weightPacket(70));
    reader.phone.setClock('2027-03-02T15:00:00Z');

    await transfer(weightPacket(70));

    expect(new Set(saved().map(({ id }) => id)).size).toBe(2);
  });
});

describe('a result outside the limits', () => {
  it('is neither saved nor reported unasked', async () => {
    await pairOwn('blood_pressure');

    const { results } = await transfer(pressurePacket(270, 120, { at: THIS_MORNING }));

    expect(results).toMatchObject([{ status: 'refused', report: { value: 270, value2: 120 } }]);
    expect([...saved(), ...reported()]).toEqual([]);
  });

  it('is reported by itself when the meter says "low", even with a wrong clock', async () => {
    await pairOwn('glucose', { lastSequence: 2 });

    await transfer(glucosePacket('low', 3, NEVER_SET));

    expect(reported()).toMatchObject([{ meterSays: 'low', measuredAt: ABOUT_NOW }]);
  });

  it('is not hidden by a second test on a meter with a wrong clock', async () => {
    await pairOwn('glucose', { lastSequence: 2 });

    await transfer(glucosePacket('high', 3, NEVER_SET), glucosePacket(480, 4, NEVER_SET));

    expect(reported()).toMatchObject([{ meterSays: 'high' }]);
  });
});
