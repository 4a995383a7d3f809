import { listedUseSchema, type ListedUse } from '@mendalong/shared/contracts/asNeeded';
import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@mendalong/shared/contracts/paging';
import { Controller, Get, Query } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies } from '#http/replies';
import { TaskUsesService } from './taskUses.service';

@Controller('enrolments/:enrolmentId/task-uses')
export class TaskUsesController {
  constructor(private readonly uses: TaskUsesService) {}

  @Get()
  @Allow(STAFF)
  @Replies(pageSchema(listedUseSchema))
  list(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Query({ schema: pageQuerySchema }) { offset }: PageQuery
  ): Promise<Page<ListedUse>> {
    return this.uses.list(staff, enrolmentId, offset);
  }
}
