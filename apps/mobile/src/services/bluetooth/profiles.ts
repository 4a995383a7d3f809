import type { DeviceKind } from '@mendalong/shared/contracts/devices';

interface Profile {
  service: string;
  measurement: string;
}

/** The Bluetooth SIG's assigned numbers. */
export const PROFILES: Record<DeviceKind, Profile> = {
  blood_pressure: { service: '1810', measurement: '2a35' },
  glucose: { service: '1808', measurement: '2a18' },
  heart_rate: { service: '180d', measurement: '2a37' },
  weight: { service: '181d', measurement: '2a9d' },
};

export const DATE_TIME = '2a08';
export const RECORD_ACCESS = '2a52';

/** Shortens a standard UUID to its four digits, as written above. Any other UUID keeps its length. */
export function shortUuid(uuid: string): string {
  return uuid.toLowerCase().replace(/^0000(.{4})(-0000-1000-8000-00805f9b34fb)?$/, '$1');
}
