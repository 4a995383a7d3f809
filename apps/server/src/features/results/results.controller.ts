import {
  meaningfulChangeRequestSchema,
  resultsQuerySchema,
  resultsSchema,
  type MeaningfulChangeRequest,
  type Results,
  type ResultsQuery,
} from '@mendalong/shared/contracts/results';
import { Body, Controller, Get, Put, Query } from '@nestjs/common';
import { ADMINS, Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies, RepliesWithNothing } from '#http/replies';
import { cohortTurns } from '#turns/queues';
import { TakesTurns } from '#turns/takesTurns';
import { ResultsService } from './results.service';

@Controller('pathways/:pathwayId/results')
export class ResultsController {
  constructor(private readonly results: ResultsService) {}

  @Get()
  @Allow(STAFF)
  @TakesTurns(cohortTurns)
  @Replies(resultsSchema)
  async figures(
    @CurrentUser() staff: SignedInUser,
    @IdParam('pathwayId') pathwayId: string,
    @Query({ schema: resultsQuerySchema }) span: ResultsQuery
  ): Promise<Results> {
    return this.results.resultsOf(await this.results.programmeFor(staff, pathwayId, span));
  }

  @Put('meaningful-change')
  @Allow(ADMINS)
  @RepliesWithNothing()
  setMeaningfulChange(
    @CurrentUser() admin: SignedInUser,
    @IdParam('pathwayId') pathwayId: string,
    @Body({ schema: meaningfulChangeRequestSchema }) request: MeaningfulChangeRequest
  ): Promise<void> {
    return this.results.setMeaningfulChange(admin, pathwayId, request);
  }
}
