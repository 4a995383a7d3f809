import {
  correctDetailsRequestSchema,
  type CorrectDetailsRequest,
} from '@mendalong/shared/contracts/enrolments';
import { Body, Controller, Put } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { RepliesWithNothing } from '#http/replies';
import { CorrectionsService } from './corrections.service';

@Controller('enrolments/:enrolmentId')
export class CorrectionsController {
  constructor(private readonly corrections: CorrectionsService) {}

  @Put('details')
  @Allow(STAFF)
  @RepliesWithNothing()
  correctDetails(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Body({ schema: correctDetailsRequestSchema }) details: CorrectDetailsRequest
  ): Promise<void> {
    return this.corrections.correctDetails(staff, enrolmentId, details);
  }
}
