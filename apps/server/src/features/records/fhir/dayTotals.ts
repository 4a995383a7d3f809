import type { Observation } from '@medplum/fhirtypes';
import { kindOf, READING_KINDS } from '@mendalong/shared/readings/catalogue';
import { createHash } from 'node:crypto';
import type { Episode } from '../episodes.repository';
import { loinc, referenceTo, ucum } from './elements';
import type { DayTotal } from './entries.repository';
import { categoryOf } from './observation';

/** The kinds whose entries are amounts to add up. */
export const TOTALLED_TYPES = READING_KINDS.filter(({ fhir }) => 'dayTotal' in fhir).map(
  ({ type }) => type
);

/** Today's may still grow. */
export function dayTotalOf(
  episode: Episode,
  { type, date, total, entryIds }: DayTotal
): Observation {
  const { fhir } = kindOf(type);
  if (!('dayTotal' in fhir)) throw new Error(`FHIR has no code for a day of ${type}.`);
  const [unit, code] = fhir.ucum;
  return {
    resourceType: 'Observation',
    id: createHash('md5').update(`${episode.enrolmentId} ${type} ${date}`).digest('hex'),
    basedOn: [referenceTo('CarePlan', episode.enrolmentId)],
    status: date < episode.today ? 'final' : 'preliminary',
    category: categoryOf(fhir.category),
    code: loinc(fhir.dayTotal.code, fhir.dayTotal.name),
    subject: referenceTo('Patient', episode.patientId),
    effectiveDateTime: date,
    valueQuantity: ucum(total, `${unit}/day`, `${code}/d`),
    derivedFrom: entryIds.map((id) => referenceTo('Observation', id)),
  };
}
