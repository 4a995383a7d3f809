import {
  patientRulesSchema,
  setThresholdRequestSchema,
  type PatientRule,
  type SetThresholdRequest,
} from '@mendalong/shared/contracts/thresholds';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { isLimitUnknownToFirstApp, MayBeFirstApp } from '#http/firstApp';
import { IdParam } from '#http/parameters';
import { Replies, RepliesWithNothing } from '#http/replies';
import { ThresholdsService } from './thresholds.service';

@Controller('enrolments/:enrolmentId/thresholds')
export class ThresholdsController {
  constructor(private readonly thresholds: ThresholdsService) {}

  @Get()
  @Allow(STAFF)
  @Replies(patientRulesSchema)
  async list(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @MayBeFirstApp() mayBeFirstApp: boolean
  ): Promise<PatientRule[]> {
    const rules = await this.thresholds.list(staff, enrolmentId);
    if (!mayBeFirstApp) return rules;
    return rules.filter(
      ({ rule, ownThreshold }) => ownThreshold !== null || !isLimitUnknownToFirstApp(rule)
    );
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
