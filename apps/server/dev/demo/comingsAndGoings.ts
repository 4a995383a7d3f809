import { StaffService } from '#features/staff/staff.service';
import type { DevServer } from '../devServer';
import { bodyOf } from '../people/client';
import type { Member } from '../people/member';

/** A patient has asked for his data to be deleted, and a new nurse has been invited. */
export async function addComingsAndGoings({ app }: DevServer, members: Member[]): Promise<void> {
  const leaver = members.find((member) => member.name === 'Douglas Fairbanks');
  if (!leaver) throw new Error('The patient who leaves is not in the demo clinic');
  await bodyOf(leaver.requestDeletion());

  await app.get(StaffService).invite(leaver.signedIn.profile.provider.id, {
    name: 'Tobias Renner',
    role: 'staff',
    dateOfBirth: '1990-02-11',
    language: 'en',
    channel: 'email',
    email: 'tobias.renner@riverside.test',
    phone: '',
  });
}
