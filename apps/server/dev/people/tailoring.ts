import type { DecisionPreview } from '@mendalong/shared/contracts/decisionPreview';
import type { Enrolled } from '@mendalong/shared/contracts/enrolments';
import type { Decision } from '@mendalong/shared/contracts/ownChanges';
import type { TailoredPatients } from '@mendalong/shared/contracts/tailoredPatients';
import type { TailoredPlan } from '@mendalong/shared/contracts/tailoredPlan';
import { bodyOf } from './client';
import type { PathwayAuthor } from './pathwayAuthor';
import type { StaffMember } from './staffMember';

export function planOf(staff: StaffMember, { enrolmentId }: Enrolled): Promise<TailoredPlan> {
  return bodyOf(staff.get(`/enrolments/${enrolmentId}/plan`));
}

export function previewOf(
  staff: StaffMember,
  { enrolmentId }: Enrolled,
  decision: Decision
): Promise<DecisionPreview> {
  return bodyOf(staff.post(`/enrolments/${enrolmentId}/plan/changes/preview`, { decision }));
}

export function tailoredPatientsOf({ admin, path }: PathwayAuthor): Promise<TailoredPatients> {
  return bodyOf(admin.get(`${path}/draft/tailored-patients`));
}
