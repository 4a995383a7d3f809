import { addDays } from '@mendalong/shared/rules/calendar';
import { bodyOf } from '../people/client';
import type { Member } from '../people/member';
import type { StaffMember } from '../people/staffMember';

/** One patient has recovered, one spent a night back in hospital, and one's operation is put off. */
export async function changePlans(nurse: StaffMember, members: Member[]): Promise<void> {
  for (const member of members) {
    if (member.name === 'Amina Yusuf') await bodyOf(nurse.discharge(member, 'completed'));
    if (member.name === 'Henry Whitlock') {
      const { startDate } = await nurse.detailOf(member);
      await bodyOf(nurse.recordReadmission(member, addDays(startDate, 9)));
    }
    if (member.name === 'Lillian Sørensen') await bodyOf(nurse.pause(member));
  }
}
