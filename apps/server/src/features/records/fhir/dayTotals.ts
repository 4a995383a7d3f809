import { READING_KINDS } from '@mendalong/shared/readings/catalogue';
import type { Observation } from '@medplum/fhirtypes';
import { createHash } from 'node:crypto';
import type { Episode } from '../episodes.repository';
import { loinc, referenceTo, ucum } from './elements';
import type { MeasurementEntry } from './entries.repository';
import { categoryOf } from './observation';

/** One for each day of each kind whose entries are amounts to add up. Today's may still grow. */
export function dayTotalsOf(episode: Episode, entries: MeasurementEntry[]): Observation[] {
  return READING_KINDS.flatMap(({ type, fhir }) => {
    if (!('dayTotal' in fhir)) return [];
    const [unit, code] = fhir.ucum;
    const ofType = entries.filter((entry) => entry.type === type);

    return [...new Set(ofType.map(({ date }) => date))].map((date): Observation => {
      const ofDay = ofType.filter((entry) => entry.date === date);
      const total = ofDay.reduce((sum, { value }) => sum + value, 0);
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
        derivedFrom: ofDay.map(({ id }) => referenceTo('Observation', id)),
      };
    });
  });
}
