import type {
  Roster,
  RosterPreview,
  RosterPreviewRequest,
} from '@mendalong/shared/contracts/rosters';
import { UPLOAD_CONTENT_TYPE } from '@mendalong/shared/contracts/uploads';
import { addDays } from '@mendalong/shared/rules/calendar';
import type { Client, Reply } from './client';

export function readRoster(
  staff: Client,
  pathwayId: string,
  file: Buffer | string
): Promise<Reply<Roster>> {
  return staff
    .withHeaders({ 'content-type': UPLOAD_CONTENT_TYPE })
    .post(`/rosters/read?pathwayId=${pathwayId}`, Buffer.from(file));
}

export function previewRoster(
  staff: Client,
  request: Omit<RosterPreviewRequest, 'channel'>
): Promise<Reply<RosterPreview>> {
  return staff.post('/rosters/preview', { channel: 'email', ...request });
}

/** A CSV file of different patients, with no start dates. */
export function longRoster(patients: number): string {
  const rows = Array.from({ length: patients }, (_unused, index) =>
    [
      `Listed Patient ${index}`,
      addDays('1945-01-01', index * 7),
      `listed${index}@example.test`,
      `TL${index}`,
    ].join(',')
  );
  return ['Name,Date of birth,E-mail,Record number', ...rows].join('\n');
}
