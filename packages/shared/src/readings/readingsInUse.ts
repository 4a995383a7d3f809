import type { Watch } from '../contracts/alertRules';
import type { MeasurementType } from '../contracts/measurements';
import type { PathwayDefinition } from '../contracts/pathways';
import { mayBeForPatient } from '../rules/patientOptions';
import { templatesFor } from '../rules/patientTemplates';
import type { Schedule } from '../rules/stages';
import { READING_KINDS, typeOfField } from './catalogue';

/** The kinds of reading that this patient's tasks ask for, and then those with a target or a rule. */
export function readingsInUse(pathway: PathwayDefinition, schedule: Schedule): MeasurementType[] {
  const { targets = [], alertRules } = pathway;
  const asked = templatesFor(pathway, schedule).flatMap(({ reading }) => reading ?? []);
  const watched = alertRules
    .filter((rule) => mayBeForPatient(rule, schedule))
    .flatMap(({ watch }) => typeWatched(watch) ?? []);
  return [...new Set([...asked, ...targets.map(({ field }) => typeOfField(field)), ...watched])];
}

/** Every kind of reading. Those not in use follow in the catalogue's order. */
export function inUseFirst(inUse: MeasurementType[]): MeasurementType[] {
  return [...new Set([...inUse, ...READING_KINDS.map(({ type }) => type)])];
}

export function typeWatched(watch: Watch): MeasurementType | null {
  if ('field' in watch) return typeOfField(watch.field);
  return 'type' in watch ? watch.type : null;
}
