import { z } from 'zod';
import { changeSchema } from './change';
import { idSchema, instantSchema, requiredLineSchema } from './fields';
import { deviceUserSchema, historyEntrySchema, type ReportableSign } from './measurements';

export const MOST_OTHER_BLE_IDS = 10;
export const MOST_REMEMBERED_RECORDS = 250;

/** The Bluetooth profiles that the app can read. */
const deviceKindSchema = z.enum(['heart_rate', 'blood_pressure', 'weight', 'glucose']);
export type DeviceKind = z.infer<typeof deviceKindSchema>;

export const READING_OF_DEVICE: Record<DeviceKind, ReportableSign> = {
  heart_rate: 'heart_rate',
  blood_pressure: 'blood_pressure',
  weight: 'weight',
  glucose: 'glucose',
};

const deviceSchema = z.object({
  id: idSchema,
  name: requiredLineSchema,
  kind: deviceKindSchema,
  /** The device's Bluetooth id on the phone that paired it. */
  bleId: requiredLineSchema,
  /** Each iPhone has an id of its own for the same device. */
  otherBleIds: z.array(requiredLineSchema).max(MOST_OTHER_BLE_IDS),
  pairedAt: instantSchema,
  /** The patient's number, on a device that tells the members of a household apart. */
  userNumber: deviceUserSchema.nullable(),
  /** Whether other people use it too. Unknown until somebody's answer has shown it. */
  isShared: z.boolean().nullish(),
  /** The latest records saved for the patient, so that they are ignored if the device sends them again. */
  lastRecordIds: z.array(idSchema).max(MOST_REMEMBERED_RECORDS),
  /** The latest records that somebody said were not the patient's. */
  declinedRecordIds: z.array(idSchema).max(MOST_REMEMBERED_RECORDS).optional(),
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
  /** A user who turned out not to be the patient. Their readings until now are deleted. */
  withdrawnUser: deviceUserSchema.optional(),
});
export type DeviceRecord = z.infer<typeof deviceRecordSchema>;
