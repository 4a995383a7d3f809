import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';

/** Those whose national spelling of a number can be read. */
export const COUNTRIES = getCountries();

export function callingCodeOf(country: CountryCode): string {
  return `+${getCountryCallingCode(country)}`;
}

/** The one stored spelling (E.164) of a number typed in any other. Null if it is no number. */
export function normalisePhone(typed: string, country: string): string | null {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const phone = parsePhoneNumberFromString(typed.trim(), { defaultCountry, extract: false });
  return phone?.isPossible() ? phone.number : null;
}

/** As people in `country` write it. Short numbers, such as 911, stay as they are. */
export function formatPhone(stored: string, country?: string): string {
  const phone = parsePhoneNumberFromString(stored);
  if (!phone) return stored;
  const isLocal = phone.getPossibleCountries().some((possible) => possible === country);
  return isLocal ? phone.formatNational() : phone.formatInternational();
}

/** An e-mail address as it is, or a phone number as people write it. */
export function formatAddress(stored: string, country?: string): string {
  return stored.includes('@') ? stored : formatPhone(stored, country);
}
