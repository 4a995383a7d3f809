import { glucosePacket, pressurePacket, weightPacket } from '../../../dev/standIns/packets';
import { decodeReading } from '../../services/bluetooth/decodeReading';
import { PROFILES } from '../../services/bluetooth/profiles';
import { Intake } from './intake';

const MONDAY = new Date(2027, 2, 1, 8);
const TUESDAY = new Date(2027, 2, 2, 8);
const NOW = new Date(2027, 2, 2, 9);
const NEVER_SET = new Date(2015, 0, 1, 0, 4);

/** A paired device, and all that its transfers have put in the outbox. */
function paired(kind, fields = {}) {
  const home = {
    device: { kind, userNumber: null, lastRecordIds: [], lastSequence: null, ...fields },
    now: NOW,
    saved: [],
    reported: [],
    writer: {
      saveDevice: async (device) => (home.device = device),
      saveReading: jest.fn(async (measurement) => home.saved.push(measurement)),
      report: async (report) => home.reported.push(report),
    },
    async receive(...packets) {
      const now = () => home.now.getTime();
      home.intake = new Intake(home.device, { writer: home.writer, firstDate: '2027-02-20', now });
      for (const bytes of packets) {
        await home.intake.receive(decodeReading(PROFILES[kind].measurement, bytes));
      }
    },
    async transfer(...packets) {
      await home.receive(...packets);
      return home.intake.finish();
    },
  };
  return home;
}

describe('stored records', () => {
  const monday = pressurePacket(122, 80, { at: MONDAY });

  it('are saved as they arrive, before the transfer ends', async () => {
    const cuff = paired('blood_pressure');

    await cuff.receive(monday);

    expect(cuff.saved).toMatchObject([{ start: MONDAY.toISOString(), date: '2027-03-01' }]);
  });

  it('are no news when they are sent again', async () => {
    const cuff = paired('blood_pressure');
    await cuff.transfer(monday);

    expect((await cuff.transfer(monday)).results).toEqual([]);
  });

  it('have the same id through another pairing of the device', async () => {
    const patients = paired('blood_pressure', { id: 'one' });
    const carers = paired('blood_pressure', { id: 'two' });

    await Promise.all([patients.transfer(monday), carers.transfer(monday)]);

    expect(carers.saved[0].id).toBe(patients.saved[0].id);
  });

  it('are saved at the end if the first try failed', async () => {
    const cuff = paired('blood_pressure');
    cuff.writer.saveReading.mockRejectedValueOnce(new Error('The disk is full'));

    await cuff.transfer(monday);

    expect(cuff.saved).toHaveLength(1);
  });

  it('are left out from before the episode', async () => {
    const lastYear = pressurePacket(190, 110, { at: new Date(2026, 5, 1) });

    const outcome = await paired('blood_pressure').transfer(lastYear, monday);

    expect(outcome).toMatchObject({ misdatedCount: 1, results: [{ measurement: { value: 122 } }] });
  });

  it('mark where a meter’s next transfer starts', async () => {
    const meter = paired('glucose');

    await meter.transfer(glucosePacket(101, 7, MONDAY), glucosePacket(99, 8, TUESDAY));

    expect(meter.device.lastSequence).toBe(8);
  });
});

describe('a device’s clock', () => {
  it.each([
    ['was never set', NEVER_SET],
    ['is a day ahead', new Date(2027, 2, 3, 9)],
  ])('that %s dates no reading, and the user is asked', async (_idea, at) => {
    const outcome = await paired('weight').transfer(weightPacket(71.4, { at }));

    expect(outcome).toMatchObject({ results: [], undated: { value: 71.4 } });
  });

  it('gives way to the phone’s for the last reading alone, once the user confirms it', async () => {
    const scale = paired('weight');
    const memory = [68, 71.4].map((kilograms) => weightPacket(kilograms, { at: NEVER_SET }));
    const { undated } = await scale.transfer(...memory);

    await scale.intake.confirmTakenNow(undated);

    expect(scale.saved).toMatchObject([{ value: 71.4, start: NOW.toISOString() }]);
  });

  it('raises an unanswered question again at the next transfer', async () => {
    const scale = paired('weight');
    const packet = weightPacket(71.4, { at: NEVER_SET });
    await scale.transfer(packet);

    expect((await scale.transfer(packet)).undated).toMatchObject({ value: 71.4 });
  });

  it('that is an hour fast dates nothing in the future', async () => {
    const scale = paired('weight');

    await scale.transfer(weightPacket(71.4, { at: new Date(2027, 2, 2, 10) }));

    expect(scale.saved).toMatchObject([{ start: NOW.toISOString() }]);
  });
});

describe('a scale with no clock', () => {
  it('gives only the weight that it settled on', async () => {
    const scale = paired('weight');

    await scale.transfer(weightPacket(31), weightPacket(69), weightPacket(71.4));

    expect(scale.saved).toMatchObject([{ value: 71.4, start: NOW.toISOString() }]);
  });

  it('gives nothing when the weighing ends in failure', async () => {
    const outcome = await paired('weight').transfer(weightPacket(31), Uint8Array.of(0, 255, 255));

    expect(outcome).toMatchObject({ results: [], failure: 'special-value' });
  });

  it('gives two readings for the same weight on two days', async () => {
    const scale = paired('weight');
    await scale.transfer(weightPacket(70));
    scale.now = new Date(2027, 2, 3, 9);

    await scale.transfer(weightPacket(70));

    expect(new Set(scale.saved.map(({ id }) => id)).size).toBe(2);
  });
});

describe('a shared device', () => {
  const household = [
    weightPacket(71.4, { at: MONDAY, user: 1 }),
    weightPacket(94, { at: TUESDAY, user: 2 }),
  ];

  it('gives nothing until the patient’s user is chosen', async () => {
    expect((await paired('weight').transfer(...household)).results).toEqual([]);
  });

  it('gives the chosen user’s readings without another transfer', async () => {
    const scale = paired('weight');
    await scale.transfer(...household);

    await scale.intake.chooseUser(1);

    expect(scale.saved).toMatchObject([{ value: 71.4 }]);
  });

  it('never gives a guest’s reading as the patient’s', async () => {
    const scale = paired('weight', { userNumber: 1 });

    await scale.transfer(weightPacket(58, { at: TUESDAY, user: 255 }));

    expect(scale.saved).toEqual([]);
  });
});

describe('a result outside the limits', () => {
  it('is neither saved nor reported unasked', async () => {
    const cuff = paired('blood_pressure');

    const { results } = await cuff.transfer(pressurePacket(270, 120, { at: TUESDAY }));

    expect(results).toMatchObject([{ status: 'refused', report: { value: 270, value2: 120 } }]);
    expect(cuff).toMatchObject({ saved: [], reported: [] });
  });

  it('is reported by itself when the meter says "low", even with a wrong clock', async () => {
    const meter = paired('glucose');

    await meter.transfer(glucosePacket('low', 3, NEVER_SET));

    expect(meter.reported).toMatchObject([{ meterSays: 'low', measuredAt: NOW.toISOString() }]);
  });

  it('is not hidden by a second test on a meter with a wrong clock', async () => {
    const meter = paired('glucose', { lastSequence: 2 });

    await meter.transfer(glucosePacket('high', 3, NEVER_SET), glucosePacket(480, 4, NEVER_SET));

    expect(meter.reported).toMatchObject([{ meterSays: 'high' }]);
  });
});
