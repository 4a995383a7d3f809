import {
  syncReplySchema,
  type SyncReply,
  type SyncRequest,
} from '@mendalong/shared/contracts/sync';
import type { ApiClient } from './client';

export function sendRecords(api: ApiClient, request: SyncRequest): Promise<SyncReply> {
  return api.post('/sync', request, syncReplySchema);
}
