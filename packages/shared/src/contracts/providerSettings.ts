import { z } from 'zod';
import { COUNTRIES } from '../rules/phoneNumbers';
import { languageSchema } from '../text/language';
import { termsWordingSchema } from './consent';
import { instantSchema, lineSchema, problem, requiredLineSchema, textSchema } from './fields';

export const LOGO_LIMIT_MEGABYTES = 2;

/** A provider starts with model-written sample terms. */
export const SAMPLE_TERMS_VERSION = 1;

/** The phone numbers are as typed. The server reads them by the provider's country. */
export const providerDetailsSchema = z.object({
  name: requiredLineSchema,
  careTeamPhone: requiredLineSchema,
  emergencyPhone: requiredLineSchema,
  monitoringHours: requiredLineSchema,
  /** Left out, it stays as long as `monitoringHours` does, so that the two never disagree. */
  spanishHours: lineSchema.optional(),
});
export type ProviderDetails = z.infer<typeof providerDetailsSchema>;

/** Takes `0f766e` and `#07a` too, and gives `#0F766E` and `#0077AA`. */
export const colorSchema = lineSchema
  .toUpperCase()
  .overwrite((typed) => typed.replace(/^#?/, '#').replace(/^#(.)(.)(.)$/, '#$1$1$2$2$3$3'))
  .regex(/^#[\dA-F]{6}$/, problem('colorInvalid'));

export const colorChangeSchema = z.object({ primaryColor: colorSchema });
export type ColorChange = z.infer<typeof colorChangeSchema>;

export const timeZoneChangeSchema = z.object({ timeZone: requiredLineSchema });
export type TimeZoneChange = z.infer<typeof timeZoneChangeSchema>;

export const countryChangeSchema = z.object({
  country: requiredLineSchema.toUpperCase().pipe(z.enum(COUNTRIES, problem('countryUnknown'))),
});
export type CountryChange = z.infer<typeof countryChangeSchema>;

/** A time zone or a country, in words. Hermes can neither list nor name them. */
const placeSchema = z.object({ value: z.string(), label: z.string(), caption: z.string() });
export type Place = z.infer<typeof placeSchema>;

export const placesSchema = z.object({ items: z.array(placeSchema) });
export type Places = z.infer<typeof placesSchema>;

export const termsVersionSchema = z.object({
  version: z.int32(),
  publishedAt: instantSchema,
  wording: z.record(languageSchema, termsWordingSchema),
});
export type TermsVersion = z.infer<typeof termsVersionSchema>;

const termsTextSchema = textSchema.min(1, problem('required')).max(30_000, problem('termsTooLong'));

export const newTermsSchema = z.object({
  /** The version that the author started from. */
  replacesVersion: z.int32(),
  wording: z.record(
    languageSchema,
    z.object({ terms: termsTextSchema, dataUseNotice: termsTextSchema })
  ),
});
export type NewTerms = z.infer<typeof newTermsSchema>;
