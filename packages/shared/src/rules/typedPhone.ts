// Only the server reads a typed number, so the app does not carry these larger tables.
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import mobileExamples from 'libphonenumber-js/mobile/examples';
import { cleanLine } from '../text/cleanLine';

/** The one stored spelling (E.164) of a number typed in any other. Null unless it is complete. */
export function phoneToStore(typed: string, country: string): string | null {
  const phone = parse(typed, country);
  return phone && isComplete(phone) ? phone.number : null;
}

/** As `phoneToStore`, but an account whose stored number is incomplete can still be found by it. */
export function phoneToLookUp(typed: string, country: string): string | null {
  return parse(typed, country)?.number ?? null;
}

function parse(typed: string, country: string): PhoneNumber | null {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  // The library takes a plus sign only at the very start, and people write (+44).
  const text = cleanLine(typed).replace(/^\( ?\+/, '+(');
  const phone = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  return phone?.isPossible() ? phone : null;
}

/**
 * A few special numbers are as short as one that lacks its area code, so a short number must be in
 * a range that is known. A number of full length need not be, since new ranges keep opening.
 */
function isComplete(phone: PhoneNumber): boolean {
  const hasFullLength = phone
    .getPossibleCountries()
    .some((country) => phone.nationalNumber.length >= mobileExamples[country].length);
  return hasFullLength || phone.isValid();
}
