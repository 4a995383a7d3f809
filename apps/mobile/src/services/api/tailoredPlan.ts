import type { OwnChangeRequest } from '@mendalong/shared/contracts/ownChanges';
import { tailoredPlanSchema } from '@mendalong/shared/contracts/tailoredPlan';
import type { ApiClient } from './client';
import { defineQuery } from './query';

export const tailoredPlanQuery = defineQuery({
  schema: tailoredPlanSchema,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/plan`,
});

export function makeOwnChange(
  api: ApiClient,
  enrolmentId: string,
  request: OwnChangeRequest
): Promise<void> {
  return api.post(`/enrolments/${enrolmentId}/plan/changes`, request);
}
