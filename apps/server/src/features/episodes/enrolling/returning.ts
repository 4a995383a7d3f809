import type { EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import { isOnStaff } from '@mendalong/shared/rules/roles';
import type { KnownUser } from '#features/people/users/users.repository';

const nameOrder = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

/** For the holder of a request's address. A carer has no date of birth, so their name decides. */
export function isSamePerson(user: KnownUser, { name, dateOfBirth }: EnrolRequest): boolean {
  if (isOnStaff(user.role)) return false;
  return (
    nameOrder.compare(user.name, name) === 0 && (user.dateOfBirth ?? dateOfBirth) === dateOfBirth
  );
}
