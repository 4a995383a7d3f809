// Only the server stores a number, so the app does not carry these larger tables.
import { parsePhoneNumberWithError } from 'libphonenumber-js/max';
import mobileExamples from 'libphonenumber-js/mobile/examples';
import { normalisePhone } from './phoneNumbers';

/** Null unless the number is complete. Sign-in skips this check, so that it finds any stored number. */
export function phoneToStore(typed: string, country: string): string | null {
  const number = normalisePhone(typed, country);
  return number && isComplete(number) ? number : null;
}

/**
 * A few special numbers are as short as one that lacks its area code, so a short number must be in
 * a range that is known. A number of full length need not be, since new ranges keep opening.
 */
function isComplete(number: string): boolean {
  const phone = parsePhoneNumberWithError(number);
  const hasFullLength = phone
    .getPossibleCountries()
    .some((country) => phone.nationalNumber.length >= mobileExamples[country].length);
  return hasFullLength || phone.isValid();
}
