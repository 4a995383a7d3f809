import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@mendalong/shared/contracts/paging';
import { timelineItemSchema, type TimelineItem } from '@mendalong/shared/contracts/timeline';
import { Controller, Get, Query } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies } from '#http/replies';
import { TimelineService } from './timeline.service';

@Controller('enrolments/:enrolmentId/timeline')
export class TimelineController {
  constructor(private readonly timeline: TimelineService) {}

  @Get()
  @Allow(STAFF)
  @Replies(pageSchema(timelineItemSchema))
  page(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Query({ schema: pageQuerySchema }) { offset }: PageQuery
  ): Promise<Page<TimelineItem>> {
    return this.timeline.page(staff, enrolmentId, offset);
  }
}
