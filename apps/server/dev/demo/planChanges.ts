import { bodyOf } from '../people/client';
import type { Member } from '../people/member';
import type { StaffMember } from '../people/staffMember';

/** One patient has recovered, and another's operation is put off with no new date yet. */
export async function changePlans(nurse: StaffMember, members: Member[]): Promise<void> {
  for (const member of members) {
    if (member.name === 'Amina Yusuf') await bodyOf(nurse.discharge(member));
    if (member.name === 'Lillian Sørensen') await bodyOf(nurse.pause(member));
  }
}
