import type { Role } from '../contracts/profile';

export function isOnStaff(role: Role): boolean {
  return role === 'staff' || role === 'admin';
}
