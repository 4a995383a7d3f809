import type { DeviceKind } from '@mendalong/shared/contracts/devices';
import {
  BluetoothError,
  type Bluetooth,
  type BluetoothFault,
  type Link,
  type LinkRequest,
  type Packet,
  type ScanRequest,
} from '../../src/services/bluetooth/bluetooth';
import { PROFILES, RECORD_ACCESS } from '../../src/services/bluetooth/profiles';

const ALL_SENT = Uint8Array.of(6, 0, 1, 1);
const NO_RECORDS = Uint8Array.of(6, 0, 1, 6);

export interface StandInDevice {
  bleId: string;
  name: string | null;
  kind: DeviceKind;
  /** Its measurement packets, oldest first. Like many real devices, it sends them all every time. */
  memory: Uint8Array[];
  /** What it holds after its owner has used it, which they do before each connection. */
  measure?: (memory: Uint8Array[]) => Uint8Array[];
  /** It goes out of range after sending this many packets. */
  dropsAfter?: number;
}

/** A radio with devices in range. They send real packets, so the app's own decoding runs. */
export class StandInBluetooth implements Bluetooth {
  fault: BluetoothFault | null = null;
  isConnected = false;
  readonly written: Packet[] = [];

  constructor(
    public inRange: StandInDevice[] = [],
    private readonly pauseMs = 0
  ) {}

  async scan({ services, onFound, signal }: ScanRequest): Promise<void> {
    if (this.fault) throw new BluetoothError(this.fault);
    await this.pause();
    // A real scan hears each device many times.
    for (const { bleId, name, kind } of [...this.inRange, ...this.inRange]) {
      const { service } = PROFILES[kind];
      if (signal.aborted || !services.includes(service)) continue;
      onFound({ bleId, name, services: [`0000${service}-0000-1000-8000-00805f9b34fb`] });
    }
  }

  async connect(request: LinkRequest): Promise<Link> {
    await this.pause();
    const device = this.inRange.find(({ bleId }) => bleId === request.bleId);
    if (!device || request.signal.aborted) throw new BluetoothError('dropped');
    device.memory = device.measure?.(device.memory) ?? device.memory;
    this.isConnected = true;
    request.signal.addEventListener('abort', () => (this.isConnected = false));

    const send = (packets: Packet[]): void => {
      packets.slice(0, device.dropsAfter).forEach(request.onPacket);
      const staysConnected = device.kind === 'glucose' && device.dropsAfter === undefined;
      if (!staysConnected) request.onEnd('dropped');
    };
    return {
      subscribe: (characteristic) => {
        if (device.kind === 'glucose') return;
        send(device.memory.map((bytes) => ({ characteristic, bytes })));
      },
      write: (characteristic, bytes) => {
        this.written.push({ characteristic, bytes });
        if (characteristic === RECORD_ACCESS) send(answerRecordsRequest(device, bytes));
        return Promise.resolve();
      },
    };
  }

  private pause(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, this.pauseMs));
  }
}

function answerRecordsRequest({ memory }: StandInDevice, request: Uint8Array): Packet[] {
  const firstSequence = request.length > 2 ? uint16At(request, 3) : 0;
  const records = memory.filter((bytes) => uint16At(bytes, 1) >= firstSequence);
  return [
    ...records.map((bytes) => ({ characteristic: PROFILES.glucose.measurement, bytes })),
    { characteristic: RECORD_ACCESS, bytes: records.length > 0 ? ALL_SENT : NO_RECORDS },
  ];
}

function uint16At(bytes: Uint8Array, position: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset).getUint16(position, true);
}
