import {
  carerInviteRequestSchema,
  carerRightsSchema,
  circleSchema,
  invitedCarerSchema,
  type CarerInviteRequest,
  type CarerRights,
  type Circle,
  type InvitedCarer,
} from '@mendalong/shared/contracts/circle';
import { Body, Controller, Delete, Get, Post, Put } from '@nestjs/common';
import { Allow, EVERYONE, MEMBERS } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies, RepliesWithNothing } from '#http/replies';
import { CircleService } from './circle.service';
import { DeparturesService } from './departures.service';

@Controller('enrolments/:enrolmentId/circle')
export class CircleController {
  constructor(
    private readonly circle: CircleService,
    private readonly departures: DeparturesService
  ) {}

  @Get()
  @Allow(EVERYONE)
  @Replies(circleSchema)
  get(
    @CurrentUser() user: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string
  ): Promise<Circle> {
    return this.circle.get(user, enrolmentId);
  }

  @Post()
  @Allow(MEMBERS)
  @Replies(invitedCarerSchema)
  invite(
    @CurrentUser() patient: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Body({ schema: carerInviteRequestSchema }) request: CarerInviteRequest
  ): Promise<InvitedCarer> {
    return this.circle.invite(patient, enrolmentId, request);
  }

  @Post('leave')
  @Allow(MEMBERS)
  @RepliesWithNothing()
  leave(
    @CurrentUser() carer: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string
  ): Promise<void> {
    return this.departures.leave(carer, enrolmentId);
  }

  @Post(':memberId/invite')
  @Allow(MEMBERS)
  @RepliesWithNothing()
  resendInvite(
    @CurrentUser() patient: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @IdParam('memberId') memberId: string
  ): Promise<void> {
    return this.circle.resendInvite(patient, { enrolmentId, memberId });
  }

  @Put(':memberId')
  @Allow(MEMBERS)
  @RepliesWithNothing()
  setRights(
    @CurrentUser() patient: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @IdParam('memberId') memberId: string,
    @Body({ schema: carerRightsSchema }) rights: CarerRights
  ): Promise<void> {
    return this.circle.setRights(patient, { enrolmentId, memberId }, rights);
  }

  @Delete(':memberId')
  @Allow(MEMBERS)
  @RepliesWithNothing()
  remove(
    @CurrentUser() patient: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @IdParam('memberId') memberId: string
  ): Promise<void> {
    return this.circle.remove(patient, { enrolmentId, memberId });
  }
}
