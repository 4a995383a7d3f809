import {
  createdPathwaySchema,
  draftSchema,
  draftSummarySchema,
  type CreatedPathway,
  type Draft,
  type DuplicateRequest,
  type NewPathwayRequest,
  type PathwayDocument,
  type PublishRequest,
} from '@mendalong/shared/contracts/drafts';
import {
  rehearsalSchema,
  toRehearsalQuery,
  type RuleCondition,
} from '@mendalong/shared/contracts/rehearsal';
import {
  PICTURE_LIMIT_MEGABYTES,
  VIDEO_LIMIT_MEGABYTES,
} from '@mendalong/shared/contracts/uploads';
import type { ApiClient } from './client';
import { defineQuery, withParams } from './query';

export const draftsQuery = defineQuery({
  schema: draftSummarySchema.array(),
  url: () => '/pathways/drafts',
});

export const draftQuery = defineQuery({
  schema: draftSchema,
  url: (pathwayId: string) => `/pathways/${pathwayId}/draft`,
});

export const rehearsalQuery = defineQuery({
  schema: rehearsalSchema,
  url: (pathwayId: string, condition: RuleCondition) =>
    withParams(`/pathways/${pathwayId}/rehearsal`, toRehearsalQuery(condition)),
});

export const videoUpload = {
  url: '/uploads/videos',
  kind: 'video',
  limitMegabytes: VIDEO_LIMIT_MEGABYTES,
} as const;

export const pictureUpload = {
  url: '/uploads/pictures',
  kind: 'image',
  limitMegabytes: PICTURE_LIMIT_MEGABYTES,
} as const;

export function createPathway(api: ApiClient, request: NewPathwayRequest): Promise<CreatedPathway> {
  return api.post('/pathways', request, createdPathwaySchema);
}

export function duplicatePathway(
  api: ApiClient,
  { id }: Draft,
  request: DuplicateRequest
): Promise<CreatedPathway> {
  return api.post(`/pathways/${id}/duplicate`, request, createdPathwaySchema);
}

export function saveDraft(
  api: ApiClient,
  { id, revision }: Draft,
  { name, treatment, definition }: PathwayDocument
): Promise<void> {
  return api.put(`/pathways/${id}/draft`, { revision, name, treatment, definition });
}

export function discardDraft(api: ApiClient, { id, revision }: Draft): Promise<void> {
  return api.post(`/pathways/${id}/discard`, { revision });
}

export function publishDraft(
  api: ApiClient,
  { id, revision }: Draft,
  choices: Omit<PublishRequest, 'revision'>
): Promise<void> {
  return api.post(`/pathways/${id}/publish`, { revision, ...choices });
}

export function setRetired(api: ApiClient, { id }: Draft, isRetired: boolean): Promise<void> {
  return api.put(`/pathways/${id}/retirement`, { isRetired });
}
