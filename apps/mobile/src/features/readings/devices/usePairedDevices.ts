import type { Device, PairedDevice } from '@mendalong/shared/contracts/devices';
import { devicesQuery } from '#services/api/devices.ts';
import { useSpace } from '#store/hooks.ts';
import { useOwnRecords } from '#store/useOwnRecords.ts';
import { useKeptData, type ServerData } from '#store/useServerData.ts';
import { useOwnChanges, withOwnChanges } from '../measurements/ownChanges';
import { withOwnPairings } from './household';

/** The kept copy with the outbox laid over it, so that pairing and reading need no signal. */
export function usePairedDevices(): ServerData<PairedDevice[]> {
  const kept = useKeptData(devicesQuery(useSpace().enrolmentId));
  const pairings = useOwnRecords('device', kept.askedAt);
  const changes = useOwnChanges(kept.askedAt);
  if (kept.data === undefined && pairings.length === 0) return kept;

  const stored = kept.data ?? [];
  const storedReadings = stored.flatMap(({ lastReading }) => lastReading ?? []);
  const newestFirst = withOwnChanges(storedReadings, changes);
  const data = withOwnPairings(stored, pairings).map((device) => ({
    device,
    lastReading: newestFirst.find(({ deviceId }) => deviceId === device.id) ?? null,
  }));
  return { ...kept, data };
}

export function usePairedDevice(deviceId: string): Device | undefined {
  return usePairedDevices().data?.find(({ device }) => device.id === deviceId)?.device;
}
