import { Controller, Post } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { RepliesWithNothing } from '#http/replies';
import { PlanNoticesService } from './planNotices.service';

@Controller('enrolments/:enrolmentId/mark-told')
export class PlanNoticesController {
  constructor(private readonly notices: PlanNoticesService) {}

  @Post()
  @Allow(STAFF)
  @RepliesWithNothing()
  markTold(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string
  ): Promise<void> {
    return this.notices.markTold(staff, enrolmentId);
  }
}
