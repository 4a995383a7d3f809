import { z } from 'zod';

export const measurementTypeSchema = z.enum([
  'steps',
  'sleep',
  'heart_rate',
  'blood_pressure',
  'weight',
  'glucose',
]);
export type MeasurementType = z.infer<typeof measurementTypeSchema>;

export const measurementRecordSchemas = [] as const;
