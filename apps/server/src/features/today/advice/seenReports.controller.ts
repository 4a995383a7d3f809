import { seenReportsSchema, type SeenReport } from '@mendalong/shared/contracts/seenReports';
import { Controller, Get } from '@nestjs/common';
import { Allow, MEMBERS } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies } from '#http/replies';
import { AdviceService } from './advice.service';

@Controller('enrolments/:enrolmentId/seen-reports')
export class SeenReportsController {
  constructor(private readonly advice: AdviceService) {}

  @Get()
  @Allow(MEMBERS)
  @Replies(seenReportsSchema)
  list(
    @CurrentUser() user: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string
  ): Promise<SeenReport[]> {
    return this.advice.seenReports(user, enrolmentId);
  }
}
