import type { SignedIn } from '@mendalong/shared/contracts/auth';
import type {
  AcceptedInvite,
  InviteDetails,
  InvitePreview,
  InviteProof,
  RedeemRequest,
} from '@mendalong/shared/contracts/invites';
import type { ApiClient } from './client';

export function previewInvite(api: ApiClient, code: string): Promise<InvitePreview> {
  return api.post('/invites/preview', { code });
}

export function verifyInvite(api: ApiClient, proof: InviteProof): Promise<InviteDetails> {
  return api.post('/invites/verify', proof);
}

export function redeemInvite(api: ApiClient, request: RedeemRequest): Promise<SignedIn> {
  return api.post('/invites/redeem', request);
}

export function acceptInvite(
  api: ApiClient,
  { code, dateOfBirth }: InviteProof
): Promise<AcceptedInvite> {
  return api.post('/invites/accept', { code, dateOfBirth });
}
