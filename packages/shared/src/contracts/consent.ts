import { z } from 'zod';
import { instantSchema } from './fields';

export const termsWordingSchema = z.object({ terms: z.string(), dataUseNotice: z.string() });
export type TermsWording = z.infer<typeof termsWordingSchema>;

export const termsSchema = termsWordingSchema.extend({ version: z.int32() });
export type Terms = z.infer<typeof termsSchema>;

export const acceptedTermsSchema = termsSchema.extend({ acceptedAt: instantSchema });
export type AcceptedTerms = z.infer<typeof acceptedTermsSchema>;

export const consentRequestSchema = termsSchema.pick({ version: true });
export type ConsentRequest = z.infer<typeof consentRequestSchema>;
