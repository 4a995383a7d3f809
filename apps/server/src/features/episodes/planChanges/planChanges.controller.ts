import {
  moveStageRequestSchema,
  startDateRequestSchema,
  type MoveStageRequest,
  type StartDateRequest,
} from '@mendalong/shared/contracts/planChanges';
import { Body, Controller, Post } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { RepliesWithNothing } from '#http/replies';
import { PlanChangesService } from './planChanges.service';

@Controller('enrolments/:enrolmentId')
export class PlanChangesController {
  constructor(private readonly changes: PlanChangesService) {}

  @Post('stage')
  @Allow(STAFF)
  @RepliesWithNothing()
  moveStage(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Body({ schema: moveStageRequestSchema }) { stageId }: MoveStageRequest
  ): Promise<void> {
    return this.changes.moveStage(staff, enrolmentId, stageId);
  }

  @Post('start-date')
  @Allow(STAFF)
  @RepliesWithNothing()
  changeStartDate(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Body({ schema: startDateRequestSchema }) start: StartDateRequest
  ): Promise<void> {
    return this.changes.changeStartDate(staff, enrolmentId, start);
  }

  @Post('pause')
  @Allow(STAFF)
  @RepliesWithNothing()
  pause(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string
  ): Promise<void> {
    return this.changes.pause(staff, enrolmentId);
  }

  @Post('resume')
  @Allow(STAFF)
  @RepliesWithNothing()
  resume(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string
  ): Promise<void> {
    return this.changes.resume(staff, enrolmentId);
  }
}
