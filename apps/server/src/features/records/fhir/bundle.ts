import type { BundleEntry, Resource } from '@medplum/fhirtypes';
import { appointmentsOf } from '@mendalong/shared/rules/appointments';
import type { Queryable } from '#database/database';
import { zoneNamed } from '#services/zones';
import type { Episode } from '../episodes.repository';
import { appointmentOf } from './appointment';
import { asNeededTaskOf, carePlanOf, taskOf } from './carePlan';
import { communicationOf, instructionOf } from './communication';
import { dayTotalOf, TOTALLED_TYPES } from './dayTotals';
import type { EntriesRepository } from './entries.repository';
import { observationOf } from './observation';
import { patientOf } from './patient';
import { questionnaireResponseOf } from './questionnaireResponse';
import { scoreObservationsOf } from './scoreObservations';

/** All but the Patient and the photos, a page at a time. */
export async function* resourcesOf(
  tx: Queryable,
  episode: Episode,
  entries: EntriesRepository
): AsyncGenerator<Resource[]> {
  yield [carePlanOf(episode)];
  for await (const tasks of entries.tasks(tx, episode)) {
    yield tasks.map((task) => taskOf(episode, task));
  }
  for await (const uses of entries.uses(tx, episode)) {
    yield uses.map((use) => asNeededTaskOf(episode, use));
  }
  for await (const responses of entries.responses(tx, episode)) {
    yield responses.map((response) => questionnaireResponseOf(episode, response));
    yield responses.flatMap((response) => scoreObservationsOf(episode, response));
  }
  for await (const measurements of entries.measurements(tx, episode)) {
    yield measurements.map((measurement) => observationOf(episode, measurement));
  }
  const appointments = appointmentsOf(episode.schedule, zoneNamed(episode.timeZone));
  yield appointments.map((appointment) => appointmentOf(episode, appointment));
  for await (const totals of entries.dayTotals(tx, episode, TOTALLED_TYPES)) {
    yield totals.map((total) => dayTotalOf(episode, total));
  }
  for await (const messages of entries.messages(tx, episode)) {
    yield messages.map((message) => communicationOf(episode, message));
  }
  const understood = await entries.understood(tx, episode);
  yield understood.map((wording) => instructionOf(episode, wording));
}

/** The bundle's JSON is `bundleStart`, any number of `furtherEntries`, and this. */
export const BUNDLE_END = ']}';

export function bundleStart(episode: Episode, publicUrl: string, now: Date): string {
  const patient = entryJson(patientOf(episode), publicUrl);
  return `{"resourceType":"Bundle","type":"collection","timestamp":"${now.toISOString()}","entry":[${patient}`;
}

export function furtherEntries(resources: Resource[], publicUrl: string): string {
  return resources.map((resource) => `,${entryJson(resource, publicUrl)}`).join('');
}

/** `publicUrl` only says whose resources these are. Nothing is served at their addresses. */
function entryJson(resource: Resource, publicUrl: string): string {
  const fullUrl = `${publicUrl}/fhir/${resource.resourceType}/${resource.id}`;
  return JSON.stringify({ fullUrl, resource } satisfies BundleEntry);
}
