import { acceptedTermsSchema, termsSchema } from '@mendalong/shared/contracts/consent';
import type { ApiClient } from './client';
import { defineQuery } from './query';

export const termsQuery = defineQuery({ schema: termsSchema, url: () => '/terms' });

export const acceptedTermsQuery = defineQuery({
  schema: acceptedTermsSchema,
  url: () => '/consent',
});

export function acceptTerms(api: ApiClient, version: number): Promise<void> {
  return api.post('/consent', { version });
}
