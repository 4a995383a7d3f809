import { datedPhotoSchema, type DatedPhoto } from '@mendalong/shared/contracts/photos';
import type { FileSource } from '../mediaFiles/mediaFiles';
import type { ApiClient } from './client';
import { defineList } from './query';

export const patientPhotosQuery = defineList({
  item: datedPhotoSchema,
  keyOf: (photo: DatedPhoto) => photo.id,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/photos`,
});

function photoUrl(enrolmentId: string, photoId: string): string {
  return `/enrolments/${enrolmentId}/photos/${photoId}`;
}

export function photoSource(api: ApiClient, enrolmentId: string, photoId: string): FileSource {
  return api.addressOf(photoUrl(enrolmentId, photoId));
}

/** The server keeps the first that arrives, so a repeat changes nothing. */
export function uploadPhoto(
  api: ApiClient,
  enrolmentId: string,
  photoId: string,
  jpeg: Uint8Array,
  signal: AbortSignal
): Promise<void> {
  return api.putBytes(photoUrl(enrolmentId, photoId), jpeg, signal);
}
