import { withoutTitle } from '@mendalong/shared/rules/names';
import { plainWordsOf } from '@mendalong/shared/rules/search';

interface Person {
  name: string;
  dateOfBirth: string | null;
  recordNumber?: string | null;
}

/** The same whatever the order of the words, their case or their accents. */
export function nameKeyOf({ name }: Person): string {
  return plainWordsOf(withoutTitle(name)).sort().join(' ');
}

/** Spreadsheets drop a number's leading zeros, so those do not tell two patients apart. */
export function hasOtherRecordNumber(one: Person, other: Person): boolean {
  if (!one.recordNumber || !other.recordNumber) return false;
  const keyOf = (number: string): string => number.toUpperCase().replace(/^0+/, '');
  return keyOf(one.recordNumber) !== keyOf(other.recordNumber);
}

/** Any two of the name, date of birth and record number agree, and the record numbers do not differ. */
export function isSamePatient(one: Person, other: Person): boolean {
  if (hasOtherRecordNumber(one, other)) return false;
  const hasSameName = nameKeyOf(one) === nameKeyOf(other);
  const isBornSameDay = one.dateOfBirth === other.dateOfBirth;
  if (one.recordNumber && other.recordNumber) return isBornSameDay || hasSameName;
  return isBornSameDay && hasSameName;
}
