import {
  movePreviewQuerySchema,
  planPreviewSchema,
  startDateRequestSchema,
  type MovePreviewQuery,
  type PlanPreview,
  type StartDateRequest,
} from '@mendalong/shared/contracts/planChanges';
import { Controller, Get, Query } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies } from '#http/replies';
import { PlanPreviewsService } from './planPreviews.service';

@Controller('enrolments/:enrolmentId')
export class PlanPreviewsController {
  constructor(private readonly previews: PlanPreviewsService) {}

  @Get('stage/preview')
  @Allow(STAFF)
  @Replies(planPreviewSchema)
  ofMove(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Query({ schema: movePreviewQuerySchema }) { stageId }: MovePreviewQuery
  ): Promise<PlanPreview> {
    return this.previews.ofMove(staff, enrolmentId, stageId ?? null);
  }

  @Get('start-date/preview')
  @Allow(STAFF)
  @Replies(planPreviewSchema)
  ofStartDate(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Query({ schema: startDateRequestSchema }) start: StartDateRequest
  ): Promise<PlanPreview> {
    return this.previews.ofStartDate(staff, enrolmentId, start);
  }

  @Get('resume/preview')
  @Allow(STAFF)
  @Replies(planPreviewSchema)
  ofResuming(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string
  ): Promise<PlanPreview> {
    return this.previews.ofResuming(staff, enrolmentId);
  }
}
