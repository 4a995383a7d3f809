import { signedInSchema, type SignedIn } from '@mendalong/shared/contracts/auth';
import {
  acceptedInviteSchema,
  inviteDetailsSchema,
  invitePreviewSchema,
  type AcceptedInvite,
  type InviteDetails,
  type InvitePreview,
  type InviteProof,
  type RedeemRequest,
} from '@mendalong/shared/contracts/invites';
import type { ApiClient } from './client';

export function previewInvite(api: ApiClient, code: string): Promise<InvitePreview> {
  return api.post('/invites/preview', { code }, invitePreviewSchema);
}

export function verifyInvite(api: ApiClient, proof: InviteProof): Promise<InviteDetails> {
  return api.post('/invites/verify', proof, inviteDetailsSchema);
}

export function redeemInvite(api: ApiClient, request: RedeemRequest): Promise<SignedIn> {
  return api.post('/invites/redeem', request, signedInSchema);
}

export function acceptInvite(
  api: ApiClient,
  { code, dateOfBirth }: InviteProof
): Promise<AcceptedInvite> {
  return api.post('/invites/accept', { code, dateOfBirth }, acceptedInviteSchema);
}
