import {
  decisionPreviewSchema,
  type DecisionPreview,
} from '@mendalong/shared/contracts/decisionPreview';
import type { Decision, OwnChangeRequest } from '@mendalong/shared/contracts/ownChanges';
import { tailoredPatientsSchema } from '@mendalong/shared/contracts/tailoredPatients';
import { tailoredPlanSchema } from '@mendalong/shared/contracts/tailoredPlan';
import type { ApiClient } from './client';
import { defineQuery } from './query';

export const tailoredPlanQuery = defineQuery({
  schema: tailoredPlanSchema,
  url: (enrolmentId: string) => `/enrolments/${enrolmentId}/plan`,
});

export const tailoredPatientsQuery = defineQuery({
  schema: tailoredPatientsSchema,
  url: (pathwayId: string) => `/pathways/${pathwayId}/draft/tailored-patients`,
});

export function previewDecision(
  api: ApiClient,
  enrolmentId: string,
  decision: Decision
): Promise<DecisionPreview> {
  const url = `/enrolments/${enrolmentId}/plan/changes/preview`;
  return api.post(url, { decision }, decisionPreviewSchema);
}

export function makeOwnChange(
  api: ApiClient,
  enrolmentId: string,
  request: OwnChangeRequest
): Promise<void> {
  return api.post(`/enrolments/${enrolmentId}/plan/changes`, request);
}
