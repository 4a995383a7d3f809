import {
  tailoredPatientsSchema,
  type TailoredPatients,
} from '@mendalong/shared/contracts/tailoredPatients';
import { Controller, Get } from '@nestjs/common';
import { ADMINS, Allow } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies } from '#http/replies';
import { cohortTurns } from '#turns/queues';
import { TakesTurns } from '#turns/takesTurns';
import { TailoredPatientsService } from './tailoredPatients.service';

@Controller('pathways/:pathwayId/draft')
export class TailoredPatientsController {
  constructor(private readonly patients: TailoredPatientsService) {}

  @Get('tailored-patients')
  @Allow(ADMINS)
  @TakesTurns(cohortTurns)
  @Replies(tailoredPatientsSchema)
  list(
    @CurrentUser() admin: SignedInUser,
    @IdParam('pathwayId') pathwayId: string
  ): Promise<TailoredPatients> {
    return this.patients.touchedByDraft(admin, pathwayId);
  }
}
