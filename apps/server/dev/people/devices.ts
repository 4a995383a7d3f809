import type { Device, DeviceRecord, PairedDevice } from '@mendalong/shared/contracts/devices';
import type { Enrolled } from '@mendalong/shared/contracts/enrolments';
import { randomUUID } from 'node:crypto';
import { bodyOf, type Person } from './client';
import type { Member } from './member';

export type DeviceFields = Pick<Device, 'name' | 'kind' | 'bleId'> & Partial<Device>;

/** A device that is paired now. The record is not sent yet. */
export async function pairingRecord(member: Member, fields: DeviceFields): Promise<DeviceRecord> {
  const change = await member.newChange();
  const device = {
    id: randomUUID(),
    otherBleIds: [],
    pairedAt: change.changedAt,
    userNumber: null,
    lastRecordIds: [],
    lastSequence: null,
    ...fields,
  };
  return { ...change, kind: 'device', device, isRemoved: false };
}

export async function pair(member: Member, fields: DeviceFields): Promise<Device> {
  const record = await pairingRecord(member, fields);
  const [result] = await member.sync(record);
  if (result?.status === 'refused') throw new Error(`The pairing was refused: ${result.reason}`);
  return record.device;
}

export function devicesOf(reader: Person, { enrolmentId }: Enrolled): Promise<PairedDevice[]> {
  return bodyOf(reader.get(`/enrolments/${enrolmentId}/devices`));
}
