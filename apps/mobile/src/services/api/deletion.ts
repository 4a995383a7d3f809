import { deletionRequestSchema, type DeletionReceipt } from '@mendalong/shared/contracts/deletion';
import { pageSchema } from '@mendalong/shared/contracts/paging';
import type { ApiClient } from './client';
import { defineQuery } from './query';

export const deletionRequestsQuery = defineQuery({
  schema: pageSchema(deletionRequestSchema),
  url: () => '/deletion-requests',
});

export function requestDeletion(api: ApiClient): Promise<DeletionReceipt> {
  return api.post('/account/deletion');
}

export function cancelDeletion(api: ApiClient, requestId: string): Promise<void> {
  return api.delete(`/deletion-requests/${requestId}`);
}
