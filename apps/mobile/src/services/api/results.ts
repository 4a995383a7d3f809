import {
  resultsSchema,
  type MeaningfulChangeRequest,
  type ResultsQuery,
} from '@mendalong/shared/contracts/results';
import type { ApiClient } from './client';
import { defineQuery, withParams } from './query';

export type ResultsFile = 'figures' | 'patients';

/** The patients of one pathway who started within a span. */
export interface Cohort {
  pathwayId: string;
  span: ResultsQuery;
}

export const resultsQuery = defineQuery({
  schema: resultsSchema,
  url: ({ pathwayId, span }: Cohort) => withParams(`/pathways/${pathwayId}/results`, span),
});

export function setMeaningfulChange(
  api: ApiClient,
  pathwayId: string,
  request: MeaningfulChangeRequest
): Promise<void> {
  return api.put(`/pathways/${pathwayId}/results/meaningful-change`, request);
}

export function fetchResultsFile(
  api: ApiClient,
  { pathwayId, span }: Cohort,
  file: ResultsFile
): Promise<ArrayBuffer> {
  return api.download(withParams(`/pathways/${pathwayId}/results/${file}.csv`, span));
}
