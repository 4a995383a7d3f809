import { bodyOf, signIn } from '../people/client';
import type { Member } from '../people/member';
import { StaffMember } from '../people/staffMember';
import { DEMO_PASSWORD, demoNurse } from './logins';

/** One patient has recovered, and another's operation is put off with no new date yet. */
export async function changePlans(apiUrl: string, members: Member[]): Promise<void> {
  const nurse = new StaffMember(apiUrl, await signIn(apiUrl, demoNurse.email, DEMO_PASSWORD));
  for (const member of members) {
    if (member.name === 'Amina Yusuf') await bodyOf(nurse.discharge(member));
    if (member.name === 'Lillian Sørensen') await bodyOf(nurse.pause(member));
  }
}
