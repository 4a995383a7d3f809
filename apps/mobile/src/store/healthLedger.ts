import {
  savedMeasurementSchema,
  type SavedMeasurement,
} from '@mendalong/shared/contracts/measurements';
import { isOutOfRange } from '@mendalong/shared/rules/measurementLimits';
import { z } from 'zod';
import { latestOfEachType } from '#services/healthStore/findNews.ts';

/** What the phone remembers of its imports into one space. */
export const healthLedgerSchema = z.object({
  enrolmentId: z.string(),
  readAt: z.string(),
  known: z.array(savedMeasurementSchema),
  /** Vital signs outside the limits that the patient has not been shown. */
  unseen: z.array(savedMeasurementSchema),
});
export type HealthLedger = z.infer<typeof healthLedgerSchema>;

/** The latest out-of-range reading of each type. Imports do not send these, so the patient is told. */
export function worthShowing(entries: SavedMeasurement[]): SavedMeasurement[] {
  return latestOfEachType(entries.filter(isOutOfRange));
}
