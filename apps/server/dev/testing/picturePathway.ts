import type { Picture } from '@mendalong/shared/contracts/pathways';
import { readFile } from 'node:fs/promises';
import { bodyOf, type Client } from '../people/client';
import { uploadPicture } from '../people/pathwayAuthor';
import type { Clinic } from './clinic';
import { contentItem, testPathway } from './testPathway';

/** A pathway with one article, "Your wound", which has two pictures and comes on day 3. */
export async function addPicturePathway(clinic: Clinic): Promise<string> {
  const admin = await clinic.addStaff({ role: 'admin' });
  const pictures = [
    await addPicture(admin, 'A closed, dry wound'),
    await addPicture(admin, 'Redness that spreads'),
  ];
  return clinic.addPathway('Wound care', {
    ...testPathway,
    contentItems: [contentItem('Your wound', { releaseDayOffset: 3, pictures })],
    taskTemplates: [],
  });
}

export async function addPicture(admin: Client, description: string): Promise<Picture> {
  return { ...(await bodyOf(uploadPicture(admin, await samplePicture()))), description };
}

export function samplePicture(): Promise<Buffer> {
  // From either app's folder, which is where its tests run.
  return readFile('../server/dev/demo/riverside.png');
}
