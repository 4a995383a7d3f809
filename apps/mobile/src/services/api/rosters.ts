import {
  enrolledRowsSchema,
  rosterPreviewSchema,
  type EnrolledRows,
  type EnrolRowsRequest,
  type RosterPreview,
  type RosterPreviewRequest,
} from '@mendalong/shared/contracts/rosters';
import type { ApiClient } from './client';

export function rosterUploadUrl(pathwayId: string): string {
  return `/rosters/read?pathwayId=${pathwayId}`;
}

export function previewRoster(
  api: ApiClient,
  roster: RosterPreviewRequest
): Promise<RosterPreview> {
  return api.post('/rosters/preview', roster, rosterPreviewSchema);
}

export function enrolRows(api: ApiClient, request: EnrolRowsRequest): Promise<EnrolledRows> {
  return api.post('/rosters/enrol', request, enrolledRowsSchema);
}
