import {
  patientRulesSchema,
  setThresholdRequestSchema,
  type PatientRule,
  type SetThresholdRequest,
} from '@mendalong/shared/contracts/thresholds';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { ForFirstApp } from '#http/firstApp';
import { withoutNewerLimits } from '#http/firstAppReplies';
import { IdParam } from '#http/parameters';
import { Replies, RepliesWithNothing } from '#http/replies';
import { ThresholdsService } from './thresholds.service';

@Controller('enrolments/:enrolmentId/thresholds')
export class ThresholdsController {
  constructor(private readonly thresholds: ThresholdsService) {}

  @Get()
  @Allow(STAFF)
  @Replies(patientRulesSchema)
  @ForFirstApp(withoutNewerLimits)
  list(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string
  ): Promise<PatientRule[]> {
    return this.thresholds.list(staff, enrolmentId);
  }

  @Put(':ruleId')
  @Allow(STAFF)
  @RepliesWithNothing()
  set(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @IdParam('ruleId') ruleId: string,
    @Body({ schema: setThresholdRequestSchema }) request: SetThresholdRequest
  ): Promise<void> {
    return this.thresholds.set(staff, enrolmentId, ruleId, request);
  }
}
