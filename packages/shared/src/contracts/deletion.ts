import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { roleSchema } from './profile';

/** Two days short of the 30 that are promised, so that an outage cannot make a purge late. */
export const DAYS_BEFORE_PURGE = 28;

export const deletionReceiptSchema = z.object({
  id: idSchema,
  state: z.literal('pending'),
  requestedAt: instantSchema,
  purgeAt: instantSchema,
});
export type DeletionReceipt = z.infer<typeof deletionReceiptSchema>;

export const deletionRequestSchema = deletionReceiptSchema.extend({
  name: z.string(),
  role: roleSchema,
  email: z.string().nullable(),
  phone: z.string().nullable(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
