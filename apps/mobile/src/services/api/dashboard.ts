import {
  dashboardRowSchema,
  tileCountsSchema,
  type DashboardFilter,
} from '@mendalong/shared/contracts/dashboard';
import { defineList, defineQuery, withParams } from './query';

export const dashboardQuery = defineList({
  item: dashboardRowSchema,
  keyOf: (patient) => patient.enrolmentId,
  url: (filter: DashboardFilter) => withParams('/dashboard', filter),
});

export const tileCountsQuery = defineQuery({
  schema: tileCountsSchema,
  url: (filter: DashboardFilter) => withParams('/dashboard/tiles', { ...filter, tile: undefined }),
});
