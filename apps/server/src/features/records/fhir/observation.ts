import type { CodeableConcept, Observation } from '@medplum/fhirtypes';
import { roundTo } from '@mendalong/shared/rules/numbers';
import type { Episode } from '../episodes.repository';
import { loinc, personOf, referenceTo, ucum } from './elements';
import type { Author, MeasurementEntry, ResponseEntry } from './entries.repository';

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

/** None where the assessment has no score. */
export function scoreObservationsOf(episode: Episode, response: ResponseEntry): Observation[] {
  if (response.score === null) return [];
  const finding = {
    id: response.scoreId,
    category: categoryOf('survey'),
    code: { text: response.title },
    effectiveDateTime: response.submittedAt,
    valueQuantity: ucum(response.score, 'score', '{score}'),
    derivedFrom: [referenceTo('QuestionnaireResponse', response.id)],
  };
  return [observed(episode, response.author, finding)];
}

function observed(episode: Episode, author: Author, finding: Finding): Observation {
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
  // A value converted from pounds or mmol/L is stored with more decimals than were measured.
  const value = roundTo(entry.value, 2);
  const vitalSign = { category: categoryOf('vital-signs'), effectiveDateTime: entry.start };

  switch (entry.type) {
    case 'steps':
      return {
        category: categoryOf('activity'),
        code: loinc('41950-7', 'Steps in a day'),
        effectiveDateTime: entry.date,
        valueQuantity: ucum(value, 'steps/day', '/d'),
      };
    case 'sleep':
      return {
        category: categoryOf('activity'),
        code: loinc('93832-4', 'Sleep duration'),
        effectivePeriod: { start: entry.start, end: entry.end ?? undefined },
        valueQuantity: ucum(value, 'hours', 'h'),
        component: entry.quality
          ? [{ code: { text: 'Sleep quality, from 1 to 5' }, valueInteger: entry.quality }]
          : undefined,
      };
    case 'heart_rate':
      return {
        ...vitalSign,
        code: loinc('8867-4', 'Heart rate'),
        valueQuantity: ucum(value, 'beats/minute', '/min'),
      };
    case 'blood_pressure':
      return {
        ...vitalSign,
        code: loinc('85354-9', 'Blood pressure'),
        component: [
          { code: loinc('8480-6', 'Systolic blood pressure'), ...pressureOf(entry.value) },
          { code: loinc('8462-4', 'Diastolic blood pressure'), ...pressureOf(entry.value2) },
        ],
      };
    case 'weight':
      return {
        ...vitalSign,
        code: loinc('29463-7', 'Body weight'),
        valueQuantity: ucum(value, 'kg', 'kg'),
      };
    case 'glucose':
      return {
        category: categoryOf('laboratory'),
        code: loinc('41653-7', 'Glucose by meter'),
        effectiveDateTime: entry.start,
        valueQuantity: ucum(value, 'mg/dL', 'mg/dL'),
      };
  }
}

function pressureOf(value: number | null): Pick<Observation, 'valueQuantity'> {
  return value === null ? {} : { valueQuantity: ucum(roundTo(value, 2), 'mmHg', 'mm[Hg]') };
}

function categoryOf(code: string): CodeableConcept[] {
  const system = 'http://terminology.hl7.org/CodeSystem/observation-category';
  return [{ coding: [{ system, code }] }];
}
