import { z } from 'zod';
import { READING_KINDS, REPORTABLE_SIGNS, type VITAL_SIGNS } from '../readings/catalogue';
import { measurementFault } from '../rules/measurementLimits';
import { changeSchema } from './change';
import { dateSchema, idSchema, instantSchema, problem } from './fields';
import { pageQuerySchema } from './paging';

export type VitalSign = (typeof VITAL_SIGNS)[number]['type'];

const reportableSignSchema = z.enum(REPORTABLE_SIGNS.map(({ type }) => type));
export type ReportableSign = z.infer<typeof reportableSignSchema>;

export const measurementTypeSchema = z.enum(READING_KINDS.map(({ type }) => type));
export type MeasurementType = z.infer<typeof measurementTypeSchema>;

/** A device's number for one member of a household. */
export const deviceUserSchema = z.int().min(0).max(254);

/** How many health store samples an entry stands for. With no `mean`, it is one reading taken by hand. */
const samplesSchema = z.object({
  count: z.int().min(1).max(1_000_000),
  mean: z.number().positive().max(1000).optional(),
  /** The mean of `value2`. */
  mean2: z.number().positive().max(1000).optional(),
});

const measurementSchema = z.object({
  /** Stays the same through edits. An import derives it from the content, so a repeat is stored once. */
  id: idSchema,
  type: measurementTypeSchema,
  /** In the stored unit. For blood pressure, it is the systolic number. */
  value: z.number(),
  /** Diastolic mmHg. */
  value2: z.number().nullable().default(null),
  /** When a vital sign was measured, the bedtime, or the start of the day of a step total. */
  start: instantSchema,
  /** The wake time. A broken night has fewer hours asleep than lie between its start and end. */
  end: instantSchema.nullable().default(null),
  /** The day that it counts on, by the phone's own calendar. For sleep, the waking day. */
  date: dateSchema,
  /** How well the patient slept. */
  quality: z.int().min(1).max(5).nullable().default(null),
  /** An imported entry becomes `manual` when a person edits it. */
  source: z.enum(['manual', 'device', 'health_store']),
  deviceId: idSchema.nullable().default(null),
  deviceUser: deviceUserSchema.nullish(),
  /** The samples that an imported vital sign counts as in an average. Not set on a sensor's extremes. */
  standsFor: samplesSchema.nullish(),
});
export type Measurement = z.infer<typeof measurementSchema>;

const importedSchema = measurementSchema.pick({
  source: true,
  value: true,
  value2: true,
  start: true,
  end: true,
});
export type Imported = z.infer<typeof importedSchema>;

export const savedMeasurementSchema = measurementSchema.extend({
  changedAt: instantSchema,
  /** The same measurement has also arrived under these ids, as by Bluetooth and a health store. */
  otherIds: z.array(idSchema).nullish(),
  /** What the device or the health store said, once a person has edited it. */
  asImported: importedSchema.nullish(),
});
export type SavedMeasurement = z.infer<typeof savedMeasurementSchema>;

export const historyEntrySchema = savedMeasurementSchema.extend({
  /** Who last entered or edited it, where that was not the patient. */
  carerName: z.string().nullable(),
  deviceName: z.string().nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyQuerySchema = pageQuerySchema.extend({
  type: measurementTypeSchema.optional(),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

/** Adds, edits or deletes. It always holds the whole measurement, so any order of arrival works. */
export const measurementRecordSchema = measurementSchema
  .extend({
    ...changeSchema.shape,
    kind: z.literal('measurement'),
    isDeleted: z.boolean().default(false),
  })
  .superRefine((record, context) => {
    const fault = measurementFault(record);
    if (fault) context.addIssue({ code: 'custom', path: [fault.part], message: fault.problem });
  });
export type MeasurementRecord = z.infer<typeof measurementRecordSchema>;

/** A vital sign outside the limits. It opens a high alert, and is never stored as a measurement. */
export const outOfRangeReportSchema = z.object({
  /** A report that is sent again has the same id, and so alerts only once. */
  id: idSchema,
  type: reportableSignSchema,
  /** In the stored unit. Null where the meter gave only `meterSays`. */
  value: z.number().nullable().default(null),
  value2: z.number().nullable().default(null),
  meterSays: z.enum(['high', 'low']).nullable().default(null),
  measuredAt: instantSchema,
});
export type OutOfRangeReport = z.infer<typeof outOfRangeReportSchema>;

export const outOfRangeRecordSchema = outOfRangeReportSchema
  .extend({ ...changeSchema.shape, kind: z.literal('out_of_range') })
  .refine(({ value, meterSays }) => (value === null) !== (meterSays === null), {
    path: ['value'],
    ...problem('invalid'),
  });
export type OutOfRangeRecord = z.infer<typeof outOfRangeRecordSchema>;
