import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@mendalong/shared/contracts/paging';
import {
  assessmentResponseSchema,
  type AssessmentResponse,
} from '@mendalong/shared/contracts/responses';
import { Controller, Get, Query } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies } from '#http/replies';
import { ResponsesService } from './responses.service';

@Controller('enrolments/:enrolmentId/responses')
export class ResponsesController {
  constructor(private readonly responses: ResponsesService) {}

  @Get()
  @Allow(STAFF)
  @Replies(pageSchema(assessmentResponseSchema))
  list(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Query({ schema: pageQuerySchema }) { offset }: PageQuery
  ): Promise<Page<AssessmentResponse>> {
    return this.responses.list(staff, enrolmentId, offset);
  }
}
