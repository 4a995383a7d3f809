import { z } from 'zod';
import { UNIT_CHOICES, type Unit } from '../readings/units';
import { languageSchema } from '../text/language';
import type { ReadingField } from './alertRules';
import { idSchema } from './fields';
import { outOfHoursSchema } from './openingHours';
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
  /** For everyone who has no `spanishHours` to read. */
  monitoringHours: z.string(),
  spanishHours: z.string().optional(),
  /** Left out unless the provider has both opening hours and a number for other times. */
  outOfHours: outOfHoursSchema.optional(),
});
export type Provider = z.infer<typeof providerSchema>;

/** A user's chosen units, such as `weightUnit`. The server sends one for each field that has a choice. */
export type Units = Partial<Record<`${ReadingField}Unit`, Unit>>;
export const unitsSchema: z.ZodType<Units, Units> = z.object(
  Object.fromEntries(UNIT_CHOICES.map(({ setting, units }) => [setting, z.enum(units).optional()]))
);

const userSchema = z
  .object({
    id: idSchema,
    role: roleSchema,
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    language: languageSchema,
  })
  .and(unitsSchema);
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
