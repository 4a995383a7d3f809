import {
  enrolledSchema,
  enrolmentMatchesSchema,
  enrolRequestSchema,
  resendInviteRequestSchema,
  type Enrolled,
  type EnrolmentMatches,
  type EnrolRequest,
  type ResendInviteRequest,
} from '@mendalong/shared/contracts/enrolments';
import { Body, Controller, Post } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies, RepliesWithNothing } from '#http/replies';
import { EnrolmentsService } from './enrolments.service';

@Controller('enrolments')
export class EnrolmentsController {
  constructor(private readonly enrolments: EnrolmentsService) {}

  @Post()
  @Allow(STAFF)
  @Replies(enrolledSchema)
  enrol(
    @CurrentUser() staff: SignedInUser,
    @Body({ schema: enrolRequestSchema }) request: EnrolRequest
  ): Promise<Enrolled> {
    return this.enrolments.enrol(staff, request);
  }

  @Post('matches')
  @Allow(STAFF)
  @Replies(enrolmentMatchesSchema)
  findMatches(
    @CurrentUser() staff: SignedInUser,
    @Body({ schema: enrolRequestSchema }) request: EnrolRequest
  ): Promise<EnrolmentMatches> {
    return this.enrolments.findMatches(staff, request);
  }

  @Post(':enrolmentId/invite')
  @Allow(STAFF)
  @RepliesWithNothing()
  resendInvite(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Body({ schema: resendInviteRequestSchema }) request: ResendInviteRequest
  ): Promise<void> {
    return this.enrolments.resendInvite(staff, enrolmentId, request);
  }
}
