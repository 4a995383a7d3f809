import { educationSchema, librarySchema, type Words } from '@mendalong/shared/contracts/library';
import type { MediaFile } from '@mendalong/shared/contracts/uploads';
import type { FileSource } from '../mediaFiles/mediaFiles';
import type { VideoSource } from '../videoPlayer/videoPlayer';
import type { ApiClient } from './client';
import { defineQuery, withParams } from './query';

export const libraryQuery = defineQuery({
  schema: librarySchema,
  url: (enrolmentId: string) => withParams('/library', { enrolmentId }),
  keepOffline: true,
});

export const educationQuery = defineQuery({
  schema: educationSchema,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/education`,
});

export function answerQuestion(
  api: ApiClient,
  enrolmentId: string,
  questionId: string,
  answer: Words
): Promise<void> {
  return api.post(`/enrolments/${enrolmentId}/education/questions/${questionId}/answer`, answer);
}

export function videoOnServer(api: ApiClient, { fileName }: MediaFile): VideoSource {
  return api.addressOf(`/videos/${fileName}`);
}

export function pictureOnServer(api: ApiClient, { fileName }: MediaFile): FileSource {
  return api.addressOf(`/pictures/${fileName}`);
}
