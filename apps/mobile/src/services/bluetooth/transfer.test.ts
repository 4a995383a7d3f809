import { StandInBluetooth } from '#dev/standIns/bluetooth.ts';
import { glucosePacket, heartRatePacket, weightPacket } from '#dev/standIns/packets.ts';
import { transferReadings } from './transfer';

const NOW = new Date(2027, 2, 1, 8, 30);
const threeTests = [101, 102, 103].map((value, sequence) => glucosePacket(value, sequence, NOW));

async function transfer(kind, memory, { lastSequence = null, dropsAfter } = {}) {
  const bluetooth = new StandInBluetooth([{ bleId: 'one', name: null, kind, memory, dropsAfter }]);
  const received = [];
  const onDecoded = async ({ reading, problem }) => received.push(reading?.value ?? problem);
  const request = {
    bleId: 'one',
    kind,
    lastSequence,
    now: () => NOW.getTime(),
    onDecoded,
    signal: new AbortController().signal,
  };
  const fault = await transferReadings(bluetooth, request).catch((error) => error.fault);
  return { bluetooth, received, fault };
}

describe('a scale', () => {
  it('has its clock set from the phone’s', async () => {
    const { bluetooth } = await transfer('weight', [weightPacket(70)]);

    expect(bluetooth.written).toEqual([
      { characteristic: '2a08', bytes: Uint8Array.of(0xeb, 0x07, 3, 1, 8, 30, 0) },
    ]);
  });

  it('ends a transfer normally by hanging up', async () => {
    const result = await transfer('weight', [weightPacket(70), weightPacket(71)]);

    expect(result).toMatchObject({ received: [70, 71], fault: undefined });
  });

  it('has dropped the connection if it hangs up before sending anything', async () => {
    expect((await transfer('weight', [])).fault).toBe('dropped');
  });
});

describe('a heart-rate strap', () => {
  const strap = (rates) => transfer('heart_rate', rates.map(heartRatePacket));

  it('gives one reading for a minute of packets', async () => {
    expect((await strap(Array(60).fill(72))).received).toEqual([72]);
  });

  it('is not misled by a jolt or by moments off the skin', async () => {
    const { received } = await strap([0, 0, 190, 70, 71, 0, 72, 72, 73, 74, 75, 70]);

    expect(received).toEqual([72]);
  });

  it('passes on a rate that stays outside the limits', async () => {
    expect((await strap(Array(9).fill(22))).received).toEqual(['outside-limits']);
  });

  it('gives no number while it lies on a table', async () => {
    expect((await strap(Array(60).fill(0))).received).toEqual(['no-contact']);
  });

  it('is disconnected once the reading is taken', async () => {
    expect((await strap(Array(60).fill(72))).bluetooth.isConnected).toBe(false);
  });
});

describe('a glucose meter', () => {
  it('hands over all its stored records the first time', async () => {
    expect((await transfer('glucose', threeTests)).received).toEqual([101, 102, 103]);
  });

  it('starts from the last known record after that', async () => {
    const { received } = await transfer('glucose', threeTests, { lastSequence: 1 });

    expect(received).toEqual([102, 103]);
  });

  it('hands over everything once its numbers have started again', async () => {
    const { received } = await transfer('glucose', threeTests, { lastSequence: 500 });

    expect(received).toEqual([101, 102, 103]);
  });

  it('ends normally when it has no records', async () => {
    expect(await transfer('glucose', [])).toMatchObject({ received: [], fault: undefined });
  });

  it('keeps what arrived before the connection dropped', async () => {
    const result = await transfer('glucose', threeTests, { dropsAfter: 2 });

    expect(result).toMatchObject({ received: [101, 102], fault: 'dropped' });
  });
});
