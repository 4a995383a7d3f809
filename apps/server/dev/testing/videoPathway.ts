import { readFile } from 'node:fs/promises';
import { bodyOf } from '../people/client';
import { uploadVideo } from '../people/pathwayAuthor';
import type { Clinic } from './clinic';
import { contentItem, taskTemplate, testPathway } from './testPathway';

/** A pathway with one video, "Heel slides", and its task, "Bend your knee", both from day 3. */
export async function addVideoPathway(clinic: Clinic): Promise<string> {
  const video = contentItem('Heel slides', {
    kind: 'video',
    body: '',
    releaseDayOffset: 3,
    mediaId: await uploadClip(clinic),
    steps: ['Slide your heel towards you.'],
    repetitions: '10 times',
    captions: 'WEBVTT\n\n00:06.000 --> 00:11.000\nHold for a count of five.',
  });
  return clinic.addPathway('Knee exercises', {
    ...testPathway,
    contentItems: [video],
    taskTemplates: [taskTemplate('Bend your knee', { contentItemId: video.id, dayFrom: 3 })],
  });
}

async function uploadClip(clinic: Clinic): Promise<string> {
  // From either app's folder, which is where its tests run.
  const clip = await readFile('../server/dev/demo/clips/heel-slides.mp4');
  const admin = await clinic.addStaff({ role: 'admin' });
  const { mediaId } = await bodyOf(uploadVideo(admin, clip));
  return mediaId;
}
