import { signedInSchema, type SignedIn } from '@mendalong/shared/contracts/auth';
import { carerInviteRequestSchema } from '@mendalong/shared/contracts/circle';
import { enrolRequestSchema, type Enrolled } from '@mendalong/shared/contracts/enrolments';
import type { Channel } from '@mendalong/shared/contracts/invites';
import { SessionsService } from '#access/sessions.service';
import type { SignedInUser } from '#access/signedInUser';
import { JoinService } from '#features/accounts/join/join.service';
import { SignInService } from '#features/accounts/signIn/signIn.service';
import { CircleService } from '#features/circle/circle.service';
import { EnrolmentsService } from '#features/episodes/enrolling/enrolments.service';
import { ConsentService } from '#features/people/consent/consent.service';
import { addStaffMember, type NewStaffMember } from '../clinicShortcuts';
import { finishDueJobs } from '../clock/travel';
import type { DevServer } from '../devServer';
import { inviteCodeIn } from '../people/invitee';
import type { JoinedCarer, JoinedPatient } from './clinic';

// Each of these calls the services behind a person's first steps, and so leaves the same record.
// The person ends up signed in, with the terms accepted.

const NETWORK = '127.0.0.1';

export interface NewPatient {
  /** The bearer token of whoever invites them. */
  inviterToken: string;
  request: unknown;
  password: string;
}

export type NewCarer = NewPatient & Enrolled;

interface Invitee {
  channel: Channel;
  email: string;
  phone: string;
  dateOfBirth: string;
}

export async function joinStaff(server: DevServer, member: NewStaffMember): Promise<SignedIn> {
  await addStaffMember(server, member);
  const login = { identifier: member.email, password: member.password };
  const reply = await server.app.get(SignInService).withPassword(login, { key: NETWORK });
  return consent(server, signedInSchema.parse(reply));
}

export async function joinPatient(server: DevServer, patient: NewPatient): Promise<JoinedPatient> {
  const nurse = await userFor(server, patient.inviterToken);
  const request = enrolRequestSchema.parse(patient.request);
  const { enrolmentId } = await server.app.get(EnrolmentsService).enrol(nurse, request);
  return { enrolmentId, signedIn: await join(server, request, patient.password) };
}

export async function joinCarer(server: DevServer, carer: NewCarer): Promise<JoinedCarer> {
  const { enrolmentId } = carer;
  const patient = await userFor(server, carer.inviterToken);
  const request = carerInviteRequestSchema.parse(carer.request);
  const { memberId } = await server.app.get(CircleService).invite(patient, enrolmentId, request);
  const { dateOfBirth } = await server.database.one<{ dateOfBirth: string }>(
    'select date_of_birth as "dateOfBirth" from users where id = $1',
    [patient.id]
  );
  const signedIn = await join(server, { ...request, dateOfBirth }, carer.password);
  return { enrolmentId, memberId, signedIn };
}

async function join(server: DevServer, invitee: Invitee, password: string): Promise<SignedIn> {
  const { channel, email, phone, dateOfBirth } = invitee;
  await finishDueJobs(server.database);
  const code = inviteCodeIn(server.inbox.messages, channel === 'sms' ? phone : email);
  const request = { code, dateOfBirth, password };
  return consent(server, await server.app.get(JoinService).redeem(request, NETWORK));
}

async function consent(server: DevServer, signedIn: SignedIn): Promise<SignedIn> {
  const consents = server.app.get(ConsentService);
  const user = await userFor(server, signedIn.token);
  const { version } = await consents.currentTerms(user, 'en');
  await consents.accept(user, version);
  return signedIn;
}

async function userFor({ app }: DevServer, token: string): Promise<SignedInUser> {
  const user = await app.get(SessionsService).userFor(token);
  if (!user) throw new Error('This sign-in has expired');
  return user;
}
