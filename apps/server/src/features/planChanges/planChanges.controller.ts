import {
  moveStageRequestSchema,
  type MoveStageRequest,
} from '@mendalong/shared/contracts/enrolments';
import { Body, Controller, Post } from '@nestjs/common';
import { Allow, STAFF } from '../../access/access';
import { CurrentUser, type SignedInUser } from '../../access/signedInUser';
import { IdParam } from '../../http/parameters';
import { RepliesWithNothing } from '../../http/replies';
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
}
