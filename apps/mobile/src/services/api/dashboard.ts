import {
  dashboardRowSchema,
  tileCountsSchema,
  type DashboardFilter,
} from '@mendalong/shared/contracts/dashboard';
import { pageSchema } from '@mendalong/shared/contracts/paging';
import { defineQuery, withParams } from './query';

export const dashboardQuery = defineQuery({
  schema: pageSchema(dashboardRowSchema),
  url: (filter: DashboardFilter) => withParams('/dashboard', filter),
});

export const tileCountsQuery = defineQuery({
  schema: tileCountsSchema,
  url: (filter: DashboardFilter) => withParams('/dashboard/tiles', { ...filter, tile: undefined }),
});
