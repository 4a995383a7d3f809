import { z } from 'zod';
import { languageSchema } from '../text/language';
import { idSchema } from './fields';
import { spaceSummarySchema } from './spaces';

export const roleSchema = z.enum(['patient', 'carer', 'staff', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const brandingSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** A path on the API's own host. */
  logoUrl: z.string().nullable(),
  primaryColor: z.string(),
});
export type Branding = z.infer<typeof brandingSchema>;

export const providerSchema = brandingSchema.extend({
  timeZone: z.string(),
  /** The country whose national spelling of phone numbers is understood, such as `US`. */
  country: z.string(),
  careTeamPhone: z.string(),
  emergencyPhone: z.string(),
  monitoringHours: z.string(),
});
export type Provider = z.infer<typeof providerSchema>;

export const unitsSchema = z.object({
  weightUnit: z.enum(['kg', 'lb']),
  glucoseUnit: z.enum(['mg/dL', 'mmol/L']),
});
export type Units = z.infer<typeof unitsSchema>;

const userSchema = unitsSchema.extend({
  id: idSchema,
  role: roleSchema,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  language: languageSchema,
});
export type User = z.infer<typeof userSchema>;

export const profileSchema = z.object({
  user: userSchema,
  provider: providerSchema,
  offersSms: z.boolean(),
  needsConsent: z.boolean(),
  /** The default is for a profile that an earlier release of the app stored. */
  hasAcceptedEarlierTerms: z.boolean().default(false),
  spaces: z.array(spaceSummarySchema),
  /** The user's own episodes that they can no longer enter, and can still take a copy of. */
  archivedSpaces: z.array(spaceSummarySchema).default([]),
});
export type Profile = z.infer<typeof profileSchema>;
