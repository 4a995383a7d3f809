import { signIn } from '../people/client';
import { StaffMember } from '../people/staffMember';
import { DEMO_PASSWORD } from './logins';

export async function signInStaff(
  apiUrl: string,
  { email }: { email: string }
): Promise<StaffMember> {
  return new StaffMember(apiUrl, await signIn(apiUrl, email, DEMO_PASSWORD)).consent();
}
