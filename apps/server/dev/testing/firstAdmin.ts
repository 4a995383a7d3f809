import type { SignedIn } from '@mendalong/shared/contracts/auth';
import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { bodyOf, Client, type Reply } from '../people/client';
import { inviteCodeIn } from '../people/invitee';
import { StaffMember } from '../people/staffMember';
import type { BuiltProgram } from './builtProgram';
import { newAddress, PASSWORD } from './clinic';
import type { Installation } from './installation';

const STAFF_BIRTH_DATE = '1980-05-23';

/** Runs the command as an operator would, with `options` in place of the usual ones. */
export function runCreateProvider(
  installation: Installation,
  options: Record<string, string> = {},
  settings: NodeJS.ProcessEnv = {}
): BuiltProgram {
  const args = Object.entries({
    name: `Clinic ${randomUUID()}`,
    'time-zone': 'America/New_York',
    country: 'US',
    'care-team-phone': '202 555 0100',
    'emergency-phone': '911',
    hours: 'Monday to Friday, 8 am to 6 pm',
    'admin-name': 'Samuel Adeyemi',
    'admin-email': newAddress(),
    'admin-birth-date': STAFF_BIRTH_DATE,
    ...options,
  }).flatMap(([option, value]) => [`--${option}`, value]);
  return installation.run('createProvider', args, settings);
}

/** Creates a provider, and returns the code that its first administrator was sent. */
export async function createProvider(
  installation: Installation,
  options: Record<string, string> = {}
): Promise<string> {
  const email = newAddress();
  const command = runCreateProvider(installation, { ...options, 'admin-email': email });
  if ((await command.exitCode) !== 0) throw new Error(command.output);
  return codeSentTo(installation, email);
}

/** Waits for the invite to arrive. */
export function codeSentTo({ inbox }: Installation, email: string): Promise<string> {
  return vi.waitFor(() => inviteCodeIn(inbox.messages, email), { timeout: 30_000 });
}

export function inviteNurse(admin: Client, email: string): Promise<Reply> {
  const nurse = { name: 'Nora Lindqvist', role: 'staff', dateOfBirth: STAFF_BIRTH_DATE };
  return admin.post('/staff', { ...nurse, channel: 'email', email });
}

export async function joinAsStaff(apiUrl: string, code: string): Promise<StaffMember> {
  const request = { code, dateOfBirth: STAFF_BIRTH_DATE, password: PASSWORD };
  const signedIn = await bodyOf(new Client(apiUrl).post<SignedIn>('/invites/redeem', request));
  return new StaffMember(apiUrl, signedIn).consent();
}
