import {
  rehearsalQuerySchema,
  rehearsalSchema,
  type Rehearsal,
  type RuleCondition,
} from '@mendalong/shared/contracts/rehearsal';
import { Controller, Get, Query } from '@nestjs/common';
import { ADMINS, Allow } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies } from '#http/replies';
import { cohortTurns } from '#turns/queues';
import { TakesTurns } from '#turns/takesTurns';
import { RehearsalService } from './rehearsal.service';

@Controller('pathways/:pathwayId/rehearsal')
export class RehearsalController {
  constructor(private readonly rehearsal: RehearsalService) {}

  @Get()
  @Allow(ADMINS)
  @TakesTurns(cohortTurns)
  @Replies(rehearsalSchema)
  rehearse(
    @CurrentUser() admin: SignedInUser,
    @IdParam('pathwayId') pathwayId: string,
    @Query({ schema: rehearsalQuerySchema }) condition: RuleCondition
  ): Promise<Rehearsal> {
    return this.rehearsal.rehearse(admin, pathwayId, condition);
  }
}
