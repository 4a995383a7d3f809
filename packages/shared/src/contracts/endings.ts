import { z } from 'zod';
import { dateSchema } from './fields';

export const dischargeReasonSchema = z.enum([
  'completed',
  'readmitted',
  'transferred',
  'withdrew',
  'died',
]);
export type DischargeReason = z.infer<typeof dischargeReasonSchema>;

/** A request with no body gives no reason. */
export const dischargeRequestSchema = z
  .object({ reason: dischargeReasonSchema.optional() })
  .default({});
export type DischargeRequest = z.infer<typeof dischargeRequestSchema>;

/** Null takes the reason away. */
export const reasonCorrectionSchema = z.object({ reason: dischargeReasonSchema.nullable() });
export type ReasonCorrection = z.infer<typeof reasonCorrectionSchema>;

export const readmissionSchema = z.object({ admittedOn: dateSchema });
export type Readmission = z.infer<typeof readmissionSchema>;
