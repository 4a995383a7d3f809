import { listedNoteSchema } from '@mendalong/shared/contracts/taskNotes';
import type { AnswerReplyRequest } from '@mendalong/shared/contracts/updates';
import type { ApiClient } from './client';
import { defineList } from './query';

const notesUrl = (enrolmentId: string): string => `/enrolments/${enrolmentId}/task-notes`;

export const taskNotesQuery = defineList({
  item: listedNoteSchema,
  keyOf: ({ id }) => id,
  url: notesUrl,
});

export function markNoteSeen(api: ApiClient, enrolmentId: string, noteId: string): Promise<void> {
  return api.post(`${notesUrl(enrolmentId)}/${noteId}/seen`);
}

export function answerNote(
  api: ApiClient,
  enrolmentId: string,
  noteId: string,
  request: AnswerReplyRequest
): Promise<void> {
  return api.post(`${notesUrl(enrolmentId)}/${noteId}/answer`, request);
}
