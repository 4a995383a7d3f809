import type { Communication } from '@medplum/fhirtypes';
import type { Episode } from '../episodes.repository';
import { personOf, referenceTo } from './elements';
import type { MessageEntry } from './entries.repository';

export function communicationOf(episode: Episode, message: MessageEntry): Communication {
  const patient = referenceTo('Patient', episode.patientId);
  return {
    resourceType: 'Communication',
    id: message.id,
    basedOn: [referenceTo('CarePlan', episode.enrolmentId)],
    inResponseTo: message.answersId ? [referenceTo('Communication', message.answersId)] : undefined,
    status: 'completed',
    subject: patient,
    topic: message.topic ? { text: message.topic } : undefined,
    sent: message.sentAt,
    sender: personOf(episode, message.author),
    recipient: [message.isFromStaff ? patient : { display: episode.provider.name }],
    payload: message.body ? [{ contentString: message.body }] : undefined,
  };
}
