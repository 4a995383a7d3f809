import type { CodeableConcept, Quantity, ResourceType } from '@medplum/fhirtypes';
import { createHash } from 'node:crypto';
import type { Episode } from '../episodes.repository';
import type { Author } from './entries.repository';

export const LOINC = 'http://loinc.org';

export function urnOf(id: string): string {
  return `urn:uuid:${id}`;
}

/** The same in every export, as `md5(key)::uuid` is in SQL. */
export function hashedId(key: string): string {
  const hash = createHash('md5').update(key).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export function referenceTo(type: ResourceType, id: string): { reference: string } {
  return { reference: `${type}/${id}` };
}

/** The bundle describes the patient alone, so anyone else is only named. */
export function personOf(
  { patientId }: Episode,
  author: Author
): { reference?: string; display: string } {
  if (!author) return { display: 'Deleted account' };
  if (author.id !== patientId) return { display: author.name };
  return { ...referenceTo('Patient', patientId), display: author.name };
}

export function loinc(code: string, text: string): CodeableConcept {
  return { coding: [{ system: LOINC, code }], text };
}

export function ucum(value: number, unit: string, code: string): Quantity {
  return { value, unit, system: 'http://unitsofmeasure.org', code };
}

/** FHIR forbids an empty string or list: the element has to be left out. */
export function unlessEmpty<Value extends { length: number }>(value: Value): Value | undefined {
  return value.length === 0 ? undefined : value;
}
