import { spaceQuerySchema, type SpaceQuery } from '@mendalong/shared/contracts/spaces';
import { planSchema, todaySchema, type Plan, type Today } from '@mendalong/shared/contracts/today';
import { Controller, Get, Query } from '@nestjs/common';
import { Allow, MEMBERS } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { StreamsIfLarge } from '#http/largeReplies';
import { Replies } from '#http/replies';
import { TodayService } from './today.service';

@Controller()
export class TodayController {
  constructor(private readonly days: TodayService) {}

  @Get('today')
  @Allow(MEMBERS)
  @Replies(todaySchema)
  @StreamsIfLarge()
  today(
    @CurrentUser() user: SignedInUser,
    @Query({ schema: spaceQuerySchema }) { enrolmentId }: SpaceQuery
  ): Promise<Today> {
    return this.days.today(user, enrolmentId);
  }

  @Get('plan')
  @Allow(MEMBERS)
  @Replies(planSchema)
  @StreamsIfLarge()
  plan(
    @CurrentUser() user: SignedInUser,
    @Query({ schema: spaceQuerySchema }) { enrolmentId }: SpaceQuery
  ): Promise<Plan> {
    return this.days.plan(user, enrolmentId);
  }
}
