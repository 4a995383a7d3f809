import { openingHoursSchema, type OpeningHours } from '@mendalong/shared/contracts/openingHours';
import { providerSchema, type Provider } from '@mendalong/shared/contracts/profile';
import {
  placesSchema,
  termsVersionSchema,
  type NewTerms,
  type ProviderDetails,
} from '@mendalong/shared/contracts/providerSettings';
import type { ApiClient } from './client';
import { defineList, defineQuery } from './query';

export const LOGO_URL = '/provider/logo';

export const timeZonesQuery = defineQuery({ schema: placesSchema, url: () => '/time-zones' });

export const countriesQuery = defineQuery({ schema: placesSchema, url: () => '/countries' });

export const openingHoursQuery = defineQuery({
  schema: openingHoursSchema,
  url: () => '/provider/opening-hours',
});

export const termsVersionsQuery = defineList({
  item: termsVersionSchema,
  keyOf: (terms) => terms.version,
  url: () => '/provider/terms',
});

export function saveDetails(api: ApiClient, details: ProviderDetails): Promise<Provider> {
  return api.put('/provider/details', details, providerSchema);
}

export function saveOpeningHours(api: ApiClient, hours: OpeningHours): Promise<Provider> {
  return api.put('/provider/opening-hours', hours, providerSchema);
}

export function saveColor(api: ApiClient, primaryColor: string): Promise<Provider> {
  return api.put('/provider/color', { primaryColor }, providerSchema);
}

export function saveTimeZone(api: ApiClient, timeZone: string): Promise<Provider> {
  return api.put('/provider/time-zone', { timeZone }, providerSchema);
}

export function saveCountry(api: ApiClient, country: string): Promise<Provider> {
  return api.put('/provider/country', { country }, providerSchema);
}

export function removeLogo(api: ApiClient): Promise<Provider> {
  return api.delete(LOGO_URL, providerSchema);
}

export function publishTerms(api: ApiClient, terms: NewTerms): Promise<void> {
  return api.post('/provider/terms', terms);
}
