import {
  broadcastRequestSchema,
  reachSchema,
  type BroadcastRequest,
  type Reach,
} from '@mendalong/shared/contracts/broadcasts';
import { dashboardFilterSchema, type DashboardFilter } from '@mendalong/shared/contracts/dashboard';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { Replies } from '#http/replies';
import { BroadcastsService } from './broadcasts.service';

@Controller('broadcasts')
export class BroadcastsController {
  constructor(private readonly broadcasts: BroadcastsService) {}

  @Get('reach')
  @Allow(STAFF)
  @Replies(reachSchema)
  reach(
    @CurrentUser() staff: SignedInUser,
    @Query({ schema: dashboardFilterSchema }) filter: DashboardFilter
  ): Promise<Reach> {
    return this.broadcasts.reach(staff, filter);
  }

  @Post()
  @Allow(STAFF)
  @Replies(reachSchema)
  send(
    @CurrentUser() staff: SignedInUser,
    @Body({ schema: broadcastRequestSchema }) request: BroadcastRequest
  ): Promise<Reach> {
    return this.broadcasts.send(staff, request);
  }
}
