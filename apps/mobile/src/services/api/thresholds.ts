import {
  patientRulesSchema,
  type SetThresholdRequest,
} from '@mendalong/shared/contracts/thresholds';
import type { ApiClient } from './client';
import { defineQuery } from './query';

export const thresholdsQuery = defineQuery({
  schema: patientRulesSchema,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/thresholds`,
});

export function setThreshold(
  api: ApiClient,
  enrolmentId: string,
  ruleId: string,
  request: SetThresholdRequest
): Promise<void> {
  return api.put(`/enrolments/${enrolmentId}/thresholds/${ruleId}`, request);
}
