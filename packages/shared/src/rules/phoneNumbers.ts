import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import { cleanLine, withoutSpacesOrDashes } from '../text/cleanLine';

/** The countries whose phone numbers can be read without a calling code. */
export const COUNTRIES = getCountries();

const USUAL_EMERGENCY_NUMBERS = ['911', '112', '999', '000'];

export function callingCodeOf(country: CountryCode): string {
  return `+${getCountryCallingCode(country)}`;
}

/** The one stored spelling (E.164) of a number typed in any other. Null if it is no number. */
export function normalisePhone(typed: string, country: string): string | null {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  // The library takes a plus sign only at the very start, and people write (+44).
  const text = cleanLine(typed).replace(/^\( ?\+/, '+(');
  const phone = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  return phone?.isPossible() ? phone.number : null;
}

/** Such as 911, 9-1-1 or 15. Null for anything else. */
export function readShortNumber(typed: string): string | null {
  const digits = withoutSpacesOrDashes(typed);
  return /^\d{2,6}$/.test(digits) ? digits : null;
}

/** Many unusual numbers are real, like France's 15, so the form asks about them and does not refuse. */
export function isUnusualEmergencyNumber(typed: string): boolean {
  const number = readShortNumber(typed);
  return number !== null && !USUAL_EMERGENCY_NUMBERS.includes(number);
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
