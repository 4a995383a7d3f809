import { colleagueSchema } from '@mendalong/shared/contracts/colleagues';
import {
  staffDetailSchema,
  staffInvitedSchema,
  staffSummarySchema,
  type Deactivation,
  type StaffInvite,
  type StaffInvited,
  type StaffRole,
} from '@mendalong/shared/contracts/staff';
import type { ApiClient } from './client';
import { defineList, defineQuery } from './query';

export const staffListQuery = defineList({
  item: staffSummarySchema,
  keyOf: ({ id }) => id,
  url: () => '/staff',
});

export const staffDetailQuery = defineQuery({
  schema: staffDetailSchema,
  url: (staffId: string) => `/staff/${staffId}`,
});

export function inviteStaff(api: ApiClient, invite: StaffInvite): Promise<StaffInvited> {
  return api.post('/staff', invite, staffInvitedSchema);
}

export function resendStaffInvite(api: ApiClient, staffId: string): Promise<void> {
  return api.post(`/staff/${staffId}/invite`);
}

export function cancelStaffInvite(api: ApiClient, staffId: string): Promise<void> {
  return api.delete(`/staff/${staffId}/invite`);
}

export function changeRole(api: ApiClient, staffId: string, role: StaffRole): Promise<void> {
  return api.put(`/staff/${staffId}/role`, { role });
}

export function deactivateStaff(
  api: ApiClient,
  staffId: string,
  deactivation: Deactivation
): Promise<void> {
  return api.post(`/staff/${staffId}/deactivation`, deactivation);
}

export function reactivateStaff(api: ApiClient, staffId: string): Promise<void> {
  return api.delete(`/staff/${staffId}/deactivation`);
}

export const colleaguesQuery = defineQuery({
  schema: colleagueSchema.array(),
  url: () => '/colleagues',
});
