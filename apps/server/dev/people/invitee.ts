import type { SignedIn } from '@mendalong/shared/contracts/auth';
import type { RedeemRequest } from '@mendalong/shared/contracts/invites';
import type { SentMessage } from '../inbox/inbox';
import { bodyOf, Client } from './client';
import { Member } from './member';

export interface Invitation extends RedeemRequest {
  enrolmentId: string;
}

/** The code in the latest invite that was sent to an address or a phone number. */
export function inviteCodeIn(messages: SentMessage[], to: string): string {
  const invite = messages.findLast(
    (message) => message.to === to && message.body.includes('/join/')
  );
  const code = invite?.body.match(/\/join\/(\w{8})/)?.[1];
  if (!code) throw new Error(`No invite was sent to ${to}`);
  return code;
}

export async function redeem(apiUrl: string, invitation: Invitation): Promise<Member> {
  const signedIn = await bodyOf(new Client(apiUrl).post<SignedIn>('/invites/redeem', invitation));
  return new Member(apiUrl, signedIn, invitation.enrolmentId);
}
