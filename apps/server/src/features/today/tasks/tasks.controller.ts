import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@mendalong/shared/contracts/paging';
import { taskSchema, type Task } from '@mendalong/shared/contracts/tasks';
import { Controller, Get, Query } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies } from '#http/replies';
import { TasksService } from './tasks.service';

@Controller('enrolments/:enrolmentId/tasks')
export class TasksController {
  constructor(private readonly tasks: TasksService) {}

  @Get()
  @Allow(STAFF)
  @Replies(pageSchema(taskSchema))
  list(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Query({ schema: pageQuerySchema }) { offset }: PageQuery
  ): Promise<Page<Task>> {
    return this.tasks.list(staff, enrolmentId, offset);
  }
}
