export type BluetoothFault =
  | 'off'
  | 'denied'
  | 'locationOff'
  | 'unsupported'
  | 'notFound'
  | 'notPaired'
  | 'notStandard'
  | 'silent'
  | 'dropped';

export class BluetoothError extends Error {
  constructor(readonly fault: BluetoothFault) {
    super(`Bluetooth failed: ${fault}`);
  }
}

export function faultOf(error: unknown): BluetoothFault {
  return error instanceof BluetoothError ? error.fault : 'dropped';
}

export interface Advertisement {
  bleId: string;
  name: string | null;
  services: string[];
}

export interface Packet {
  characteristic: string;
  bytes: Uint8Array;
}

export interface ScanRequest {
  services: string[];
  forMs: number;
  /** May be called many times for one device. */
  onFound: (advertisement: Advertisement) => void;
  signal: AbortSignal;
}

export interface LinkRequest {
  bleId: string;
  service: string;
  onPacket: (packet: Packet) => void;
  /** The device has hung up or refused a subscription. May be called more than once. */
  onEnd: (fault: BluetoothFault) => void;
  /** Hangs up, whether or not the connection has been made yet. */
  signal: AbortSignal;
}

/** A connection to one service of one device. */
export interface Link {
  /** The phone shows its own pairing prompt if the device wants one. */
  subscribe(characteristic: string): void;
  write(characteristic: string, bytes: Uint8Array): Promise<void>;
}

/** Scans and connects, but does not decode packets. It rejects with a `BluetoothError`. */
export interface Bluetooth {
  /** Asks for permission if need be. Resolves when the time is up, or on being aborted. */
  scan(request: ScanRequest): Promise<void>;
  /** For a device that a scan has just found. */
  connect(request: LinkRequest): Promise<Link>;
}
