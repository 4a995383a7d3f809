import {
  personalDetailsSchema,
  type PatientDetail,
  type PersonalDetails,
} from '../contracts/enrolments';
import { cleanLine } from '../text/cleanLine';
import { formatPhone, normalisePhone } from './phoneNumbers';

export type DetailField = keyof PersonalDetails;
export type StoredDetails = Pick<PatientDetail, DetailField>;

export const DETAIL_FIELDS = personalDetailsSchema.keyof().options;

/** The details as a form shows them. Changes are compared in this spelling too. */
export function detailsAsShown(details: StoredDetails, country: string): PersonalDetails {
  const phone = details.phone ?? '';
  return {
    name: cleanLine(details.name),
    dateOfBirth: details.dateOfBirth,
    recordNumber: cleanLine(details.recordNumber ?? ''),
    language: details.language,
    email: details.email ?? '',
    phone: formatPhone(normalisePhone(phone, country) ?? phone, country),
  };
}

export function changedFields(before: PersonalDetails, after: PersonalDetails): DetailField[] {
  return DETAIL_FIELDS.filter((field) => before[field] !== after[field]);
}

/** What both the person typing and someone else have changed, each in a different way. */
export function clashingFields(
  seen: PersonalDetails,
  typed: PersonalDetails,
  latest: PersonalDetails
): DetailField[] {
  return changedFields(seen, typed).filter(
    (field) => latest[field] !== seen[field] && latest[field] !== typed[field]
  );
}

export function withFieldsFrom<Details extends StoredDetails>(
  details: Details,
  source: Details,
  fields: DetailField[]
): Details {
  return { ...details, ...Object.fromEntries(fields.map((field) => [field, source[field]])) };
}
