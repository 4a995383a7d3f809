import { progressSchema, type Progress } from '@mendalong/shared/contracts/progress';
import { spaceQuerySchema, type SpaceQuery } from '@mendalong/shared/contracts/spaces';
import { Controller, Get, Query } from '@nestjs/common';
import { Allow, EVERYONE } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { Replies } from '#http/replies';
import { ProgressService } from './progress.service';

@Controller('progress')
export class ProgressController {
  constructor(private readonly progress: ProgressService) {}

  @Get()
  @Allow(EVERYONE)
  @Replies(progressSchema)
  get(
    @CurrentUser() user: SignedInUser,
    @Query({ schema: spaceQuerySchema }) { enrolmentId }: SpaceQuery
  ): Promise<Progress> {
    return this.progress.of(user, enrolmentId);
  }
}
