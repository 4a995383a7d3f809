import type { BundleEntry, Resource } from '@medplum/fhirtypes';
import { appointmentsOf } from '@mendalong/shared/rules/appointments';
import { zoneNamed } from '#services/zones';
import type { Episode } from '../episodes.repository';
import { appointmentOf } from './appointment';
import { asNeededTaskOf, carePlanOf, taskOf } from './carePlan';
import { communicationOf, instructionOf } from './communication';
import { dayTotalsOf } from './dayTotals';
import type { Entries } from './entries.repository';
import { observationOf } from './observation';
import { patientOf } from './patient';
import { questionnaireResponseOf } from './questionnaireResponse';
import { scoreObservationsOf } from './scoreObservations';

/** All but the photos. */
export function resourcesOf(episode: Episode, entries: Entries): Resource[] {
  const appointments = appointmentsOf(episode.schedule, zoneNamed(episode.timeZone));
  return [
    patientOf(episode),
    carePlanOf(episode),
    ...entries.tasks.map((task) => taskOf(episode, task)),
    ...entries.uses.map((use) => asNeededTaskOf(episode, use)),
    ...entries.responses.map((response) => questionnaireResponseOf(episode, response)),
    ...entries.responses.flatMap((response) => scoreObservationsOf(episode, response)),
    ...entries.measurements.map((measurement) => observationOf(episode, measurement)),
    ...appointments.map((appointment) => appointmentOf(episode, appointment)),
    ...dayTotalsOf(episode, entries.measurements),
    ...entries.messages.map((message) => communicationOf(episode, message)),
    ...entries.understood.map((wording) => instructionOf(episode, wording)),
  ];
}

/**
 * The bundle's JSON, piece by piece, so that no more than one photo is in memory at a time.
 * `publicUrl` only says whose resources these are. Nothing is served at their addresses.
 */
export async function* bundleJson(
  resources: Resource[],
  photos: AsyncIterable<Resource>,
  publicUrl: string,
  now: Date
): AsyncGenerator<string> {
  const entryJson = (resource: Resource): string => {
    const fullUrl = `${publicUrl}/fhir/${resource.resourceType}/${resource.id}`;
    return JSON.stringify({ fullUrl, resource } satisfies BundleEntry);
  };
  yield `{"resourceType":"Bundle","type":"collection","timestamp":"${now.toISOString()}","entry":[`;
  yield resources.map(entryJson).join(',');
  for await (const photo of photos) yield `,${entryJson(photo)}`;
  yield ']}';
}
