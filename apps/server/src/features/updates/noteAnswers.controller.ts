import {
  answerReplyRequestSchema,
  type AnswerReplyRequest,
} from '@mendalong/shared/contracts/updates';
import { Body, Controller, Post } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { RepliesWithNothing } from '#http/replies';
import { UpdatesService } from './updates.service';

@Controller('enrolments/:enrolmentId/task-notes/:noteId')
export class NoteAnswersController {
  constructor(private readonly updates: UpdatesService) {}

  @Post('answer')
  @Allow(STAFF)
  @RepliesWithNothing()
  answer(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @IdParam('noteId') noteId: string,
    @Body({ schema: answerReplyRequestSchema }) request: AnswerReplyRequest
  ): Promise<void> {
    return this.updates.answerNote(staff, enrolmentId, noteId, request);
  }
}
