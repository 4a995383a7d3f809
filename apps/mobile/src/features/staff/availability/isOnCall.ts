import type { NightDuty } from '@mendalong/shared/contracts/availability';
import type { Profile } from '@mendalong/shared/contracts/profile';

/** True of the colleague on call, and of whoever takes their place while they are away. */
export function isOnCall(user: Profile['user'], duty: NightDuty): boolean {
  return duty.onDuty ? duty.onDuty.id === user.id : user.role === 'admin';
}
