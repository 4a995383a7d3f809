import {
  MOST_REMEMBERED_RECORDS,
  READING_OF_DEVICE,
  type Device,
} from '@mendalong/shared/contracts/devices';
import type { Measurement } from '@mendalong/shared/contracts/measurements';
import { DAY_MS } from '@mendalong/shared/rules/calendar';
import { bleIdsOf } from '#services/bluetooth/nearbyDevices.ts';
import type { Stores } from '#store/createStores.ts';
import type { DeviceLedger, HeldRecord } from '#store/deviceRecords.ts';
import type { DeviceWriter, Result } from './deviceWriter';
import { householdOf, type Household, type Pairing } from './household';
import { claimsOn, heldFrom, isKept, ledgerOf, waitingAnywhere } from './ownership';

/** As many as a large meter's memory holds. */
const MOST_LEDGER_IDS = 1000;
/** Time enough to add the device in somebody else's space, or to change its user. */
const UNWANTED_KEPT_MS = 30 * DAY_MS;

type Decided = Pick<DeviceLedger, 'keptIds' | 'declinedIds'>;

/** Writes down what becomes of a device's records in one space. */
export class RecordKeeper {
  constructor(
    private readonly opened: Pairing,
    private readonly stores: Stores,
    private readonly writer: DeviceWriter
  ) {}

  /** The pairing as it is now, since an answer or another phone may have changed it. */
  current(): { pairing: Pairing; household: Household; isRemoved: boolean } {
    const household = householdOf(this.stores);
    const pairing = household.pairings.find(({ space, device }) =>
      this.isOpened(space.enrolmentId, device.id)
    );
    return { pairing: pairing ?? this.opened, household, isRemoved: !pairing };
  }

  /** Stores the records that are neither saved for a patient nor already held, and returns them. */
  async hold(records: HeldRecord[]): Promise<HeldRecord[]> {
    const { pairing, household } = this.current();
    const claims = claimsOn(pairing, household);
    const byId = new Map(records.map((record) => [record.id, record]));
    for (const { id } of heldFrom(pairing.device, household)) byId.delete(id);
    const newRecords = [...byId.values()].filter(({ id }) => !isKept(claims, id));
    await this.stores.deviceRecords.getState().hold(newRecords);
    return newRecords;
  }

  /** Saves the kept records. Declined ones stay held, so that other spaces can still take them. */
  async settle(device: Device, kept: HeldRecord[], declinedIds: string[]): Promise<Result[]> {
    const decided = { keptIds: kept.map(({ id }) => id), declinedIds };
    const results = await this.writer.saveRecords(withDecisions(device, decided), kept);
    this.addToLedger(decided);
    this.stores.deviceRecords.getState().release(kept);
    return results;
  }

  /** Withdrawn readings are held again, as declined, since the device may never resend them. */
  async changeUser(userNumber: number, withdrawn: Measurement[]): Promise<void> {
    const { device } = this.current().pairing;
    const decided = { keptIds: [], declinedIds: withdrawn.map(({ id }) => id) };
    await this.writer.changeUser(withDecisions(device, decided), userNumber, withdrawn);
    this.addToLedger(decided);

    const receivedAt = this.stores.connection.getState().now();
    const origin = { bleIds: bleIdsOf(device), user: device.userNumber, isDated: true, receivedAt };
    await this.hold(
      withdrawn.map(({ id, value, value2, start }) => ({
        ...origin,
        id,
        type: READING_OF_DEVICE[device.kind],
        value,
        value2,
        meterSays: null,
        measuredAt: start,
      }))
    );
  }

  /** A record is still wanted while a space waits for its answer, or the device resends it. */
  releaseLongUnwanted(resent: { id: string }[]): void {
    const { household } = this.current();
    const wantedIds = new Set([...waitingAnywhere(household), ...resent].map(({ id }) => id));
    const cutOff = this.stores.connection.getState().now() - UNWANTED_KEPT_MS;
    const unwanted = household.held.filter(
      ({ id, receivedAt }) => receivedAt < cutOff && !wantedIds.has(id)
    );
    this.stores.deviceRecords.getState().release(unwanted);
  }

  private addToLedger(decided: Decided): void {
    const { pairing, household } = this.current();
    const ledger = ledgerOf(pairing);
    const before = household.ledgers.find(({ enrolmentId, deviceId }) =>
      this.isOpened(enrolmentId, deviceId)
    );
    const ids = merged(before ?? ledger, decided, MOST_LEDGER_IDS);
    this.stores.deviceRecords.getState().keepLedger({ ...ledger, ...ids });
  }

  private isOpened(enrolmentId: string, deviceId: string): boolean {
    return enrolmentId === this.opened.space.enrolmentId && deviceId === this.opened.device.id;
  }
}

/** The device carries the latest decisions to the circle's other phones. */
function withDecisions(device: Device, decided: Decided): Device {
  const before = { keptIds: device.lastRecordIds, declinedIds: device.declinedRecordIds ?? [] };
  const { keptIds, declinedIds } = merged(before, decided, MOST_REMEMBERED_RECORDS);
  return { ...device, lastRecordIds: keptIds, declinedRecordIds: declinedIds };
}

function merged(before: Decided, { keptIds, declinedIds }: Decided, most: number): Decided {
  const stillKept = before.keptIds.filter((id) => !declinedIds.includes(id));
  return {
    keptIds: [...new Set([...stillKept, ...keptIds])].slice(-most),
    declinedIds: [...new Set([...before.declinedIds, ...declinedIds])].slice(-most),
  };
}
