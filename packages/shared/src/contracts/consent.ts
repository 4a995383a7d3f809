import { z } from 'zod';

export const termsWordingSchema = z.object({ terms: z.string(), dataUseNotice: z.string() });
export type TermsWording = z.infer<typeof termsWordingSchema>;

export const termsSchema = termsWordingSchema.extend({ version: z.int32() });
export type Terms = z.infer<typeof termsSchema>;

export const consentRequestSchema = termsSchema.pick({ version: true });
export type ConsentRequest = z.infer<typeof consentRequestSchema>;
