import type { Attachment, Binary, Communication } from '@medplum/fhirtypes';
import type { Episode } from '../episodes.repository';
import { personOf, referenceTo, unlessEmpty } from './elements';
import type { MessageEntry, PhotoEntry, UnderstoodEntry } from './entries.repository';

const CATEGORIES = 'http://terminology.hl7.org/CodeSystem/communication-category';
const JPEG = 'image/jpeg';

export function communicationOf(episode: Episode, message: MessageEntry): Communication {
  const patient = referenceTo('Patient', episode.patientId);
  return {
    resourceType: 'Communication',
    id: message.id,
    basedOn: [referenceTo('CarePlan', episode.enrolmentId)],
    inResponseTo: message.answersId ? [referenceTo('Communication', message.answersId)] : undefined,
    status: 'completed',
    priority: message.isUrgent ? 'urgent' : undefined,
    subject: patient,
    topic: message.topic ? { text: message.topic } : undefined,
    about: message.taskId ? [referenceTo('Task', message.taskId)] : undefined,
    sent: message.sentAt,
    sender: personOf(episode, message.author),
    recipient: [message.isFromStaff ? patient : { display: episode.provider.name }],
    payload: unlessEmpty([
      ...(message.body ? [{ contentString: message.body }] : []),
      ...message.photos.map((photo) => ({ contentAttachment: attachmentOf(photo) })),
    ]),
  };
}

export function binaryOf({ id }: PhotoEntry, jpeg: Buffer | null): Binary {
  return { resourceType: 'Binary', id, contentType: JPEG, data: jpeg?.toString('base64') };
}

function attachmentOf({ id, fileName }: PhotoEntry): Attachment {
  if (!fileName) return { title: 'Photo that has not arrived' };
  return { title: 'Photo', contentType: JPEG, url: referenceTo('Binary', id).reference };
}

/** An article or video, in the wording that the patient said they understood. */
export function instructionOf(episode: Episode, entry: UnderstoodEntry): Communication {
  const patient = referenceTo('Patient', episode.patientId);
  const texts = [entry.body, entry.repetitions, ...entry.steps].filter((text) => text !== '');
  return {
    resourceType: 'Communication',
    id: entry.id,
    basedOn: [referenceTo('CarePlan', episode.enrolmentId)],
    status: 'completed',
    category: [{ coding: [{ system: CATEGORIES, code: 'instruction' }] }],
    subject: patient,
    topic: { text: entry.title },
    sender: { display: episode.provider.name },
    recipient: [patient],
    payload: unlessEmpty(texts.map((contentString) => ({ contentString }))),
    note: [{ authorReference: patient, time: entry.understoodAt, text: 'Understood' }],
  };
}
