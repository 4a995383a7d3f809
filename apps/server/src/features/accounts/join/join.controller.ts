import { signedInSchema, type SignedIn } from '@mendalong/shared/contracts/auth';
import {
  acceptedInviteSchema,
  inviteDetailsSchema,
  inviteLookupSchema,
  invitePreviewSchema,
  inviteProofSchema,
  redeemRequestSchema,
  type AcceptedInvite,
  type InviteDetails,
  type InviteLookup,
  type InvitePreview,
  type InviteProof,
  type RedeemRequest,
} from '@mendalong/shared/contracts/invites';
import { Body, Controller, Post } from '@nestjs/common';
import { AllowBeforeConsent, AllowPublic } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { Replies } from '#http/replies';
import { CallerNetwork } from '#rateLimits/network';
import { JoinService } from './join.service';

@Controller('invites')
export class JoinController {
  constructor(private readonly join: JoinService) {}

  @Post('preview')
  @AllowPublic()
  @Replies(invitePreviewSchema)
  preview(
    @Body({ schema: inviteLookupSchema }) { code }: InviteLookup,
    @CallerNetwork() network: string
  ): Promise<InvitePreview> {
    return this.join.preview(code, network);
  }

  @Post('verify')
  @AllowPublic()
  @Replies(inviteDetailsSchema)
  verify(
    @Body({ schema: inviteProofSchema }) proof: InviteProof,
    @CallerNetwork() network: string
  ): Promise<InviteDetails> {
    return this.join.verify(proof, network);
  }

  @Post('redeem')
  @AllowPublic()
  @Replies(signedInSchema)
  redeem(
    @Body({ schema: redeemRequestSchema }) request: RedeemRequest,
    @CallerNetwork() network: string
  ): Promise<SignedIn> {
    return this.join.redeem(request, network);
  }

  @Post('accept')
  @AllowBeforeConsent()
  @Replies(acceptedInviteSchema)
  accept(
    @CurrentUser() user: SignedInUser,
    @Body({ schema: inviteProofSchema }) proof: InviteProof,
    @CallerNetwork() network: string
  ): Promise<AcceptedInvite> {
    return this.join.accept(user, proof, network);
  }
}
