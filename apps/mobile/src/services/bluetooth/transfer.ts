import type { Device } from '@mendalong/shared/contracts/devices';
import { BluetoothError, type Bluetooth, type Link, type Packet } from './bluetooth';
import { decodeReading } from './decodeReading';
import { encodeTime } from './deviceTime';
import { PacketQueue } from './packetQueue';
import { DATE_TIME, PROFILES, RECORD_ACCESS } from './profiles';
import { measuredIn, type Decoded } from './reading';
import { decodeRecordAccess, recordsRequest, type RecordAccessResult } from './recordAccess';
import { whenAborted } from './whenAborted';

/** Time enough to type a pairing code, or for a cuff to inflate. */
const PATIENCE_MS = 90_000;
const QUIET_AT_THE_END_MS = 5000;

// A strap sends about one packet a second.
const STRAP_SAMPLES = 9;
const MOST_STRAP_PACKETS = 30;

interface TransferRequest extends Pick<Device, 'bleId' | 'kind' | 'lastSequence'> {
  now: () => number;
  /** The next one waits until this has resolved. */
  onDecoded: (decoded: Decoded) => Promise<void>;
  signal: AbortSignal;
}

interface Transfer extends TransferRequest {
  link: Link;
  packets: PacketQueue;
}

/** Connects, hands over all that the device has to send, and hangs up. */
export async function transferReadings(
  bluetooth: Bluetooth,
  request: TransferRequest
): Promise<void> {
  const packets = new PacketQueue();
  const connection = new AbortController();
  whenAborted(request.signal, () => {
    connection.abort();
    packets.end('dropped');
  });

  try {
    const link = await bluetooth.connect({
      bleId: request.bleId,
      service: PROFILES[request.kind].service,
      onPacket: (packet) => packets.add(packet),
      onEnd: (fault) => packets.end(fault),
      signal: connection.signal,
    });
    const transfer = { ...request, link, packets };
    if (request.kind === 'glucose') await readMeter(transfer);
    else if (request.kind === 'heart_rate') await readStrap(transfer);
    else await readCuffOrScale(transfer);
  } finally {
    connection.abort();
  }
}

/** Cuffs and scales send their readings unasked, oldest first, and then hang up or go quiet. */
async function readCuffOrScale({ kind, link, packets, now, onDecoded }: Transfer): Promise<void> {
  // Some have no other way to set their clock. The rest refuse the write, which does no harm.
  await link.write(DATE_TIME, encodeTime(new Date(now()))).catch(() => undefined);
  link.subscribe(PROFILES[kind].measurement);

  let packet: Packet | undefined = await packets.require(PATIENCE_MS);
  while (packet) {
    await onDecoded(decode(packet));
    packet = await packets.next(QUIET_AT_THE_END_MS);
  }
}

/** One reading: the median of the first samples, so that a jolt of the strap raises no alert. */
async function readStrap({ link, packets, onDecoded }: Transfer): Promise<void> {
  link.subscribe(PROFILES.heart_rate.measurement);

  const samples: { rate: number; decoded: Decoded }[] = [];
  for (let count = 0; count < MOST_STRAP_PACKETS && samples.length < STRAP_SAMPLES; count++) {
    const decoded = decode(await packets.require(PATIENCE_MS));
    const measured = measuredIn(decoded);
    if (measured) samples.push({ rate: measured.value, decoded });
  }

  samples.sort((first, second) => first.rate - second.rate);
  const median = samples.length === STRAP_SAMPLES ? samples[(STRAP_SAMPLES - 1) / 2] : undefined;
  await onDecoded(median?.decoded ?? { problem: 'no-contact' });
}

async function readMeter(transfer: Transfer): Promise<void> {
  const { link, lastSequence } = transfer;
  link.subscribe(PROFILES.glucose.measurement);
  link.subscribe(RECORD_ACCESS);

  // The last known record is asked for too. A meter without it was reset, and counts from 0 again.
  const result = await readStoredRecords(transfer, lastSequence);
  const hasToAskForAll = result !== 'success' && lastSequence !== null;
  const finalResult = hasToAskForAll ? await readStoredRecords(transfer, null) : result;
  if (finalResult === 'failed') throw new BluetoothError('silent');
}

async function readStoredRecords(
  { link, packets, onDecoded }: Transfer,
  firstSequence: number | null
): Promise<RecordAccessResult> {
  await link.write(RECORD_ACCESS, recordsRequest(firstSequence));

  let packet = await packets.require(PATIENCE_MS);
  while (packet.characteristic !== RECORD_ACCESS) {
    await onDecoded(decode(packet));
    packet = await packets.require(PATIENCE_MS);
  }
  const reply = decodeRecordAccess(packet.bytes);
  return 'result' in reply ? reply.result : 'failed';
}

function decode({ characteristic, bytes }: Packet): Decoded {
  return decodeReading(characteristic, bytes);
}
