import type { Appointment as FhirAppointment, AppointmentParticipant } from '@medplum/fhirtypes';
import type { Appointment } from '@mendalong/shared/contracts/appointments';
import type { Episode } from '../episodes.repository';
import { hashedId, referenceTo, unlessEmpty } from './elements';

/** A past one stays `booked`, because nothing records whether the patient came. */
export function appointmentOf(episode: Episode, appointment: Appointment): FhirAppointment {
  const { title, startsAt, place, note, isCancelled } = appointment;
  const participant: AppointmentParticipant[] = [
    { actor: referenceTo('Patient', episode.patientId), status: 'needs-action' },
  ];
  if (place) participant.push({ actor: { type: 'Location', display: place }, status: 'accepted' });
  return {
    resourceType: 'Appointment',
    id: exportedId(episode, appointment),
    status: isCancelled ? 'cancelled' : 'booked',
    description: title,
    supportingInformation: [referenceTo('CarePlan', episode.enrolmentId)],
    start: startsAt,
    // FHIR allows no start without an end, and an appointment here has no length.
    end: startsAt,
    patientInstruction: unlessEmpty(note),
    participant,
  };
}

/** An id that a phone chose is unique only within its episode, so it is hashed like the entries'. */
function exportedId({ enrolmentId }: Episode, { id }: Appointment): string {
  return hashedId(`appointment${enrolmentId}${id}`);
}
