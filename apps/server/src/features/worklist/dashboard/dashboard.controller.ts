import {
  dashboardFilterSchema,
  dashboardQuerySchema,
  dashboardRowSchema,
  tileCountsSchema,
  type DashboardFilter,
  type DashboardQuery,
  type DashboardRow,
  type TileCounts,
} from '@mendalong/shared/contracts/dashboard';
import { pageSchema, type Page } from '@mendalong/shared/contracts/paging';
import { Controller, Get, Query } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { ForFirstApp } from '#http/firstApp';
import { withoutNewerTiles } from '#http/firstAppReplies';
import { Replies } from '#http/replies';
import { DashboardService } from './dashboard.service';

@Controller('dashboard')
export class DashboardController {
  constructor(private readonly dashboard: DashboardService) {}

  @Get()
  @Allow(STAFF)
  @Replies(pageSchema(dashboardRowSchema))
  list(
    @CurrentUser() staff: SignedInUser,
    @Query({ schema: dashboardQuerySchema }) query: DashboardQuery
  ): Promise<Page<DashboardRow>> {
    return this.dashboard.list(staff, query);
  }

  @Get('tiles')
  @Allow(STAFF)
  @Replies(tileCountsSchema)
  @ForFirstApp(withoutNewerTiles)
  tileCounts(
    @CurrentUser() staff: SignedInUser,
    @Query({ schema: dashboardFilterSchema }) filter: DashboardFilter
  ): Promise<TileCounts> {
    return this.dashboard.tileCounts(staff, filter);
  }
}
