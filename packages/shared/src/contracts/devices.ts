import { z } from 'zod';
import { changeSchema } from './change';
import { idSchema, instantSchema, requiredLineSchema } from './fields';
import { historyEntrySchema, vitalSignSchema } from './measurements';

export const MOST_OTHER_BLE_IDS = 10;
export const MOST_REMEMBERED_RECORDS = 250;

const deviceSchema = z.object({
  id: idSchema,
  name: requiredLineSchema,
  kind: vitalSignSchema,
  /** What the phone that paired it calls it. */
  bleId: requiredLineSchema,
  /** Each iPhone has an id of its own for the same device. */
  otherBleIds: z.array(requiredLineSchema).max(MOST_OTHER_BLE_IDS),
  pairedAt: instantSchema,
  /** The patient's number, on a device that tells the members of a household apart. */
  userNumber: z.int().min(0).max(254).nullable(),
  /** The records that it sent last time, which are no news if it sends them again. */
  lastRecordIds: z.array(idSchema).max(MOST_REMEMBERED_RECORDS),
  /** Where a glucose meter's next transfer starts. */
  lastSequence: z.int().min(0).max(0xffff).nullable(),
});
export type Device = z.infer<typeof deviceSchema>;

const pairedDeviceSchema = z.object({
  device: deviceSchema,
  lastReading: historyEntrySchema.nullable(),
});
export type PairedDevice = z.infer<typeof pairedDeviceSchema>;

export const pairedDevicesSchema = z.array(pairedDeviceSchema);

/** Pairs, changes or removes. It always holds the whole device, so any order of arrival works. */
export const deviceRecordSchema = changeSchema.extend({
  kind: z.literal('device'),
  device: deviceSchema,
  isRemoved: z.boolean(),
});
export type DeviceRecord = z.infer<typeof deviceRecordSchema>;
