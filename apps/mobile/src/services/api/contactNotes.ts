import {
  contactNoteSchema,
  contactSummarySchema,
  type ContactNoteRequest,
} from '@mendalong/shared/contracts/contactNotes';
import type { ApiClient } from './client';
import { defineList, defineQuery } from './query';

const notesUrl = (enrolmentId: string): string => `/enrolments/${enrolmentId}/contact-notes`;

export const contactNotesQuery = defineList({
  item: contactNoteSchema,
  keyOf: ({ id }) => id,
  url: notesUrl,
});

export const contactSummaryQuery = defineQuery({
  schema: contactSummarySchema,
  url: (enrolmentId: string) => `${notesUrl(enrolmentId)}/summary`,
});

export function addContactNote(
  api: ApiClient,
  enrolmentId: string,
  request: ContactNoteRequest
): Promise<void> {
  return api.post(notesUrl(enrolmentId), request);
}

export function markFollowedUp(api: ApiClient, enrolmentId: string, noteId: string): Promise<void> {
  return api.post(`${notesUrl(enrolmentId)}/${noteId}/followed-up`);
}
