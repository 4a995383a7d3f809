import { signedInSchema, type SignedIn } from '@mendalong/shared/contracts/auth';
import {
  inviteLookupSchema,
  invitePreviewSchema,
  inviteProofSchema,
  redeemRequestSchema,
  type InviteLookup,
  type InvitePreview,
  type InviteProof,
  type RedeemRequest,
} from '@mendalong/shared/contracts/invites';
import { Body, Controller, Post } from '@nestjs/common';
import { AllowPublic } from '../../access/access';
import { Replies, RepliesWithNothing } from '../../http/replies';
import { JoinService } from './join.service';

@Controller('invites')
export class JoinController {
  constructor(private readonly join: JoinService) {}

  @Post('preview')
  @AllowPublic()
  @Replies(invitePreviewSchema)
  preview(@Body({ schema: inviteLookupSchema }) { code }: InviteLookup): Promise<InvitePreview> {
    return this.join.preview(code);
  }

  @Post('verify')
  @AllowPublic()
  @RepliesWithNothing()
  verify(@Body({ schema: inviteProofSchema }) proof: InviteProof): Promise<void> {
    return this.join.verify(proof);
  }

  @Post('redeem')
  @AllowPublic()
  @Replies(signedInSchema)
  redeem(@Body({ schema: redeemRequestSchema }) request: RedeemRequest): Promise<SignedIn> {
    return this.join.redeem(request);
  }
}
