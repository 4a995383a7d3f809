import {
  educationSchema,
  wordsSchema,
  type EducationItem,
  type Words,
} from '@mendalong/shared/contracts/library';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies, RepliesWithNothing } from '#http/replies';
import { EducationService } from './education.service';

@Controller('enrolments/:enrolmentId/education')
export class EducationController {
  constructor(private readonly education: EducationService) {}

  @Get()
  @Allow(STAFF)
  @Replies(educationSchema)
  list(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string
  ): Promise<EducationItem[]> {
    return this.education.list(staff, enrolmentId);
  }

  @Post('questions/:questionId/answer')
  @Allow(STAFF)
  @RepliesWithNothing()
  answer(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @IdParam('questionId') questionId: string,
    @Body({ schema: wordsSchema }) { words }: Words
  ): Promise<void> {
    return this.education.answer(staff, enrolmentId, questionId, words);
  }
}
