import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@mendalong/shared/contracts/paging';
import {
  sendUpdateRequestSchema,
  updateSchema,
  type SendUpdateRequest,
  type Update,
} from '@mendalong/shared/contracts/updates';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Allow, EVERYONE, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies, RepliesWithNothing } from '#http/replies';
import { UpdatesService } from './updates.service';

@Controller('enrolments/:enrolmentId/updates')
export class UpdatesController {
  constructor(private readonly updates: UpdatesService) {}

  @Get()
  @Allow(EVERYONE)
  @Replies(pageSchema(updateSchema))
  list(
    @CurrentUser() user: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Query({ schema: pageQuerySchema }) { offset }: PageQuery
  ): Promise<Page<Update>> {
    return this.updates.list(user, enrolmentId, offset);
  }

  @Post()
  @Allow(STAFF)
  @RepliesWithNothing()
  send(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Body({ schema: sendUpdateRequestSchema }) request: SendUpdateRequest
  ): Promise<void> {
    return this.updates.send(staff, enrolmentId, request);
  }
}
