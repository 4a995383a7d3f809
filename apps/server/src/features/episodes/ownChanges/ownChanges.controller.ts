import {
  decisionPreviewRequestSchema,
  decisionPreviewSchema,
  type DecisionPreview,
  type DecisionPreviewRequest,
} from '@mendalong/shared/contracts/decisionPreview';
import {
  ownChangeRequestSchema,
  type OwnChangeRequest,
} from '@mendalong/shared/contracts/ownChanges';
import { Body, Controller, Post } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies, RepliesWithNothing } from '#http/replies';
import { DecisionPreviewsService } from './decisionPreviews.service';
import { OwnChangesService } from './ownChanges.service';

@Controller('enrolments/:enrolmentId/plan')
export class OwnChangesController {
  constructor(
    private readonly changes: OwnChangesService,
    private readonly previews: DecisionPreviewsService
  ) {}

  @Post('changes/preview')
  @Allow(STAFF)
  @Replies(decisionPreviewSchema)
  preview(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Body({ schema: decisionPreviewRequestSchema }) { decision }: DecisionPreviewRequest
  ): Promise<DecisionPreview> {
    return this.previews.of(staff, enrolmentId, decision);
  }

  @Post('changes')
  @Allow(STAFF)
  @RepliesWithNothing()
  make(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Body({ schema: ownChangeRequestSchema }) request: OwnChangeRequest
  ): Promise<void> {
    return this.changes.make(staff, enrolmentId, request);
  }
}
