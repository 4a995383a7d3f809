import type { LoginReply, SignedIn } from '@mendalong/shared/contracts/auth';
import type { RedeemRequest } from '@mendalong/shared/contracts/invites';
import { Client, type Reply } from './client';

/** Someone who has not signed in. */
export class Visitor extends Client {
  trySignIn(identifier: string, password: string): Promise<Reply<LoginReply>> {
    return this.post('/auth/login', { identifier, password });
  }

  tryRedeem(invitation: RedeemRequest): Promise<Reply<SignedIn>> {
    return this.post('/invites/redeem', invitation);
  }
}
