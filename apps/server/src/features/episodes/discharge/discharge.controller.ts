import {
  dischargeRequestSchema,
  reasonCorrectionSchema,
  type DischargeRequest,
  type ReasonCorrection,
} from '@mendalong/shared/contracts/endings';
import { Body, Controller, Post, Put } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { RepliesWithNothing } from '#http/replies';
import { DischargeService } from './discharge.service';

@Controller('enrolments/:enrolmentId/discharge')
export class DischargeController {
  constructor(private readonly discharges: DischargeService) {}

  @Post()
  @Allow(STAFF)
  @RepliesWithNothing()
  discharge(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Body({ schema: dischargeRequestSchema }) request: DischargeRequest
  ): Promise<void> {
    return this.discharges.discharge(staff, enrolmentId, request);
  }

  @Put('reason')
  @Allow(STAFF)
  @RepliesWithNothing()
  correctReason(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Body({ schema: reasonCorrectionSchema }) correction: ReasonCorrection
  ): Promise<void> {
    return this.discharges.correctReason(staff, enrolmentId, correction);
  }
}
