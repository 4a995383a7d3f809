import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { ContentItem } from '@mendalong/shared/contracts/pathways';
import type { SyncRecord } from '@mendalong/shared/contracts/sync';
import type { Update } from '@mendalong/shared/contracts/updates';
import { randomUUID } from 'node:crypto';
import { dismissalRecord } from '../people/advice';
import { bodyOf, type Client } from '../people/client';
import {
  messageRecord,
  replyRecord,
  sendMessage,
  sendReply,
  sendUpdate,
} from '../people/correspondence';
import { pairingRecord } from '../people/devices';
import type { Member } from '../people/member';
import { mp4Of, PathwayAuthor, uploadVideo } from '../people/pathwayAuthor';
import { sendPhoto } from '../people/photos';
import { markRecord } from '../people/reading';
import { measurementRecords } from '../people/readings';
import { taskUseRecord } from '../people/taskUses';
import type { Clinic } from '../testing/clinic';
import { addPicture } from '../testing/picturePathway';
import {
  contentItem,
  firstWeek,
  gettingStronger,
  pain,
  painCheck,
  painRule,
  taskTemplate,
} from '../testing/testPathway';

/** A patient with an open alert, a question, a note and a reply, on a pathway with a draft. */
export interface Episode {
  patient: Member;
  draft: Draft;
  videoFileName: string;
  pictureFileName: string;
  alertId: string;
  questionId: string;
  noteId: string;
  contactNoteId: string;
  replyId: string;
  photoId: string;
  /** Its message has arrived, and the photo has not. */
  awaitedPhotoId: string;
  /** One of every kind. */
  unsentRecords: SyncRecord[];
}

export async function liveEpisode(clinic: Clinic, admin: Client, phone: string): Promise<Episode> {
  const { mediaId, fileName } = await bodyOf(uploadVideo(admin, mp4Of(1000)));
  const video = contentItem('Heel slides', { kind: 'video', mediaId, steps: ['Slide your heel.'] });
  const picture = await addPicture(admin, 'A closed wound');
  const pathwayId = await clinic.addPathway('Knee exercises', {
    stages: [firstWeek, gettingStronger],
    taskTemplates: [taskTemplate('Ankle pumps'), taskTemplate('Ice', { frequency: 'as_needed' })],
    contentItems: [video, contentItem('Your wound', { pictures: [picture] })],
    assessments: [painCheck],
    // A high alert would stand in the way of a discharge.
    alertRules: [{ ...painRule, severity: 'medium' }],
  });

  const patient = await clinic.patient({ pathwayId, phone });
  await patient.answer('Pain check', pain(9));
  const [alert] = await clinic.nurse.alertsOf(patient);
  if (!alert) throw new Error('No alert was raised');
  const question = await markRecord(patient, video, 'question', 'How far should it bend?');
  const note = await patient.noteRecord(await patient.task('Ankle pumps'), 'My calf aches.');
  await patient.sync(question, note);
  const update = await sendUpdate(clinic.nurse, patient);
  const contactNoteId = randomUUID();
  await clinic.nurse.noteContact(patient, { id: contactNoteId, followUp: 'in_two_hours' });
  const awaitedPhotoId = randomUUID();
  await sendMessage(patient, { photoIds: [awaitedPhotoId] });

  return {
    patient,
    draft: await new PathwayAuthor(admin, pathwayId).edit({}, { treatment: 'Knee surgery' }),
    videoFileName: fileName,
    pictureFileName: picture.fileName,
    alertId: alert.id,
    questionId: question.clientId,
    noteId: note.clientId,
    contactNoteId,
    replyId: (await sendReply(patient, update)).clientId,
    photoId: await sendPhoto(patient),
    awaitedPhotoId,
    unsentRecords: await unsentRecords(patient, video, update),
  };
}

async function unsentRecords(
  patient: Member,
  video: ContentItem,
  update: Update
): Promise<SyncRecord[]> {
  const task = await patient.task('Ankle pumps');
  const turn = { assessmentId: painCheck.id, versionId: task.versionId, dueDate: task.dueDate };
  const report = await patient.newChange();
  return [
    await patient.taskRecord(task),
    await patient.noteRecord(task, 'It went well.'),
    await patient.responseRecord({ ...painCheck, ...turn }, pain(2)),
    ...(await measurementRecords(patient, [{ type: 'weight', value: 71.4 }])),
    await markRecord(patient, video, 'question', 'Should it click?'),
    await replyRecord(patient, update),
    await pairingRecord(patient, {
      name: 'Scale',
      kind: 'weight',
      bleId: 'A1',
      otherBleIds: ['B2'],
    }),
    { ...(await patient.newChange()), kind: 'update_read', updateId: update.id, seenAnswers: 0 },
    {
      ...report,
      kind: 'out_of_range',
      id: randomUUID(),
      type: 'heart_rate',
      value: 260,
      value2: null,
      meterSays: null,
      measuredAt: report.changedAt,
    },
    await messageRecord(patient, { photoIds: [randomUUID()] }),
    await taskUseRecord(patient),
    { ...(await patient.newChange()), kind: 'change_confirmation', revision: 0 },
    await dismissalRecord(patient, { entryId: randomUUID(), rule: painRule, value: 9 }),
  ];
}
