import {
  reachSchema,
  type BroadcastRequest,
  type Reach,
} from '@mendalong/shared/contracts/broadcasts';
import type { DashboardFilter } from '@mendalong/shared/contracts/dashboard';
import type { ApiClient } from './client';
import { defineQuery, withParams } from './query';

export const reachQuery = defineQuery({
  schema: reachSchema,
  url: (filter: DashboardFilter) => withParams('/broadcasts/reach', filter),
});

export function sendBroadcast(api: ApiClient, request: BroadcastRequest): Promise<Reach> {
  return api.post('/broadcasts', request, reachSchema);
}
