import type { CodeableConcept, Observation, Quantity } from '@medplum/fhirtypes';
import { isOnePerDay, kindOf } from '@mendalong/shared/readings/catalogue';
import { roundTo } from '@mendalong/shared/rules/numbers';
import type { Episode } from '../episodes.repository';
import { LOINC, loinc, personOf, referenceTo, ucum } from './elements';
import type { Author, MeasurementEntry } from './entries.repository';

type Finding = Omit<Observation, 'resourceType' | 'status'>;

const METHODS = {
  manual: 'Entered by hand',
  device: 'Read from a Bluetooth device',
  health_store: 'Imported from the phone’s health store',
};

export function observationOf(episode: Episode, entry: MeasurementEntry): Observation {
  const observation = observed(episode, entry.author, {
    id: entry.id,
    ...findingOf(entry),
    issued: entry.changedAt,
    method: { text: METHODS[entry.source] },
  });
  return entry.isAmended ? { ...observation, status: 'amended' } : observation;
}

export function observed(episode: Episode, author: Author, finding: Finding): Observation {
  return {
    resourceType: 'Observation',
    ...finding,
    basedOn: [referenceTo('CarePlan', episode.enrolmentId)],
    status: 'final',
    subject: referenceTo('Patient', episode.patientId),
    performer: [personOf(episode, author)],
  };
}

function findingOf(entry: MeasurementEntry): Finding {
  const { fhir } = kindOf(entry.type);
  const system = 'system' in fhir ? fhir.system : LOINC;
  return {
    category: categoryOf('category' in fhir ? fhir.category : 'vital-signs'),
    code: { coding: fhir.codes.map((code) => ({ system, code })), text: fhir.name },
    ...timeOf(entry),
    ...valuesOf(entry),
  };
}

function timeOf({ type, date, start, end }: MeasurementEntry): Partial<Finding> {
  if (end) return { effectivePeriod: { start, end } };
  return { effectiveDateTime: isOnePerDay(type) ? date : start };
}

function valuesOf({ type, value, value2, quality }: MeasurementEntry): Partial<Finding> {
  const [unit, code] = kindOf(type).fhir.ucum;
  // A value converted from pounds or mmol/L is stored with more decimals than were measured.
  const quantity = (amount: number): Quantity => ucum(roundTo(amount, 2), unit, code);
  if (value2 !== null) {
    return {
      component: [
        { code: loinc('8480-6', 'Systolic blood pressure'), valueQuantity: quantity(value) },
        { code: loinc('8462-4', 'Diastolic blood pressure'), valueQuantity: quantity(value2) },
      ],
    };
  }
  return {
    valueQuantity: quantity(value),
    component: quality
      ? [{ code: { text: 'Sleep quality, from 1 to 5' }, valueInteger: quality }]
      : undefined,
  };
}

export function categoryOf(code: string): CodeableConcept[] {
  const system = 'http://terminology.hl7.org/CodeSystem/observation-category';
  return [{ coding: [{ system, code }] }];
}
