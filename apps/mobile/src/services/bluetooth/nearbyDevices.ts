import type { Device, DeviceKind } from '@mendalong/shared/contracts/devices';
import { BluetoothError, type Advertisement, type Bluetooth } from './bluetooth';
import { PROFILES, shortUuid } from './profiles';
import { whenAborted } from './whenAborted';

/** Heart rate is last, because cuffs and scales may offer it as well. */
const KINDS: DeviceKind[] = ['blood_pressure', 'glucose', 'weight', 'heart_rate'];

const SEARCH_MS = 20_000;
/** Most cuffs keep their radio off until they have finished measuring. */
const MEASURING_MS = 120_000;

export interface NearbyDevice {
  bleId: string;
  name: string | null;
  kind: DeviceKind;
}

interface Search {
  /** Called once for each device. */
  onNearby: (nearby: NearbyDevice) => void;
  signal: AbortSignal;
}

export function bleIdsOf({ bleId, otherBleIds }: Device): string[] {
  return [bleId, ...otherBleIds];
}

/** Compares ids and never names, because a neighbour's cuff of the same model has the same name. */
export function isSameDevice(device: Device, { bleId }: NearbyDevice): boolean {
  return bleIdsOf(device).includes(bleId);
}

/** Reports every device in range that speaks one of the profiles. */
export function searchForDevices(bluetooth: Bluetooth, search: Search): Promise<void> {
  return scanFor(bluetooth, KINDS, SEARCH_MS, search);
}

/** Resolves with this phone's id for a paired device. Until then it reports others of its kind. */
export async function findDevice(
  bluetooth: Bluetooth,
  device: Device,
  { onNearby, signal }: Search
): Promise<string> {
  const scan = new AbortController();
  whenAborted(signal, () => scan.abort());

  let bleId: string | undefined;
  await scanFor(bluetooth, [device.kind], MEASURING_MS, {
    signal: scan.signal,
    onNearby(nearby) {
      if (!isSameDevice(device, nearby)) return onNearby(nearby);
      bleId = nearby.bleId;
      scan.abort();
    },
  });
  if (bleId === undefined) throw new BluetoothError('notFound');
  return bleId;
}

function scanFor(
  bluetooth: Bluetooth,
  kinds: DeviceKind[],
  forMs: number,
  { onNearby, signal }: Search
): Promise<void> {
  const reported = new Set<string>();

  function onFound({ bleId, name, services }: Advertisement): void {
    const offered = services.map(shortUuid);
    const kind = kinds.find((candidate) => offered.includes(PROFILES[candidate].service));
    if (kind === undefined || reported.has(bleId)) return;
    reported.add(bleId);
    // A name may be padded to a fixed length with spaces or zero bytes.
    onNearby({ bleId, kind, name: name?.replaceAll('\0', '').trim() || null });
  }

  const services = kinds.map((kind) => PROFILES[kind].service);
  return bluetooth.scan({ services, forMs, onFound, signal });
}
