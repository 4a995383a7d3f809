import type { Role } from '../contracts/profile';
import type { SpaceSummary } from '../contracts/spaces';

export function isOnStaff(role: Role): boolean {
  return role === 'staff' || role === 'admin';
}

export function canMakeEntries({ canCompleteTasks, status }: SpaceSummary): boolean {
  return canCompleteTasks && status === 'active';
}
