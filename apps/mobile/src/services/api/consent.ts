import { termsSchema } from '@mendalong/shared/contracts/consent';
import type { ApiClient } from './client';
import { defineQuery } from './query';

export const termsQuery = defineQuery({ schema: termsSchema, url: () => '/terms' });

export function acceptTerms(api: ApiClient, version: number): Promise<void> {
  return api.post('/consent', { version });
}
