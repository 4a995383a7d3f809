import type { Device, DeviceRecord, PairedDevice } from '@mendalong/shared/contracts/devices';
import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import { useStore } from 'zustand';
import { devicesQuery } from '#services/api/devices.ts';
import type { Cache } from '#store/cache.ts';
import type { Stores } from '#store/createStores.ts';
import type { DeviceLedger, HeldRecord } from '#store/deviceRecords.ts';
import { useCache, useOutbox, useProfile, useStores } from '#store/hooks.ts';
import type { OutboxEntry } from '#store/outboxEntry.ts';
import { ownRecords } from '#store/useOwnRecords.ts';

/** A device together with the space that it was added to. */
export interface Pairing {
  space: SpaceSummary;
  device: Device;
}

/** What this phone knows of the devices in all of the user's spaces, also with no signal. */
export interface Household {
  pairings: Pairing[];
  held: HeldRecord[];
  ledgers: DeviceLedger[];
}

export function householdOf({ cache, deviceRecords, outbox, session }: Stores): Household {
  const spaces = session.getState().profile?.spaces ?? [];
  const pairings = pairingsIn(spaces, cache.getState().copies, outbox.getState().entries);
  const { held, ledgers } = deviceRecords.getState();
  return { pairings, held, ledgers };
}

export function useHousehold(): Household {
  const { spaces } = useProfile();
  const copies = useCache((cache) => cache.copies);
  const entries = useOutbox((outbox) => outbox.entries);
  const { held, ledgers } = useStore(useStores().deviceRecords);
  return { pairings: pairingsIn(spaces, copies, entries), held, ledgers };
}

export function withOwnPairings(stored: PairedDevice[], changes: DeviceRecord[]): Device[] {
  const devices = new Map(stored.map(({ device }) => [device.id, device]));
  for (const { device, isRemoved } of changes) {
    if (isRemoved) devices.delete(device.id);
    else devices.set(device.id, device);
  }
  return [...devices.values()];
}

function pairingsIn(
  spaces: SpaceSummary[],
  copies: Cache['copies'],
  entries: OutboxEntry[]
): Pairing[] {
  return spaces.flatMap((space) => {
    const { url, read } = devicesQuery(space.enrolmentId);
    const copy = copies[url];
    const stored = (copy && read(copy.reply)) ?? [];
    const changes = ownRecords(entries, 'device', space.enrolmentId, copy?.askedAt ?? 0);
    return withOwnPairings(stored, changes).map((device) => ({ space, device }));
  });
}
