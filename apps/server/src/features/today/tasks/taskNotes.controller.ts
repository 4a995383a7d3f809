import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@mendalong/shared/contracts/paging';
import { listedNoteSchema, type ListedNote } from '@mendalong/shared/contracts/taskNotes';
import { Controller, Get, Post, Query } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies, RepliesWithNothing } from '#http/replies';
import { TaskNotesService } from './taskNotes.service';

@Controller('enrolments/:enrolmentId/task-notes')
export class TaskNotesController {
  constructor(private readonly notes: TaskNotesService) {}

  @Get()
  @Allow(STAFF)
  @Replies(pageSchema(listedNoteSchema))
  list(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Query({ schema: pageQuerySchema }) { offset }: PageQuery
  ): Promise<Page<ListedNote>> {
    return this.notes.list(staff, enrolmentId, offset);
  }

  @Post(':noteId/seen')
  @Allow(STAFF)
  @RepliesWithNothing()
  markSeen(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @IdParam('noteId') noteId: string
  ): Promise<void> {
    return this.notes.markSeen(staff, enrolmentId, noteId);
  }
}
