import type {
  CarerInviteRequest,
  Circle,
  CircleMember,
  InvitedCarer,
} from '@mendalong/shared/contracts/circle';
import type { Enrolled } from '@mendalong/shared/contracts/enrolments';
import { bodyOf, type Person, type Reply } from './client';
import type { Invitation } from './invitee';
import { Member } from './member';

export type CarerOptions = Partial<CarerInviteRequest>;
export type CarerInvitation = Invitation & InvitedCarer;

export class Carer extends Member {
  readonly memberId: string;

  constructor(
    { apiUrl, signedIn }: Pick<Person, 'apiUrl' | 'signedIn'>,
    { enrolmentId, memberId }: Enrolled & InvitedCarer
  ) {
    super(apiUrl, signedIn, enrolmentId);
    this.memberId = memberId;
  }
}

/** A daughter who may only follow, invited by e-mail, unless `options` say otherwise. */
export function carerRequest(options: CarerOptions): CarerOptions {
  return { name: 'Grace Okafor', relation: 'child', channel: 'email', ...options };
}

export function inviteCarer(patient: Member, options: CarerOptions): Promise<Reply<InvitedCarer>> {
  return patient.post(`/enrolments/${patient.enrolmentId}/circle`, carerRequest(options));
}

/** For someone who has an account already, and is signed in to it. */
export async function acceptAsCarer(person: Person, invitation: CarerInvitation): Promise<Carer> {
  await bodyOf(person.post('/invites/accept', invitation));
  return new Carer(person, invitation);
}

/** Revokes a carer, or cancels their invite. */
export function removeCarer(patient: Member, { memberId }: InvitedCarer): Promise<Reply> {
  return patient.delete(`/enrolments/${patient.enrolmentId}/circle/${memberId}`);
}

export function leaveCircle(carer: Member): Promise<Reply> {
  return carer.post(`/enrolments/${carer.enrolmentId}/circle/leave`);
}

export async function circleSeenBy(
  person: Person,
  { enrolmentId }: Enrolled
): Promise<CircleMember[]> {
  const { members } = await bodyOf(person.get<Circle>(`/enrolments/${enrolmentId}/circle`));
  return members;
}
