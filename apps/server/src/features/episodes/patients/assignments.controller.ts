import {
  reassignRequestSchema,
  type ReassignRequest,
} from '@mendalong/shared/contracts/enrolments';
import { Body, Controller, Put } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { RepliesWithNothing } from '#http/replies';
import { AssignmentsService } from './assignments.service';

@Controller('enrolments/:enrolmentId')
export class AssignmentsController {
  constructor(private readonly assignments: AssignmentsService) {}

  @Put('assignment')
  @Allow(STAFF)
  @RepliesWithNothing()
  reassign(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Body({ schema: reassignRequestSchema }) { staffId }: ReassignRequest
  ): Promise<void> {
    return this.assignments.reassign(staff, enrolmentId, staffId);
  }
}
