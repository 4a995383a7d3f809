import type { Enrolled } from '@mendalong/shared/contracts/enrolments';
import { UPLOAD_CONTENT_TYPE } from '@mendalong/shared/contracts/uploads';
import { randomUUID } from 'node:crypto';
import { photoWithPosition } from '../testing/pictures';
import { bodyOf, type Client, type Reply } from './client';
import { sendMessage } from './correspondence';
import type { Member } from './member';

export function photoPath({ enrolmentId }: Pick<Enrolled, 'enrolmentId'>, photoId: string): string {
  return `/enrolments/${enrolmentId}/photos/${photoId}`;
}

export async function uploadPhoto(sender: Client, path: string, file?: Buffer): Promise<Reply> {
  const uploader = sender.withHeaders({ 'content-type': UPLOAD_CONTENT_TYPE });
  return uploader.put(path, file ?? (await photoWithPosition(40, 30)));
}

/** Sends a message and then its one photo. Returns the photo's id. */
export async function sendPhoto(
  member: Member,
  { body = 'This is the wound today.', file }: { body?: string; file?: Buffer } = {}
): Promise<string> {
  const photoId = randomUUID();
  await sendMessage(member, { body, photoIds: [photoId] });
  await bodyOf(uploadPhoto(member, photoPath(member, photoId), file));
  return photoId;
}
