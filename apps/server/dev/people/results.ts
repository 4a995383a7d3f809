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
