import type { Channel } from '@mendalong/shared/contracts/invites';
import type { Branding } from '@mendalong/shared/contracts/profile';
import type { Language } from '@mendalong/shared/text/language';
import type { Actor } from '#access/signedInUser';
import type { KnownUser } from '#features/people/users/users.repository';

export interface Account extends Actor, Pick<KnownUser, 'status'> {
  hasEpisodeToJoin: boolean;
}

interface AnyInvite {
  id: string;
  provider: Branding;
  state: 'sent' | 'accepted' | 'revoked';
  expiresAt: string;
  /** False once the episode has ended, or the account that it is for has been closed. */
  isStillWanted: boolean;
  /** A later invite to the same thing has been sent, and not revoked. */
  isReplaced: boolean;
  inviteeName: string;
  channel: Channel;
  address: string;
  /** Patients and carers must give the patient's date of birth. Staff give their own. */
  provingBirthDate: string | null;
  wrongBirthDates: number;
}

/** An invite to an account that staff made, for a patient or a colleague. */
interface AccountInvite extends AnyInvite {
  purpose: 'patient' | 'staff';
  enrolmentId: string | null;
  account: Account;
}

/** An invite to a care circle. It never gives access to an existing account. */
export interface CarerInvite extends AnyInvite {
  purpose: 'carer';
  enrolmentId: string;
  memberId: string;
  patientName: string;
  patientLanguage: Language;
  /** Whichever account has the address that the invite went to. */
  account: Account | null;
}

export type Invite = AccountInvite | CarerInvite;
