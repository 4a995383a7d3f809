import { tailoredPlanSchema, type TailoredPlan } from '@mendalong/shared/contracts/tailoredPlan';
import { Controller, Get } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies } from '#http/replies';
import { TailoredPlansService } from './tailoredPlans.service';

@Controller('enrolments/:enrolmentId/plan')
export class TailoredPlansController {
  constructor(private readonly plans: TailoredPlansService) {}

  @Get()
  @Allow(STAFF)
  @Replies(tailoredPlanSchema)
  read(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string
  ): Promise<TailoredPlan> {
    return this.plans.read(staff, enrolmentId);
  }
}
