import type {
  MeaningfulChangeRequest,
  Results,
  ResultsQuery,
} from '@mendalong/shared/contracts/results';
import { bodyOf, type Client, type Reply } from './client';

export function resultsOf(staff: Client, pathwayId: string, span?: ResultsQuery): Promise<Results> {
  return bodyOf(staff.get(`/pathways/${pathwayId}/results`, span));
}

export function setMeaningfulChange(
  admin: Client,
  pathwayId: string,
  request: MeaningfulChangeRequest
): Promise<Reply> {
  return admin.put(`/pathways/${pathwayId}/results/meaningful-change`, request);
}

/** The file's text, with its byte-order mark. */
export async function resultsFile(
  admin: Client,
  pathwayId: string,
  file: 'figures' | 'patients'
): Promise<string> {
  const path = `/pathways/${pathwayId}/results/${file}.csv`;
  const bytes = await bodyOf<Buffer>(admin.request('GET', path, { responseType: 'arraybuffer' }));
  return bytes.toString();
}
