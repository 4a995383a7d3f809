import {
  answerReplyRequestSchema,
  type AnswerReplyRequest,
} from '@mendalong/shared/contracts/updates';
import { Body, Controller, Post } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { RepliesWithNothing } from '#http/replies';
import { RepliesService } from './replies.service';

@Controller('enrolments/:enrolmentId/replies/:replyId')
export class RepliesController {
  constructor(private readonly replies: RepliesService) {}

  @Post('answer')
  @Allow(STAFF)
  @RepliesWithNothing()
  answer(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @IdParam('replyId') replyId: string,
    @Body({ schema: answerReplyRequestSchema }) request: AnswerReplyRequest
  ): Promise<void> {
    return this.replies.answer(staff, enrolmentId, replyId, request);
  }

  @Post('mark-answered')
  @Allow(STAFF)
  @RepliesWithNothing()
  markAnswered(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @IdParam('replyId') replyId: string
  ): Promise<void> {
    return this.replies.markAnswered(staff, enrolmentId, replyId);
  }
}
