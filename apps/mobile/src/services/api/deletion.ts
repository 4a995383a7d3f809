import {
  deletionReceiptSchema,
  deletionRequestSchema,
  type DeletionReceipt,
} from '@mendalong/shared/contracts/deletion';
import type { ApiClient } from './client';
import { defineList } from './query';

export const deletionRequestsQuery = defineList({
  item: deletionRequestSchema,
  keyOf: ({ id }) => id,
  url: () => '/deletion-requests',
});

export function requestDeletion(api: ApiClient): Promise<DeletionReceipt> {
  return api.post('/account/deletion', {}, deletionReceiptSchema);
}

export function cancelDeletion(api: ApiClient, requestId: string): Promise<void> {
  return api.delete(`/deletion-requests/${requestId}`);
}
