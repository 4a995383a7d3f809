import {
  historyEntrySchema,
  historyQuerySchema,
  type HistoryEntry,
  type HistoryQuery,
} from '@mendalong/shared/contracts/measurements';
import { pageSchema, type Page } from '@mendalong/shared/contracts/paging';
import { Controller, Get, Query } from '@nestjs/common';
import { Allow, EVERYONE } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies } from '#http/replies';
import { MeasurementsService } from './measurements.service';

@Controller('enrolments/:enrolmentId/measurements')
export class MeasurementsController {
  constructor(private readonly measurements: MeasurementsService) {}

  @Get()
  @Allow(EVERYONE)
  @Replies(pageSchema(historyEntrySchema))
  history(
    @CurrentUser() user: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Query({ schema: historyQuerySchema }) query: HistoryQuery
  ): Promise<Page<HistoryEntry>> {
    return this.measurements.history(user, enrolmentId, query);
  }
}
