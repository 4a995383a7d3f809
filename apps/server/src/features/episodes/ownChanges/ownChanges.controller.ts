import {
  ownChangeRequestSchema,
  type OwnChangeRequest,
} from '@mendalong/shared/contracts/ownChanges';
import { Body, Controller, Post } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { RepliesWithNothing } from '#http/replies';
import { OwnChangesService } from './ownChanges.service';

@Controller('enrolments/:enrolmentId/plan')
export class OwnChangesController {
  constructor(private readonly changes: OwnChangesService) {}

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
