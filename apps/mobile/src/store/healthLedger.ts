import {
  savedMeasurementSchema,
  type SavedMeasurement,
} from '@mendalong/shared/contracts/measurements';
import { DAY_MS } from '@mendalong/shared/rules/calendar';
import { isOutOfRange, isVitalSign, timeMeasured } from '@mendalong/shared/rules/measurementLimits';
import { z } from 'zod';
import { latestOfEachType } from '../services/healthStore/findNews';

/** What the phone remembers of its imports into one space. */
export const healthLedgerSchema = z.object({
  enrolmentId: z.string(),
  readAt: z.string(),
  known: z.array(savedMeasurementSchema),
  /** Vital signs that may call for advice, and that the patient has not been shown. */
  unseen: z.array(savedMeasurementSchema),
});
export type HealthLedger = z.infer<typeof healthLedgerSchema>;

/** Advice goes stale in a day. A reading outside the limits waits, as nobody else knows of it. */
export function worthShowing(entries: SavedMeasurement[], now: number): SavedMeasurement[] {
  const recent = entries.filter(
    (entry) => isVitalSign(entry.type) && !isOutOfRange(entry) && timeMeasured(entry) > now - DAY_MS
  );
  return [...recent, ...latestOfEachType(entries.filter(isOutOfRange))];
}
