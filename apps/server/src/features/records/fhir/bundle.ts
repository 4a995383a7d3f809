import type { Bundle } from '@medplum/fhirtypes';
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

/** `publicUrl` only says whose resources these are. Nothing is served at their addresses. */
export function bundleOf(episode: Episode, entries: Entries, publicUrl: string, now: Date): Bundle {
  const appointments = appointmentsOf(episode.schedule, zoneNamed(episode.timeZone));
  const resources = [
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
  return {
    resourceType: 'Bundle',
    type: 'collection',
    timestamp: now.toISOString(),
    entry: resources.map((resource) => ({
      fullUrl: `${publicUrl}/fhir/${resource.resourceType}/${resource.id}`,
      resource,
    })),
  };
}
